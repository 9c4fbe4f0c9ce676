import type { Run, RunEnding } from "@waypick/domain";

/** Returns how `run` ended, or null while it is running. */
export function getRunEnding(run: Run): RunEnding | null {
  if (run.status === "running") return null;
  return run.status === "abandoned" ? (run.abandonReason ?? "retired") : run.status;
}
