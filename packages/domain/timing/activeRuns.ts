import { getElapsedSec, groupBy } from "../common";
import type { SharedCourse } from "../event";
import { areRunsOverlapping, type Run, selectCountedRuns } from "../run";

function isRunning(run: Run): boolean {
  return run.status === "running";
}

/**
 * Returns the run that one runner is out on. A start after the cutoff does not count, but its
 * runner is still out. A start that overlaps a counted run is a duplicate from another device.
 */
export function findActiveRun(runnerRuns: readonly Run[]): Run | null {
  const runningRuns = runnerRuns.filter(isRunning).sort((a, b) => b.chosenAt - a.chosenAt);
  const [latestRun] = runningRuns;
  if (!latestRun) return null;

  // The usual case, checked first because the board asks for every runner on each tap.
  const hasOverlap = runnerRuns.some(
    (run) => run !== latestRun && run.status !== "void" && areRunsOverlapping(run, latestRun),
  );
  if (!hasOverlap) return latestRun;

  const countedRun = selectCountedRuns(runnerRuns).find(isRunning);
  if (countedRun) return countedRun;

  const endedRuns = runnerRuns.filter((run) => run.finishedAt !== null && run.status !== "void");
  const afterCutoffRun = runningRuns.find(
    (run) => run.isAfterCutoff && !endedRuns.some((endedRun) => areRunsOverlapping(run, endedRun)),
  );
  return afterCutoffRun ?? null;
}

/** Returns the runs whose runners are out, at most one per runner. */
export function selectActiveRuns(runs: readonly Run[]): Run[] {
  const runsByRunnerId = groupBy(runs, (run) => run.runnerId);
  return [...runsByRunnerId.values()].flatMap((runnerRuns) => findActiveRun(runnerRuns) ?? []);
}

/** Seconds past the course threshold, negative before it. `now` is ignored for an ended run. */
export function getOverThresholdSec(run: Run, course: SharedCourse, now: number): number {
  return getElapsedSec(run.chosenAt, run.finishedAt ?? now) - course.thresholdSec;
}

export function isOverThreshold(run: Run, course: SharedCourse, now: number): boolean {
  return getOverThresholdSec(run, course, now) > 0;
}
