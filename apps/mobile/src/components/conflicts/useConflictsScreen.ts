import {
  type Conflict,
  type ConflictAnswer,
  getShortNames,
  resolveConflict,
  restoreRunReferences,
  selectConflicts,
  selectListed,
  undoConflictAnswer,
} from "@waypick/domain";
import type { HostRunRecord } from "@waypick/storage";
import type { HostEvent, HostEventState } from "@waypick/sync";
import { useMemo, useRef, useState } from "react";
import { useStore } from "zustand";

import { usePlatform } from "../../platform";

/** The next card moves under the finger, so a double tap would answer it too. */
const DOUBLE_TAP_INTERVAL_MS = 400;

type LastAnswer = { label: string; previousRecord: HostRunRecord; record: HostRunRecord };

type ConflictsScreenState = {
  state: HostEventState;
  conflicts: Conflict[];
  shortNamesById: ReadonlyMap<string, string>;
  /** Null once the answered run has changed again. */
  lastAnswer: { label: string; undo(): void } | null;
  answerConflict(conflict: Conflict, answer: ConflictAnswer, label: string): void;
};

export function useConflictsScreen(hostEvent: HostEvent): ConflictsScreenState {
  const { clock, haptics } = usePlatform();
  const state = useStore(hostEvent.store);
  const conflicts = useMemo(() => selectConflicts(state), [state]);
  const shortNamesById = useMemo(() => getShortNames(selectListed(state.runners)), [state.runners]);
  const [lastAnswer, setLastAnswer] = useState<LastAnswer | null>(null);
  const lastTapAt = useRef(-Infinity);

  function getContext(): { now: number; deviceId: string } {
    return { now: hostEvent.getTimeMs(), deviceId: hostEvent.deviceId };
  }

  async function commitRecord(record: HostRunRecord): Promise<void> {
    const config = restoreRunReferences(hostEvent.store.getState(), record.run);
    if (config) void hostEvent.commitConfig(config);
    await hostEvent.commitRunRecords([record]);
    haptics.play("tap");
  }

  function answerConflict(conflict: Conflict, answer: ConflictAnswer, label: string): void {
    const tapAt = clock.getMonotonicTimeMs();
    const isStale = hostEvent.store.getState() !== state;
    if (isStale || tapAt - lastTapAt.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAt.current = tapAt;

    const resolution = resolveConflict(state, { conflict, answer }, getContext());
    const previousRecord = state.recordsByRunId.get(resolution.run.id);
    if (!previousRecord) return;
    const record = { ...previousRecord, ...resolution };
    setLastAnswer({ label, previousRecord, record });
    void commitRecord(record);
  }

  function undoAnswer({ previousRecord, record }: LastAnswer): void {
    void commitRecord(undoConflictAnswer(previousRecord, record.run, getContext()));
  }

  const canUndo =
    lastAnswer && state.recordsByRunId.get(lastAnswer.record.run.id) === lastAnswer.record;
  return {
    state,
    conflicts,
    shortNamesById,
    answerConflict,
    lastAnswer: canUndo ? { label: lastAnswer.label, undo: () => undoAnswer(lastAnswer) } : null,
  };
}
