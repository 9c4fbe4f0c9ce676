import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import { useHelperStatuses } from "./useHelperStatuses";

type UnsyncedHelperBannerProps = {
  eventId: string;
  /** Limits the warning to one device. */
  deviceId?: string;
};

/** Names the helpers that may hold actions which this device has not received. */
export function UnsyncedHelperBanner({ eventId, deviceId }: UnsyncedHelperBannerProps): ReactNode {
  const { t } = useTranslation("hosting");
  const lines = useHelperStatuses(eventId)
    .filter(({ id }) => deviceId === undefined || id === deviceId)
    .filter(({ isOffline, pendingCount }) => isOffline || pendingCount > 0)
    .map(({ name, isOffline, pendingCount }) =>
      isOffline
        ? t("unsynced.offline", { name })
        : t("unsynced.pending", { name, count: pendingCount }),
    );
  if (lines.length === 0) return null;
  return <Banner tone="warning" title={t("unsynced.title")} message={lines.join("\n")} />;
}
