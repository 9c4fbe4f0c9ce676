import type { Run } from "../run";
import type { RunConflict } from "./runConflictSchema";

export type ConflictRecord = { run: Run; conflicts: RunConflict[] };

export type ConflictSource = {
  runs: readonly Run[];
  recordsByRunId: ReadonlyMap<string, ConflictRecord>;
};

/** One question for the teacher. `run` is the version that stands if the answer is `keep`. */
export type Conflict = { id: string; run: Run } & (
  | { kind: "version"; storedConflict: RunConflict; alternativeRun: Run }
  | { kind: "clockChange"; storedConflict: RunConflict; alternativeRun: Run | null }
  | { kind: "voidRunOverlap"; storedConflict: RunConflict; voidRun: Run }
  | { kind: "overlap"; excludedRun: Run }
  | { kind: "afterCutoff" }
);

/** `keep` confirms what the results show now, and `replace` takes the alternative. */
export type ConflictAnswer = "keep" | "replace";
