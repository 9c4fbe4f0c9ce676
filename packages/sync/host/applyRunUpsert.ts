import {
  findOverlappingVoidRun,
  isPastCutoff,
  isUndoneStart,
  type Run,
  runSchema,
} from "@waypick/domain";
import {
  createHostRunRecord,
  type HostRunRecord,
  MAX_PROCESSED_UPSERT_COUNT,
  type RunUpsert,
} from "@waypick/storage";

import type { HostEventState } from "../hostEvent";
import type { RejectionReason } from "../protocol/messageSchemas";
import { getAdjustedRun } from "../protocol/runUpsert";
import { type MergeResult, mergeRunVersion } from "./mergeRunVersion";
import { addConflict, addVersionConflict } from "./recordConflicts";

const MAX_CLOCK_OFFSET_SHIFT_MS = 1000;

export type UpsertContext = {
  hostId: string;
  /** The device that the connection's token is bound to. */
  deviceId: string;
  /** The offset that the device measured for this connection. */
  clockOffsetMs: number;
};

/** `record` is null when the upsert changes nothing. */
type UpsertResult = { record: HostRunRecord | null; rejectionReason: RejectionReason | null };

/** A placeholder holds the conflict of a run that was never applied. Helpers do not receive it. */
export function isPlaceholderRun(run: Run): boolean {
  return run.lamport === 0 && isUndoneStart(run);
}

function findViolation(state: HostEventState, run: Run, deviceId: string): RejectionReason | null {
  if (run.deviceId !== deviceId || run.eventId !== state.event.id) return "identityMismatch";
  const hasFinishTime = run.finishedAt !== null;
  if (run.status === "abandoned" || hasFinishTime !== (run.status === "finished")) {
    return "forbiddenAction";
  }
  const hasRunner = state.runners.some((runner) => runner.id === run.runnerId);
  const hasCourse = state.courses.some((course) => course.id === run.courseId);
  if (!hasRunner || !hasCourse) return "unknownReference";
  return runSchema.safeParse(run).success ? null : "invalidTimestamp";
}

function mergeNewRun(state: HostEventState, version: Run): MergeResult {
  const isAfterCutoff = isPastCutoff(state.event, version.chosenAt);
  const run = { ...version, abandonReason: null, correctedAt: null, isAfterCutoff };
  if (run.lamport > 1) {
    const placeholder = createHostRunRecord({
      ...run,
      status: "void",
      finishedAt: null,
      lamport: 0,
    });
    return { record: addVersionConflict(placeholder, run), rejectionReason: "lamportTooHigh" };
  }

  const record = { ...createHostRunRecord(run), appliedUpsertLamport: run.lamport };
  if (!findOverlappingVoidRun(state.runs, run)) return { record, rejectionReason: null };
  const conflict = { kind: "voidRunOverlap", deviceId: run.deviceId } as const;
  return { record: addConflict(record, conflict), rejectionReason: null };
}

function flagClockChange(record: HostRunRecord, upsert: RunUpsert, shiftMs: number): HostRunRecord {
  if (Math.abs(shiftMs) <= MAX_CLOCK_OFFSET_SHIFT_MS || !Number.isSafeInteger(shiftMs))
    return record;
  const field = record.run.finishedAt === null ? "chosenAt" : "finishedAt";
  const timestamp = record.run[field];
  if (timestamp === null || !upsert.unadjustedTimestampFields.includes(field)) return record;
  const { deviceId } = upsert;
  return addConflict(record, { kind: "clockChange", deviceId, field, timestamp, shiftMs });
}

/** Decides what one well-formed upsert does to the event. Pure: the caller commits the record. */
export function applyRunUpsert(
  state: HostEventState,
  upsert: RunUpsert,
  { hostId, deviceId, clockOffsetMs }: UpsertContext,
): UpsertResult {
  const version = getAdjustedRun(upsert);
  const violation = findViolation(state, version, deviceId);
  if (violation) return { record: null, rejectionReason: violation };

  const storedRecord = state.recordsByRunId.get(version.id);
  const processedUpsertIds = storedRecord?.processedUpsertIds ?? [];
  if (processedUpsertIds.includes(upsert.upsertId)) return { record: null, rejectionReason: null };

  const { record, rejectionReason } =
    storedRecord && !isPlaceholderRun(storedRecord.run)
      ? mergeRunVersion(storedRecord, version, { baseVersion: upsert.baseVersion, hostId })
      : mergeNewRun(state, version);
  const shiftMs = clockOffsetMs - upsert.clockOffsetMs;
  return {
    record: {
      ...(rejectionReason === null ? flagClockChange(record, upsert, shiftMs) : record),
      processedUpsertIds: [...processedUpsertIds, upsert.upsertId].slice(
        -MAX_PROCESSED_UPSERT_COUNT,
      ),
    },
    rejectionReason,
  };
}
