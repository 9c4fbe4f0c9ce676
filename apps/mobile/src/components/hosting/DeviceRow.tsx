import { getElapsedSec } from "@waypick/domain";
import type { HelperDevice } from "@waypick/sync";
import Tablet from "lucide-react-native/icons/tablet";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../stores/servicesContext";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import { useTickValue } from "../common/useTickValue";
import { SyncStatusChip } from "./SyncStatusChip";

function useLastSeenText(lastSeenAt: number): string {
  const { t } = useTranslation("hosting");
  const { getTimeMs } = useServices();
  const minutes = useTickValue(() => Math.floor(getElapsedSec(lastSeenAt, getTimeMs()) / 60));
  if (minutes < 1) return t("lastSeen.now");
  if (minutes < 60) return t("lastSeen.minutes", { minutes });
  const hours = Math.floor(minutes / 60);
  if (hours < 24) return t("lastSeen.hours", { hours });
  return t("lastSeen.days", { count: Math.floor(hours / 24) });
}

type DeviceRowProps = { device: HelperDevice; hasDivider: boolean; onRemove: () => void };

export function DeviceRow({ device, hasDivider, onRemove }: DeviceRowProps): ReactElement {
  const { t } = useTranslation("hosting");
  const { isLargeText } = useLayout();
  const lastSeenText = useLastSeenText(device.lastSeenAt);
  return (
    <View
      className={`min-h-14 flex-row items-center gap-3 py-2 ${hasDivider ? "border-border border-t" : ""}`}
    >
      <Icon glyph={Tablet} size={22} />
      <View
        accessible
        className={`flex-1 gap-2 ${isLargeText ? "items-start" : "flex-row items-center justify-between"}`}
      >
        <View className="shrink">
          <Text weight="semibold">{device.name}</Text>
          <Text size="small" color="secondary">
            {lastSeenText}
          </Text>
        </View>
        <SyncStatusChip isOffline={device.isHeartbeatExpired} pendingCount={device.pendingCount} />
      </View>
      <View className="-mx-3">
        <IconButton
          icon={X}
          iconSize={20}
          color="secondary"
          label={t("remove.label", { name: device.name })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
