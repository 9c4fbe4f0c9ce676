import type { Course } from "../course";
import type { CourseDifficultyFlag, ScoredRun, Suggestion } from "./resultTypes";

const HARDER_COURSE_MAX_THRESHOLD_PERCENT = 80;
const FLAG_MIN_ATTEMPT_COUNT = 5;
const TOO_HARD_SUCCESS_PERCENT = 25;
const TOO_EASY_MAX_THRESHOLD_PERCENT = 60;

export function isSuccess(scoredRun: ScoredRun): boolean {
  return scoredRun.outcome === "withinThreshold";
}

function isSuccessWithin(scoredRun: ScoredRun, thresholdPercent: number): boolean {
  return (
    isSuccess(scoredRun) &&
    scoredRun.runSec * 100 <= scoredRun.course.thresholdSec * thresholdPercent
  );
}

/** Sorts the course with the most points first; of equal points, the earlier in course order. */
export function compareCoursesByValue(a: Course, b: Course): number {
  return b.points - a.points || a.order - b.order;
}

export function findHighestCourseId(scoredRuns: readonly ScoredRun[]): string | null {
  let highestCourse: Course | null = null;
  for (const { course } of scoredRuns) {
    if (!highestCourse || compareCoursesByValue(course, highestCourse) < 0) highestCourse = course;
  }
  return highestCourse?.id ?? null;
}

/** Finds the latest failure whose next run was a success on a course with fewer points. */
function findAdjustment(scoredRuns: readonly ScoredRun[]): Suggestion | null {
  for (let index = scoredRuns.length - 1; index > 0; index -= 1) {
    const run = scoredRuns[index - 1];
    const nextRun = scoredRuns[index];
    if (!run || !nextRun || isSuccess(run) || !isSuccess(nextRun)) continue;
    if (nextRun.course.points < run.course.points) {
      return { type: "adjusted", failedCourse: run.course, course: nextRun.course };
    }
  }
  return null;
}

/** "Easier" and "harder" compare a course's points with those of the last run's course. */
export function getSuggestion(
  scoredRuns: readonly ScoredRun[],
  courses: readonly Course[],
): Suggestion | null {
  const lastTwoRuns = scoredRuns.slice(-2);
  const course = lastTwoRuns[1]?.course;
  if (!course) return { type: "tooFewRuns" };

  if (!lastTwoRuns.some(isSuccess) && courses.some(({ points }) => points < course.points)) {
    return { type: "easierCourse", course };
  }
  if (
    lastTwoRuns.every((run) => isSuccessWithin(run, HARDER_COURSE_MAX_THRESHOLD_PERCENT)) &&
    courses.some(({ points }) => points > course.points)
  ) {
    return { type: "harderCourse", course };
  }
  return findAdjustment(scoredRuns);
}

/** `attempts` are one course's scored runs, abandoned ones included. */
export function getCourseDifficultyFlag(
  attempts: readonly ScoredRun[],
): CourseDifficultyFlag | null {
  if (attempts.length < FLAG_MIN_ATTEMPT_COUNT) return null;
  const successCount = attempts.filter(isSuccess).length;
  if (successCount * 100 < attempts.length * TOO_HARD_SUCCESS_PERCENT) return "tooHard";
  if (attempts.every((run) => isSuccessWithin(run, TOO_EASY_MAX_THRESHOLD_PERCENT))) {
    return "tooEasy";
  }
  return null;
}
