import type { Course } from "../course";
import type { Runner } from "../runner";
import { findHighestCourseId, getSuggestion, isSuccess } from "./choiceAnalysis";
import { calculateAverage, calculateStrategicIndex } from "./formulas";
import type { CoursePoints, RunnerScore, ScoredRun } from "./resultTypes";
import { type RunnerRuns, type ScoringContext, scoreRuns, selectUnscoredRuns } from "./scoreRuns";

function sumPointsByCourse(
  scoredRuns: readonly ScoredRun[],
  courses: readonly Course[],
): CoursePoints[] {
  const pointsByCourse = courses.map((course) => ({ course, attemptCount: 0, points: 0 }));
  for (const { course, points } of scoredRuns) {
    const coursePoints = pointsByCourse[courses.indexOf(course)];
    if (!coursePoints) continue;
    coursePoints.attemptCount += 1;
    coursePoints.points += points;
  }
  return pointsByCourse;
}

export function calculateRunnerScore(
  runner: Runner,
  runs: RunnerRuns,
  context: ScoringContext,
): RunnerScore {
  const scoredRuns = scoreRuns(runs, context);
  const successfulRuns = scoredRuns.filter(isSuccess);
  const areAllRunsScored = scoredRuns.length === runs.allRuns.length;

  let totalPoints = 0;
  let totalRunSec = 0;
  let finishedRunCount = 0;
  let totalDecisionSec = 0;
  let decisionCount = 0;
  for (const { points, runSec, outcome, decisionSec } of scoredRuns) {
    totalPoints += points;
    totalRunSec += runSec;
    if (outcome !== "abandoned") finishedRunCount += 1;
    if (decisionSec !== null) {
      totalDecisionSec += decisionSec;
      decisionCount += 1;
    }
  }
  const totals = {
    totalPoints,
    totalRunSec,
    finishedRunCount,
    successCount: successfulRuns.length,
  };

  return {
    runnerId: runner.id,
    runner,
    ...totals,
    avgDecisionSec: calculateAverage(totalDecisionSec, decisionCount),
    strategicIndex: calculateStrategicIndex(totals),
    pointsByCourse: sumPointsByCourse(scoredRuns, context.courses),
    scoredRuns,
    unscoredRuns: areAllRunsScored ? [] : selectUnscoredRuns(runs, context),
    highestAttemptedCourseId: findHighestCourseId(scoredRuns),
    highestSuccessfulCourseId: findHighestCourseId(successfulRuns),
    suggestion: getSuggestion(scoredRuns, context.courses),
  };
}
