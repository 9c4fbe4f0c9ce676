import { getConflictsAfterOverride, type Run, type RunChange } from "@waypick/domain";
import { createHostRunRecord, type HostRunRecord, type StoredEvent } from "@waypick/storage";
import { createStore } from "zustand/vanilla";

import type { HostEvent, HostEventState, HostEventWrite } from "./hostEventTypes";

type HostEventOptions = {
  storedEvent: StoredEvent;
  deviceId: string;
  getTimeMs: () => number;
};

function getOriginalRun(record: HostRunRecord, newRun: Run): Run | null {
  if (newRun.correctedAt === null) return null;
  const isFirstCorrection = record.run.correctedAt === null;
  return isFirstCorrection ? record.run : record.originalRun;
}

function applyRunChange(
  record: HostRunRecord | undefined,
  { kind, run }: RunChange,
): HostRunRecord {
  if (!record) return createHostRunRecord(run);
  const conflicts = kind === "override" ? getConflictsAfterOverride(record) : record.conflicts;
  return { ...record, run, originalRun: getOriginalRun(record, run), conflicts };
}

function mergeRecords(
  oldRecordsByRunId: HostEventState["recordsByRunId"],
  records: readonly HostRunRecord[],
): Pick<HostEventState, "recordsByRunId" | "runs"> {
  const recordsByRunId = new Map(oldRecordsByRunId);
  for (const record of records) recordsByRunId.set(record.run.id, record);
  return { recordsByRunId, runs: Array.from(recordsByRunId.values(), (record) => record.run) };
}

export function createHostEvent({ storedEvent, deviceId, getTimeMs }: HostEventOptions): HostEvent {
  const store = createStore<HostEventState>(() => ({
    ...storedEvent.config,
    ...mergeRecords(new Map(), storedEvent.records),
  }));
  const writeListeners = new Set<(write: HostEventWrite) => void>();
  let lastWrite = Promise.resolve();

  // The write is enqueued before the store changes, so that a commit made by a store
  // subscriber reaches storage after the commit that triggered it.
  function commitWrite(
    whenSaved: Promise<void>,
    write: HostEventWrite,
    state: Partial<HostEventState>,
  ): Promise<void> {
    const whenReported = whenSaved.then(() => {
      for (const listener of writeListeners) listener(write);
    });
    lastWrite = whenReported;
    store.setState(state);
    return whenReported;
  }

  function commitRunRecords(records: readonly HostRunRecord[]): Promise<void> {
    if (records.length === 0) return lastWrite;
    const state = mergeRecords(store.getState().recordsByRunId, records);
    return commitWrite(storedEvent.saveRunRecords(records), { type: "runs", records }, state);
  }

  return {
    store,
    deviceId,
    getTimeMs,
    commitRunRecords,
    commitRunChanges(changes) {
      const { recordsByRunId } = store.getState();
      return commitRunRecords(
        changes.map((change) => applyRunChange(recordsByRunId.get(change.run.id), change)),
      );
    },
    commitConfig({ event, runners, courses }) {
      const config = { event, runners, courses };
      return commitWrite(storedEvent.saveConfig(config), { type: "config", config }, config);
    },
    waitForWrites: () => lastWrite,
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
  };
}
