import { groupBy, indexById, selectListed } from "../common";
import type { BoardData, SharedCourse } from "../event";
import type { Run } from "../run";
import type { Runner } from "../runner";
import { findActiveRun, isOverThreshold } from "./activeRuns";
import { getDecisionStartAt } from "./runnerState";

const RECENT_FINISH_COUNT = 30;

/** A run with the records that it refers to. */
export type BoardRun = { run: Run; runner: Runner; course: SharedCourse };

export type BoardRunner = {
  runner: Runner;
  activeRun: BoardRun | null;
  decisionStartAt: number | null;
};

/** Everything on the board that depends on the data and not on the current time. */
export type BoardSummary = {
  /** In list order. */
  runners: BoardRunner[];
  /** Most overdue first. */
  activeRuns: BoardRun[];
  readyRunnerCount: number;
};

function getDueAt({ run, course }: BoardRun): number {
  return run.chosenAt + course.thresholdSec * 1000;
}

/** `visibleRunnerIds` limits the summary to those runners; null includes all. */
export function summarizeBoard(
  data: BoardData,
  visibleRunnerIds: ReadonlySet<string> | null = null,
): BoardSummary {
  const coursesById = indexById(data.courses);
  const runsByRunnerId = groupBy(data.runs, (run) => run.runnerId);
  const visibleRunners = selectListed(data.runners).filter(
    (runner) => visibleRunnerIds?.has(runner.id) ?? true,
  );

  const runners = visibleRunners.map((runner): BoardRunner => {
    const runnerRuns = runsByRunnerId.get(runner.id) ?? [];
    const run = findActiveRun(runnerRuns);
    const course = run && coursesById.get(run.courseId);
    return {
      runner,
      activeRun: run && course ? { run, runner, course } : null,
      decisionStartAt: getDecisionStartAt(runner, runnerRuns),
    };
  });

  return {
    runners,
    activeRuns: runners
      .flatMap(({ activeRun }) => activeRun ?? [])
      .sort((a, b) => getDueAt(a) - getDueAt(b)),
    readyRunnerCount: runners.filter(isRunnerReady).length,
  };
}

/** Returns the latest ended runs of `runners`, void ones included, latest first. */
export function selectRecentFinishes({
  runs,
  runners,
  courses,
}: Omit<BoardData, "event">): BoardRun[] {
  const runnersById = indexById(runners);
  const coursesById = indexById(courses);
  return runs
    .filter((run) => run.finishedAt !== null && runnersById.has(run.runnerId))
    .sort((a, b) => (b.finishedAt ?? 0) - (a.finishedAt ?? 0))
    .slice(0, RECENT_FINISH_COUNT)
    .flatMap((run) => {
      const runner = runnersById.get(run.runnerId);
      const course = coursesById.get(run.courseId);
      return runner && course ? { run, runner, course } : [];
    });
}

export function isRunnerReady({ runner, activeRun }: BoardRunner): boolean {
  return runner.attendance === "present" && activeRun === null;
}

export function selectOverThresholdRuns(activeRuns: readonly BoardRun[], now: number): BoardRun[] {
  return activeRuns.filter(({ run, course }) => isOverThreshold(run, course, now));
}
