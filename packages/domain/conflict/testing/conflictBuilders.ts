import type { Run } from "../../run";
import type { ConflictSource } from "../conflictTypes";
import type { RunConflict } from "../runConflictSchema";

/** `conflicts` are stored with the first run. */
export function buildConflictSource(runs: Run[], conflicts: RunConflict[] = []): ConflictSource {
  const records = runs.map((run, index) => ({ run, conflicts: index === 0 ? conflicts : [] }));
  return { runs, recordsByRunId: new Map(records.map((record) => [record.run.id, record])) };
}

export function buildSupersededFinish(finishedAt: number, deviceId = "a"): RunConflict {
  return { kind: "supersededVersion", deviceId, status: "finished", finishedAt };
}

export function buildClockChange(timestamp: number, shiftMs: number): RunConflict {
  return { kind: "clockChange", deviceId: "a", field: "finishedAt", timestamp, shiftMs };
}
