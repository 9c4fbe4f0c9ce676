import type { HelperSession } from "@waypick/sync";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Chip } from "../common/Chip";
import { SyncStatusChip } from "../hosting/SyncStatusChip";

export function HelperSyncChip({ session }: { session: HelperSession }): ReactElement {
  const { t } = useTranslation("hosting");
  const connectionStatus = useStore(session.store, (state) => state.connectionStatus);
  const pendingCount = useStore(session.store, (state) => state.pendingCount);
  if (connectionStatus === "connecting") return <Chip icon={Wifi} label={t("sync.connecting")} />;
  return <SyncStatusChip isOffline={connectionStatus !== "online"} pendingCount={pendingCount} />;
}
