import { buildCourse, buildEventData, buildRun, buildRunner } from "@waypick/fakes";

import type { Course } from "../../course";
import type { EventData } from "../../event";
import type { Run } from "../../run";
import type { Runner } from "../../runner";
import { calculateResults } from "../calculateResults";
import type { RunnerResult } from "../resultTypes";

/** A run given by its durations; it follows the runner's previous run without a gap. */
export type RunSpec = [
  courseLabel: string,
  decisionMs: number,
  runMs: number,
  overrides?: Partial<Run>,
];

export type RunnerSpec = Partial<Runner> & { runs: RunSpec[] };

/** A course's id is its label, and a runner's id is `runner-<index>`. */
export function buildLesson(
  courses: Record<string, Partial<Course>>,
  runners: RunnerSpec[],
): EventData {
  return buildEventData({
    courses: Object.entries(courses).map(([label, overrides], order) =>
      buildCourse({ id: label, label, order, ...overrides }),
    ),
    runners: runners.map(({ runs: _runs, ...overrides }, order) =>
      buildRunner({ id: `runner-${order}`, order, ...overrides }),
    ),
    runs: runners.flatMap(({ runs }, index) => buildRuns(`runner-${index}`, runs)),
  });
}

function buildRuns(runnerId: string, specs: RunSpec[]): Run[] {
  let readyAt = 0;
  return specs.map(([courseId, decisionMs, runMs, overrides], index) => {
    const decisionStartAt = readyAt;
    const chosenAt = decisionStartAt + decisionMs;
    readyAt = chosenAt + runMs;
    const finishedAt = overrides?.status === "running" ? null : readyAt;
    const id = `${runnerId}-run-${index}`;
    return buildRun({
      id,
      runnerId,
      courseId,
      decisionStartAt,
      chosenAt,
      finishedAt,
      ...overrides,
    });
  });
}

/** Returns the result of the first runner in the list. */
export function calculateFirstRunnerResult(data: EventData): RunnerResult {
  const result = calculateResults(data).runnerResults.find(({ runner }) => runner.order === 0);
  if (!result) throw new Error("data.runners has no runner with order 0");
  return result;
}
