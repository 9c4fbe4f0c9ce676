import type { HelperDevice } from "@waypick/sync";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";

const NO_DEVICES: readonly HelperDevice[] = [];

/** Re-renders the caller only when the result of `selectValue` changes. */
export function useHelperDevices<TValue>(
  eventId: string,
  selectValue: (devices: readonly HelperDevice[]) => TValue,
): TValue {
  const { hostSession } = useServices();
  useEffect(() => {
    void hostSession.loadDevices(eventId);
  }, [hostSession, eventId]);
  return useStore(hostSession.store, (state) =>
    selectValue(state.devicesByEventId[eventId] ?? NO_DEVICES),
  );
}

export function useHasOfflineHelper(eventId: string): boolean {
  return useHelperDevices(eventId, (devices) =>
    devices.some((device) => device.isHeartbeatExpired),
  );
}
