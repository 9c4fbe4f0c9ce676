import type { HelperDevice } from "@waypick/sync";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";

const NO_DEVICES: readonly HelperDevice[] = [];

export type HelperStatus = HelperDevice & { isOffline: boolean };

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

/** The devices that joined the event. Each heartbeat re-renders the caller. */
export function useHelperStatuses(eventId: string): HelperStatus[] {
  const devices = useHelperDevices(eventId, (allDevices) => allDevices);
  return useMemo(
    () => devices.map((device) => ({ ...device, isOffline: device.isHeartbeatExpired })),
    [devices],
  );
}

export function useHasOfflineHelper(eventId: string): boolean {
  return useHelperDevices(eventId, (devices) =>
    devices.some((device) => device.isHeartbeatExpired),
  );
}
