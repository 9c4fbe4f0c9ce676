import { formatDuration, getElapsedSec, selectOverThresholdRuns } from "@waypick/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../common/Icon";
import { Stat } from "../common/Stat";
import { useBoardClock, useBoardView } from "./boardContext";

const STRIP_CLASS_NAME =
  "flex-row items-center gap-2 rounded-card border border-border bg-surface px-3.5";

type SummaryStripProps = {
  isCountStale: boolean;
  /** Makes the strip a button. */
  onPress?: () => void;
};

export function SummaryStrip({ isCountStale, onPress }: SummaryStripProps): ReactElement {
  const { t } = useTranslation("timing");
  const activeRuns = useBoardView((view) => view.activeRuns);
  const readyCount = useBoardView((view) => view.readyRunnerCount);
  const overCount = useBoardClock((now) => selectOverThresholdRuns(activeRuns, now).length);
  const outCount = activeRuns.length;

  const stats = (
    <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
      <SessionClock />
      <Stat value={isCountStale ? `${outCount}?` : `${outCount}`} label={t("summary.out")} />
      <Stat value={`${readyCount}`} label={t("summary.here")} />
      <Stat
        value={`${overCount}`}
        label={t("summary.overThreshold")}
        color={overCount > 0 ? "danger" : "foreground"}
      />
    </View>
  );
  if (!onPress) return <View className={`${STRIP_CLASS_NAME} py-2.5`}>{stats}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t("summary.label", { outCount, readyCount, overCount })}
      onPress={onPress}
      className={`${STRIP_CLASS_NAME} py-1 active:opacity-70`}
    >
      {stats}
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}

/** Counts down to the session limit, or up from the start when there is none. */
function SessionClock(): ReactElement {
  const { t } = useTranslation("timing");
  const event = useBoardView((view) => view.event);
  const isCountdown = event.sessionLimitSec !== null && event.closedAt === null;
  const durationSec = useBoardClock((now) => {
    const elapsedSec = getElapsedSec(event.startedAt ?? now, event.closedAt ?? now);
    return isCountdown ? Math.max(0, (event.sessionLimitSec ?? 0) - elapsedSec) : elapsedSec;
  });
  return (
    <Stat
      value={formatDuration(durationSec)}
      label={t(isCountdown ? "summary.remaining" : "summary.elapsed")}
      color={isCountdown && durationSec === 0 ? "danger" : "foreground"}
    />
  );
}
