import { groupBy } from "../common";
import type { Run } from "./runSchema";

/** An undone start is void with no `finishedAt`. No screen or export shows it. */
export function isUndoneStart(run: Run): boolean {
  return run.status === "void" && run.finishedAt === null;
}

/** Intervals are half-open, and an active run has no end. */
export function areRunsOverlapping(a: Run, b: Run): boolean {
  return a.chosenAt < (b.finishedAt ?? Infinity) && b.chosenAt < (a.finishedAt ?? Infinity);
}

/** Corrected runs first, then ended runs by `finishedAt`, then active runs by latest start. */
function compareRunPriority(a: Run, b: Run): number {
  const isACorrected = a.correctedAt !== null;
  if (isACorrected !== (b.correctedAt !== null)) return isACorrected ? -1 : 1;
  if (a.finishedAt !== b.finishedAt) return (a.finishedAt ?? Infinity) - (b.finishedAt ?? Infinity);
  if (a.finishedAt === null && a.chosenAt !== b.chosenAt) return b.chosenAt - a.chosenAt;
  return a.id < b.id ? -1 : 1;
}

/** The tie-breaks make the order of zero-length runs independent of the input order. */
function compareRunStart(a: Run, b: Run): number {
  return a.chosenAt - b.chosenAt || compareRunPriority(a, b);
}

function isSequential(sortedRuns: readonly Run[]): boolean {
  return sortedRuns.every(
    (run, index) => (run.finishedAt ?? Infinity) <= (sortedRuns[index + 1]?.chosenAt ?? Infinity),
  );
}

/** Takes one runner's runs. The pairwise comparison is skipped when no run can overlap another. */
function dropOverlappingRuns(runnerRuns: Run[]): Run[] {
  if (isSequential(runnerRuns.sort(compareRunStart))) return runnerRuns;

  const keptRuns: Run[] = [];
  for (const run of runnerRuns.sort(compareRunPriority)) {
    if (!keptRuns.some((keptRun) => areRunsOverlapping(keptRun, run))) keptRuns.push(run);
  }
  return keptRuns.sort(compareRunStart);
}

/**
 * Returns the runs that count, grouped by runner and ordered by `chosenAt` within a runner.
 * Of overlapping runs only the one with the highest priority counts, so every device derives
 * the same set from the same runs without writing anything.
 */
export function selectCountedRuns(runs: readonly Run[]): Run[] {
  const candidates = runs.filter((run) => run.status !== "void" && !run.isAfterCutoff);
  return [...groupBy(candidates, (run) => run.runnerId).values()].flatMap(dropOverlappingRuns);
}
