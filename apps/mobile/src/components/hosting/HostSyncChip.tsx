import type { HelperDevice } from "@waypick/sync";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useServices } from "../../stores/servicesContext";
import { Chip } from "../common/Chip";
import { SyncStatusChip } from "./SyncStatusChip";
import { useHelperDevices } from "./useHelperDevices";

function countDevices(devices: readonly HelperDevice[]) {
  return {
    deviceCount: devices.length,
    offlineCount: devices.filter((device) => device.isHeartbeatExpired).length,
    pendingCount: devices.reduce((total, device) => total + device.pendingCount, 0),
  };
}

/** The state of all of an event's helpers, for the teacher's board. */
export function HostSyncChip({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation("hosting");
  const { hostSession } = useServices();
  const isHosted = useStore(hostSession.store, (state) => state.hostedEventId === eventId);
  const { deviceCount, offlineCount, pendingCount } = useHelperDevices(
    eventId,
    useShallow(countDevices),
  );

  if (deviceCount === 0) {
    return isHosted ? (
      <Chip icon={Wifi} label={t("sync.hosting")} />
    ) : (
      <Chip label={t("sync.solo")} />
    );
  }
  if (offlineCount > 0) {
    const label = t("sync.offlineDevices", { count: offlineCount });
    return <Chip tone="danger" icon={WifiOff} label={label} />;
  }
  return <SyncStatusChip isOffline={false} pendingCount={pendingCount} />;
}
