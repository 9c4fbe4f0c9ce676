import { useStore } from "zustand";

import type { HostingState } from "../../stores/hostingStore";
import { useServices } from "../../stores/servicesContext";

type HostingSectionModel = HostingState & {
  isHosted: boolean;
  joinCode: string | null;
  /** The name of the event that is hosted instead of this one. */
  otherEventName: string | undefined;
  setIsHosted(isHosted: boolean): void;
};

export function useHostingSection(eventId: string): HostingSectionModel {
  const { hostSession, hostingStore, eventsStore } = useServices();
  const hostedEventId = useStore(hostSession.store, (state) => state.hostedEventId);
  const isHosted = hostedEventId === eventId;

  return {
    ...useStore(hostingStore),
    isHosted,
    joinCode: useStore(hostSession.store, (state) => state.joinCode),
    otherEventName: useStore(eventsStore, ({ entriesById }) =>
      hostedEventId && !isHosted ? entriesById.get(hostedEventId)?.summary?.name : undefined,
    ),
    setIsHosted(shouldHost) {
      void (shouldHost ? hostSession.startHosting(eventId) : hostSession.stopHosting());
    },
  };
}
