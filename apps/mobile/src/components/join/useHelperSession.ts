import { useIsFocused } from "@react-navigation/native";
import type { HelperSession } from "@waypick/sync";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";

/** Keeps the joined event connected. Returns null when this device has left it. */
export function useHelperSession(eventId: string): HelperSession | null {
  const { helperClient } = useServices();
  const isFocused = useIsFocused();
  const session = useStore(helperClient.store, ({ sessions }) =>
    sessions.find((candidate) => candidate.eventId === eventId),
  );
  useEffect(() => {
    if (session && isFocused) void helperClient.activateSession(session.eventId);
  }, [helperClient, session, isFocused]);
  return session ?? null;
}

export function useJoinedSessionCount(): number {
  const { helperClient } = useServices();
  return useStore(
    helperClient.store,
    ({ sessions, unreadableEventIds }) => sessions.length + unreadableEventIds.length,
  );
}
