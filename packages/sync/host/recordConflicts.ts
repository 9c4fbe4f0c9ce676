import type { Run, RunConflict, VersionConflict } from "@waypick/domain";
import type { HostRunRecord } from "@waypick/storage";

export function isVersionConflict(conflict: RunConflict): conflict is VersionConflict {
  return conflict.kind === "supersededVersion";
}

/** A record holds one conflict per kind and device, so `conflict` replaces an earlier one. */
export function addConflict(record: HostRunRecord, conflict: RunConflict): HostRunRecord {
  const otherConflicts = record.conflicts.filter(
    ({ kind, deviceId }) => kind !== conflict.kind || deviceId !== conflict.deviceId,
  );
  return { ...record, conflicts: [...otherConflicts, conflict] };
}

export function removeVersionConflict(record: HostRunRecord, deviceId: string): HostRunRecord {
  const conflicts = record.conflicts.filter(
    (conflict) => !isVersionConflict(conflict) || conflict.deviceId !== deviceId,
  );
  return { ...record, conflicts };
}

/** Keeps the outcome of `version` beside the stored run, in place of its device's earlier one. */
export function addVersionConflict(record: HostRunRecord, version: Run): HostRunRecord {
  const { deviceId, status, finishedAt } = version;
  if (status === "abandoned") {
    throw new TypeError(
      `version.status of run ${version.id} is "abandoned", which no helper supersedes`,
    );
  }
  // An equivalent ending is kept, and is not listed: it matters if the stored ending is undone.
  if (status === "running" && record.run.status === "running") {
    return removeVersionConflict(record, deviceId);
  }
  return addConflict(record, { kind: "supersededVersion", deviceId, status, finishedAt });
}
