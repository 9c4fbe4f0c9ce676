import { selectConflicts } from "@waypick/domain";
import type { HostEvent, HostEventState } from "@waypick/sync";
import { useDeferredValue } from "react";
import { useStore } from "zustand";

/** Shared by every subscriber, so that one tap derives the conflicts once. */
const countsByRecords = new WeakMap<HostEventState["recordsByRunId"], number>();

function selectConflictCount(state: HostEventState): number {
  const count = countsByRecords.get(state.recordsByRunId) ?? selectConflicts(state).length;
  countsByRecords.set(state.recordsByRunId, count);
  return count;
}

/** Deferred, so that a tap on the board is drawn before every run is checked again. */
export function useConflictCount(hostEvent: HostEvent): number {
  return selectConflictCount(useDeferredValue(useStore(hostEvent.store)));
}
