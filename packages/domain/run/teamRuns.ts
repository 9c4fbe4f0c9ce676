import { isUndoneStart } from "./countedRuns";
import type { Run } from "./runSchema";

/** Whether a command applies to one run, or also to the runs that were started with it. */
export type RunScope = "runner" | "team";

/** Returns the other runs that were started with `run`. */
export function selectPartnerRuns(runs: readonly Run[], run: Run): Run[] {
  if (run.teamId === null) return [];
  return runs.filter(
    (other) => other.teamId === run.teamId && other.id !== run.id && !isUndoneStart(other),
  );
}
