import type { Course } from "../course";
import { getCourseDifficultyFlag } from "./choiceAnalysis";
import { calculateAverage } from "./formulas";
import type { CourseResult, ScoredRun } from "./resultTypes";

export function calculateCourseResult(
  course: Course,
  attempts: readonly ScoredRun[],
): CourseResult {
  const outcomeCounts = { withinThreshold: 0, overThreshold: 0, abandoned: 0 };
  let finishedRunSec = 0;
  for (const { outcome, runSec } of attempts) {
    outcomeCounts[outcome] += 1;
    if (outcome !== "abandoned") finishedRunSec += runSec;
  }
  const finishedRunCount = attempts.length - outcomeCounts.abandoned;

  return {
    courseId: course.id,
    course,
    attemptCount: attempts.length,
    outcomeCounts,
    avgRunSec: calculateAverage(finishedRunSec, finishedRunCount),
    successRate: calculateAverage(outcomeCounts.withinThreshold, finishedRunCount),
    courseDifficultyFlag: getCourseDifficultyFlag(attempts),
  };
}
