import { formatDuration, getElapsedSec, getLimitAt, selectActiveRuns } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Stat } from "../common/Stat";
import { useTickValue } from "../common/useTickValue";

const STAT_COLORS = { color: "onAccent", labelColor: "onAccent" } as const;

export function LiveEventStats({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const { t } = useTranslation("events");
  const event = useStore(hostEvent.store, (state) => state.event);
  // Unlike a store subscription, a tick does no work while the board covers this screen.
  const activeRunCount = useTickValue(
    () => selectActiveRuns(hostEvent.store.getState().runs).length,
  );
  const limitAt = getLimitAt(event);
  const clockSec = useTickValue(() => {
    const now = hostEvent.getTimeMs();
    return limitAt === null
      ? getElapsedSec(event.startedAt ?? now, now)
      : getElapsedSec(now, limitAt);
  });
  const limitLabel = clockSec > 0 ? t("live.remaining") : t("live.limitReached");

  return (
    <>
      <Stat
        value={formatDuration(clockSec)}
        label={limitAt === null ? t("live.elapsed") : limitLabel}
        {...STAT_COLORS}
      />
      <Stat value={String(activeRunCount)} label={t("live.out")} {...STAT_COLORS} />
    </>
  );
}
