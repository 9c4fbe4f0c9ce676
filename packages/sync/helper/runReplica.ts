import { indexById, type Run } from "@waypick/domain";
import type { HelperRunRecord, QueuedUpsert, RunUpsert, StoredJoinedEvent } from "@waypick/storage";
import { shallow } from "zustand/vanilla/shallow";

import type { HostMessages } from "../protocol/messageSchemas";
import { getAdjustedRun } from "../protocol/runUpsert";
import { isNewerVersion } from "../protocol/runVersion";
import { reuseIfEqual } from "./reuseRecords";

/** A helper's copy of an event's runs: the host's versions, and its own queue on top of them. */
export type RunReplica = {
  /** The array and each run keep their identity until they change. */
  getRuns(): readonly Run[];
  getPendingCount(): number;
  getPendingRuns(): Run[];
  /** The queued upserts that are in storage, and so may be sent, oldest first. */
  getSendableUpserts(): RunUpsert[];
  /** Resolves once `upserts` are in storage. */
  enqueueUpserts(upserts: readonly RunUpsert[]): Promise<void>;
  applyAck(ack: HostMessages["run:ack"]): void;
  setHostRun(run: Run): void;
  replaceHostRuns(runs: readonly Run[]): void;
};

function getLocalRun({ queuedUpserts }: HelperRunRecord): Run | null {
  const lastQueued = queuedUpserts.at(-1);
  return lastQueued ? getAdjustedRun(lastQueued.upsert) : null;
}

function getMergedRun(record: HelperRunRecord): Run | null {
  const localRun = getLocalRun(record);
  if (!record.isOnHost) return localRun;
  return localRun && isNewerVersion(localRun, record.run) ? localRun : record.run;
}

/**
 * Returns the finish that `upsert` undoes, if it cannot have been sent: only a run's first queued
 * upsert is ever in flight. Dropping the pair keeps a run's queue at three upserts or fewer.
 */
function findCancelledFinish(record: HelperRunRecord, upsert: RunUpsert): QueuedUpsert | undefined {
  const lastUnsent = record.queuedUpserts.slice(1).at(-1);
  const isUndone =
    lastUnsent?.upsert.run.status === "finished" &&
    lastUnsent.upsert.lamport === upsert.baseVersion?.lamport &&
    upsert.run.status === "running";
  return isUndone ? lastUnsent : undefined;
}

export function createRunReplica(storedEvent: StoredJoinedEvent, onChange: () => void): RunReplica {
  const recordsByRunId = new Map<string, HelperRunRecord>();
  const mergedRunsById = new Map<string, Run>();
  let runs: readonly Run[] = [];
  let queue: QueuedUpsert[] = storedEvent.records
    .flatMap((record) => record.queuedUpserts)
    .sort((a, b) => a.sequence - b.sequence);
  let lastSequence = queue.at(-1)?.sequence ?? 0;
  let lastStoredSequence = lastSequence;

  function setRecords(records: readonly HelperRunRecord[]): void {
    let isChanged = false;
    for (const record of records) {
      const runId = record.run.id;
      const previousRun = mergedRunsById.get(runId);
      const mergedRun = getMergedRun(record);
      recordsByRunId.set(runId, record);
      if (mergedRun) mergedRunsById.set(runId, reuseIfEqual(previousRun, mergedRun));
      else mergedRunsById.delete(runId);
      isChanged ||= mergedRunsById.get(runId) !== previousRun;
    }
    if (isChanged) runs = [...mergedRunsById.values()];
  }

  async function commitRecords(records: readonly HelperRunRecord[]): Promise<void> {
    if (records.length === 0) return;
    const whenSaved = storedEvent.saveRunRecords(records);
    setRecords(records);
    onChange();
    await whenSaved;
  }

  function getRecord(run: Run): HelperRunRecord {
    return recordsByRunId.get(run.id) ?? { run, isOnHost: false, queuedUpserts: [] };
  }

  /** Returns the record of the upsert's run, for the caller to commit. */
  function dequeueUpsert(queued: QueuedUpsert): HelperRunRecord {
    const record = getRecord(queued.upsert.run);
    queue = queue.filter((other) => other !== queued);
    return { ...record, queuedUpserts: record.queuedUpserts.filter((other) => other !== queued) };
  }

  /** Returns the record of the upsert's run, for the caller to commit. */
  function enqueueUpsert(upsert: RunUpsert): HelperRunRecord {
    const record = getRecord(upsert.run);
    const cancelledFinish = findCancelledFinish(record, upsert);
    if (cancelledFinish) return dequeueUpsert(cancelledFinish);
    const queued = { sequence: ++lastSequence, upsert };
    queue.push(queued);
    return { ...record, queuedUpserts: [...record.queuedUpserts, queued] };
  }

  /** Returns the records that change when `hostRuns` are taken as the host's versions. */
  function updateHostRuns(hostRuns: readonly Run[]): HelperRunRecord[] {
    return hostRuns.flatMap((run) => {
      const record = getRecord(run);
      return record.isOnHost && shallow(record.run, run) ? [] : { ...record, run, isOnHost: true };
    });
  }

  setRecords(storedEvent.records);

  return {
    getRuns: () => runs,
    getPendingCount: () => queue.length,
    getPendingRuns: () =>
      [...recordsByRunId.values()].flatMap((record) => getLocalRun(record) ?? []),
    getSendableUpserts: () =>
      queue.filter(({ sequence }) => sequence <= lastStoredSequence).map(({ upsert }) => upsert),

    async enqueueUpserts(upserts) {
      if (upserts.length === 0) return;
      const records = upserts.map(enqueueUpsert);
      const sequence = lastSequence;
      await commitRecords(records);
      lastStoredSequence = sequence;
    },

    applyAck({ upsertId, run }) {
      const acknowledged = queue.find(({ upsert }) => upsert.upsertId === upsertId);
      if (!acknowledged) return;
      const record = dequeueUpsert(acknowledged);
      void commitRecords([{ ...record, run: run ?? record.run, isOnHost: run !== null }]);
    },

    setHostRun(run) {
      void commitRecords(updateHostRuns([run]));
    },

    replaceHostRuns(hostRuns) {
      const hostRunsById = indexById(hostRuns);
      const removedRecords = [...recordsByRunId.values()]
        .filter((record) => record.isOnHost && !hostRunsById.has(record.run.id))
        .map((record) => ({ ...record, isOnHost: false }));
      void commitRecords([...updateHostRuns(hostRuns), ...removedRecords]);
    },
  };
}
