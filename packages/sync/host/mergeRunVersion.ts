import { isUndoneStart, type Run, TEACHER_LAMPORT_INCREMENT } from "@waypick/domain";
import type { HostRunRecord, RunUpsert } from "@waypick/storage";

import type { RejectionReason } from "../protocol/messageSchemas";
import { isNewerVersion } from "../protocol/runVersion";
import { addVersionConflict, isVersionConflict, removeVersionConflict } from "./recordConflicts";

export type MergeResult = { record: HostRunRecord; rejectionReason: RejectionReason | null };

type BaseVersion = RunUpsert["baseVersion"];

/** A helper changes only the outcome of a stored run, so a teacher's correction survives. */
function applyOutcome(record: HostRunRecord, version: Run, lamport: number): HostRunRecord {
  const { status, finishedAt, deviceId, updatedAt } = version;
  return {
    ...removeVersionConflict(record, deviceId),
    run: { ...record.run, status, finishedAt, deviceId, updatedAt, lamport },
    appliedUpsertLamport: version.lamport,
  };
}

/** Whether the stored version came from this upsert, or from a later one of the same device. */
function isAlreadyApplied({ run, appliedUpsertLamport }: HostRunRecord, version: Run): boolean {
  return run.deviceId === version.deviceId && version.lamport <= (appliedUpsertLamport ?? 0);
}

function isBaseCurrent({ run, appliedUpsertLamport }: HostRunRecord, base: BaseVersion): boolean {
  if (base?.deviceId !== run.deviceId) return false;
  return base.lamport === run.lamport || base.lamport === appliedUpsertLamport;
}

/**
 * Whether the teacher overrode the run after `finish` started from it, and left it active.
 * A finish from before a correction contradicts it, and one for another runner is misplaced.
 */
function canReapplyFinish(storedRun: Run, finish: Run, hostId: string): boolean {
  const baseLamport = finish.lamport - 1;
  return (
    storedRun.deviceId === hostId &&
    storedRun.lamport >= baseLamport + TEACHER_LAMPORT_INCREMENT &&
    storedRun.runnerId === finish.runnerId &&
    (finish.finishedAt ?? 0) >= Math.max(storedRun.chosenAt, storedRun.correctedAt ?? 0)
  );
}

function isEndedByTeacher(run: Run): boolean {
  return run.status === "abandoned" || (run.status === "void" && !isUndoneStart(run));
}

/** Undoing a finish that had superseded another device's finish brings that one back. */
function applyOwnUndo(record: HostRunRecord, undo: Run): HostRunRecord {
  const { run } = record;
  const otherFinish = record.conflicts
    .filter(isVersionConflict)
    .find(({ status, deviceId }) => status === "finished" && deviceId !== undo.deviceId);
  if (run.status !== "finished" || run.correctedAt !== null || !otherFinish) {
    return applyOutcome(record, undo, run.lamport + 1);
  }
  const { finishedAt, deviceId } = otherFinish;
  const restoredRecord = {
    ...removeVersionConflict(record, deviceId),
    run: { ...run, finishedAt, deviceId, lamport: run.lamport + 1 },
    appliedUpsertLamport: null,
  };
  return addVersionConflict(restoredRecord, undo);
}

function acceptRecord(record: HostRunRecord): MergeResult {
  return { record, rejectionReason: null };
}

/** Merges a helper's `version`, in host time, into the record of a run that the host has. */
export function mergeRunVersion(
  record: HostRunRecord,
  version: Run,
  { baseVersion, hostId }: { baseVersion: BaseVersion; hostId: string },
): MergeResult {
  const storedRun = record.run;
  const nextLamport = storedRun.lamport + 1;
  const isFinish = version.status === "finished";

  if (version.lamport > nextLamport) {
    return { record: addVersionConflict(record, version), rejectionReason: "lamportTooHigh" };
  }
  const isRepeatedStart = baseVersion === null && version.status === "running";
  if (isRepeatedStart || isAlreadyApplied(record, version)) {
    return { record, rejectionReason: "staleVersion" };
  }

  const isCurrent = isBaseCurrent(record, baseVersion);
  if (isCurrent && storedRun.deviceId === version.deviceId && !isFinish) {
    return acceptRecord(applyOwnUndo(record, version));
  }
  if (isFinish && storedRun.status === "running") {
    if (isCurrent || canReapplyFinish(storedRun, version, hostId)) {
      return acceptRecord(applyOutcome(record, version, nextLamport));
    }
  }
  if (isFinish && !isEndedByTeacher(storedRun) && isNewerVersion(version, storedRun)) {
    return acceptRecord(
      addVersionConflict(applyOutcome(record, version, version.lamport), storedRun),
    );
  }
  return { record: addVersionConflict(record, version), rejectionReason: "staleVersion" };
}
