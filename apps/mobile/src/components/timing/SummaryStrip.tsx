import { formatDuration, getElapsedSec, selectOverThresholdRuns } from "@waypick/domain";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { PressOverlay } from "../common/PressOverlay";
import { useLayout } from "../common/useLayout";
import { useBoardClock, useBoardView } from "./boardContext";
import { SummaryStat } from "./SummaryStat";

const ROW_CLASS_NAME = "flex-row justify-between gap-2";

type SummaryStripProps = {
  isCountStale: boolean;
  /** Makes the strip a button. */
  onPress?: () => void;
};

export function SummaryStrip({ isCountStale, onPress }: SummaryStripProps): ReactElement {
  const { t } = useTranslation("timing");
  const { isLargeText } = useLayout();
  const activeRuns = useBoardView((view) => view.activeRuns);
  const readyCount = useBoardView((view) => view.readyRunnerCount);
  const overCount = useBoardClock((now) => selectOverThresholdRuns(activeRuns, now).length);
  const outCount = activeRuns.length;

  // The button's label has the counts, so a screen reader would otherwise read them twice.
  const isInLabel = onPress !== undefined;
  const sessionClock = <SessionClock />;
  const outText = isCountStale ? `${outCount}?` : `${outCount}`;
  const outStat = <SummaryStat value={outText} label={t("summary.out")} aria-hidden={isInLabel} />;
  const readyStat = (
    <SummaryStat value={`${readyCount}`} label={t("summary.here")} aria-hidden={isInLabel} />
  );
  const overStat = (
    <SummaryStat
      value={`${overCount}`}
      label={t("summary.overThreshold")}
      isAlert={overCount > 0}
      aria-hidden={isInLabel}
    />
  );
  // Neither arrangement wraps, so a longer figure never moves the tiles.
  const stats = isLargeText ? (
    <View className="flex-1">
      <View className={ROW_CLASS_NAME}>
        {sessionClock}
        {outStat}
      </View>
      <View className={ROW_CLASS_NAME}>
        {readyStat}
        {overStat}
      </View>
    </View>
  ) : (
    <View className={`flex-1 ${ROW_CLASS_NAME}`}>
      {sessionClock}
      {outStat}
      {readyStat}
      {overStat}
    </View>
  );
  return (
    <View
      className={`flex-row items-center gap-2 rounded-card border border-border bg-surface px-3.5 ${onPress ? "py-1" : "py-2.5"}`}
    >
      {stats}
      {onPress && (
        <>
          <Icon glyph={ChevronRight} />
          <PressOverlay
            label={t("summary.label", { outCount, readyCount, overCount })}
            onPress={onPress}
          />
        </>
      )}
    </View>
  );
}

/** Counts down to the session limit, or up from the start when there is none. */
const SessionClock = memo(function SessionClock(): ReactElement {
  const { t } = useTranslation("timing");
  const event = useBoardView((view) => view.event);
  const isCountdown = event.sessionLimitSec !== null && event.closedAt === null;
  const durationSec = useBoardClock((now) => {
    const elapsedSec = getElapsedSec(event.startedAt ?? now, event.closedAt ?? now);
    return isCountdown ? Math.max(0, (event.sessionLimitSec ?? 0) - elapsedSec) : elapsedSec;
  });
  return (
    <SummaryStat
      value={formatDuration(durationSec)}
      label={t(isCountdown ? "summary.remaining" : "summary.elapsed")}
      isAlert={isCountdown && durationSec === 0}
    />
  );
});
