import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../common/Chip";

type SyncStatusChipProps = { isOffline: boolean; pendingCount: number };

export function SyncStatusChip({ isOffline, pendingCount }: SyncStatusChipProps): ReactElement {
  const { t } = useTranslation("hosting");
  if (isOffline) {
    const key = pendingCount > 0 ? "sync.offlineWithPending" : "sync.offline";
    return <Chip tone="danger" icon={WifiOff} label={t(key, { pendingCount })} />;
  }
  if (pendingCount > 0) {
    return <Chip tone="warning" icon={RefreshCw} label={t("sync.pending", { pendingCount })} />;
  }
  return <Chip tone="success" icon={Wifi} label={t("sync.synced")} />;
}
