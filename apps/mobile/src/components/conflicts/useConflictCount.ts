import { selectConflicts } from "@waypick/domain";
import type { HostEvent, HostEventState } from "@waypick/sync";
import { useStore } from "zustand";

/** Shared by every subscriber, so that one tap derives the conflicts once. */
const countsByRecords = new WeakMap<HostEventState["recordsByRunId"], number>();

function selectConflictCount(state: HostEventState): number {
  const count = countsByRecords.get(state.recordsByRunId) ?? selectConflicts(state).length;
  countsByRecords.set(state.recordsByRunId, count);
  return count;
}

/** Re-renders the caller only when the count changes. */
export function useConflictCount(hostEvent: HostEvent): number {
  return useStore(hostEvent.store, selectConflictCount);
}
