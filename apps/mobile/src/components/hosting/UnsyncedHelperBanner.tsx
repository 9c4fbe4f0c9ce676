import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import { useHelperDevices } from "./useHelperDevices";

type UnsyncedHelperBannerProps = {
  eventId: string;
  /** Limits the warning to one device. */
  deviceId?: string;
};

/** Names the helpers that may hold actions which this device has not received. */
export function UnsyncedHelperBanner({ eventId, deviceId }: UnsyncedHelperBannerProps): ReactNode {
  const { t } = useTranslation("hosting");
  const lines = useHelperDevices(eventId, (devices) => devices)
    .filter(({ id }) => deviceId === undefined || id === deviceId)
    .filter(({ isHeartbeatExpired, pendingCount }) => isHeartbeatExpired || pendingCount > 0)
    .map(({ name, isHeartbeatExpired, pendingCount }) =>
      isHeartbeatExpired
        ? t("unsynced.offline", { name })
        : t("unsynced.pending", { name, count: pendingCount }),
    );
  if (lines.length === 0) return null;
  return <Banner tone="warning" title={t("unsynced.title")} message={lines.join("\n")} />;
}
