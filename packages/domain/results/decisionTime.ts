import { getElapsedSec } from "../common";
import type { Run } from "../run";

type EndedRun = Run & { finishedAt: number };

export function hasRunEnded(run: Run): run is EndedRun {
  return run.finishedAt !== null;
}

/**
 * Returns a function that gives the decision time of one of `runnerRuns`, counted from the later
 * of `decisionStartAt` and the end of the runner's previous run, whether or not that one counts.
 * Call it in ascending order of `chosenAt`: it advances through the runs only once.
 */
export function createDecisionTimeReader(runnerRuns: readonly Run[]): (run: Run) => number | null {
  const endedRuns = runnerRuns.filter(hasRunEnded).sort((a, b) => a.finishedAt - b.finishedAt);
  let endedCount = 0;

  return (run) => {
    if (run.decisionStartAt === null) return null;
    while ((endedRuns[endedCount]?.finishedAt ?? Infinity) <= run.chosenAt) endedCount += 1;

    // A run of zero duration ends at its own chosenAt, and is not its own predecessor.
    const lastRun = endedRuns[endedCount - 1];
    const previousRun = lastRun === run ? endedRuns[endedCount - 2] : lastRun;
    return getElapsedSec(Math.max(run.decisionStartAt, previousRun?.finishedAt ?? 0), run.chosenAt);
  };
}
