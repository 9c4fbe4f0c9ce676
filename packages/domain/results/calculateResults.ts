import { groupBy, indexById, selectListed } from "../common";
import type { EventData } from "../event";
import { type Run, selectCountedRuns } from "../run";
import type { Runner } from "../runner";
import { findActiveRun } from "../timing";
import { calculateCourseResult } from "./courseResult";
import { rankScores } from "./ranking";
import type { Results } from "./resultTypes";
import { calculateRunnerScore } from "./runnerScore";
import type { RunnerRuns } from "./scoreRuns";

type RunnerWithRuns = RunnerRuns & { runner: Runner };

function groupRunsByRunner(runners: readonly Runner[], runs: readonly Run[]): RunnerWithRuns[] {
  const runsByRunnerId = groupBy(runs, (run) => run.runnerId);
  return runners.map((runner) => {
    const allRuns = runsByRunnerId.get(runner.id) ?? [];
    return { runner, allRuns, countedRuns: selectCountedRuns(allRuns) };
  });
}

function groupRunnersByTeam(runnersWithRuns: readonly RunnerWithRuns[]): Map<string, Runner[]> {
  const runnersByTeamId = new Map<string, Runner[]>();
  for (const { runner, countedRuns } of runnersWithRuns) {
    for (const { teamId } of countedRuns) {
      if (teamId === null) continue;
      runnersByTeamId.set(teamId, [...(runnersByTeamId.get(teamId) ?? []), runner]);
    }
  }
  return runnersByTeamId;
}

/** The one computation behind every figure on screen, in an export and on the clipboard. */
export function calculateResults(data: EventData): Results {
  const { event } = data;
  const courses = selectListed(data.courses);
  const runnersWithRuns = groupRunsByRunner(selectListed(data.runners), data.runs);
  const context = {
    event,
    courses,
    coursesById: indexById(courses),
    runnersByTeamId: groupRunnersByTeam(runnersWithRuns),
  };

  const scores = runnersWithRuns.map(({ runner, ...runs }) =>
    calculateRunnerScore(runner, runs, context),
  );
  const rankedResults = rankScores(
    scores.filter(({ runner }) => runner.attendance === "present"),
    event.gradeMax,
  );
  const unrankedResults = scores
    .filter(({ runner }) => runner.attendance !== "present")
    .map((score) => ({ ...score, rank: null, grade: null }));

  const scoredRuns = scores.flatMap((score) => score.scoredRuns);
  const attemptsByCourse = groupBy(scoredRuns, ({ course }) => course);

  return {
    runnerResults: [...rankedResults, ...unrankedResults],
    courseResults: courses.map((course) =>
      calculateCourseResult(course, attemptsByCourse.get(course) ?? []),
    ),
    courses,
    gradeMax: event.gradeMax,
    bestTotalPoints: rankedResults[0]?.totalPoints ?? 0,
    presentRunnerCount: rankedResults.length,
    scoredRunCount: scoredRuns.length,
    activeRunCount: runnersWithRuns.filter(({ allRuns }) => findActiveRun(allRuns)).length,
  };
}
