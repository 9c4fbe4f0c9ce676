import type { Run, RunChange, RunChangeKind } from "@waypick/domain";
import type { RunUpsert } from "@waypick/storage";

type TimestampFields = RunUpsert["unadjustedTimestampFields"];

const RECORDED_FIELDS_BY_KIND: Record<RunChangeKind, TimestampFields> = {
  start: ["chosenAt", "updatedAt"],
  finish: ["finishedAt", "updatedAt"],
  undo: ["updatedAt"],
  override: ["updatedAt"],
};

function shiftTimestamps(run: Run, fields: TimestampFields, shiftMs: number): Run {
  const shiftedRun = { ...run };
  for (const field of fields) {
    const timestamp = run[field];
    if (timestamp !== null) shiftedRun[field] = timestamp + shiftMs;
  }
  return shiftedRun;
}

/** `change` is in host time. The fields that it recorded go back to the helper's own time. */
export function createRunUpsert(
  { kind, previousRun, run }: RunChange,
  { upsertId, clockOffsetMs }: Pick<RunUpsert, "upsertId" | "clockOffsetMs">,
): RunUpsert {
  const unadjustedTimestampFields = RECORDED_FIELDS_BY_KIND[kind];
  return {
    run: shiftTimestamps(run, unadjustedTimestampFields, -clockOffsetMs),
    lamport: run.lamport,
    deviceId: run.deviceId,
    upsertId,
    baseVersion: previousRun && { lamport: previousRun.lamport, deviceId: previousRun.deviceId },
    unadjustedTimestampFields,
    clockOffsetMs,
  };
}

/** Returns the version that `upsert` proposes, with every timestamp in host time. */
export function getAdjustedRun(upsert: RunUpsert): Run {
  const { run, lamport, deviceId, unadjustedTimestampFields, clockOffsetMs } = upsert;
  return shiftTimestamps({ ...run, lamport, deviceId }, unadjustedTimestampFields, clockOffsetMs);
}
