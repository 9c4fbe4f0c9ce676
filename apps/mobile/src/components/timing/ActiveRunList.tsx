import { type BoardRun, formatDuration, getOverThresholdSec, isLate } from "@waypick/domain";
import Pencil from "lucide-react-native/icons/pencil";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { PressOverlay } from "../common/PressOverlay";
import { Text } from "../common/Text";
import { useBoardClock } from "./boardContext";
import { type EditRunProps, RunListCard, type RunListProps } from "./RunListCard";
import { RunRowTitle } from "./RunRowTitle";

export function ActiveRunList({ view, onEditRun }: RunListProps): ReactElement {
  const { t } = useTranslation("timing");
  const isPastLimit = useBoardClock((now) => isLate(view.event, now));
  return (
    <RunListCard
      title={t("activeRuns.title")}
      caption={t("activeRuns.order")}
      emptyMessage={t("activeRuns.empty")}
      boardRuns={view.activeRuns}
      renderItem={({ item }) => (
        <ActiveRunRow {...item} isRunLate={isPastLimit} onEditRun={onEditRun} />
      )}
      initialRowCount={8}
      className="flex-[5]"
    />
  );
}

const ActiveRunRow = memo(function ActiveRunRow({
  run,
  runner,
  course,
  isRunLate,
  onEditRun,
}: BoardRun & EditRunProps & { isRunLate: boolean }): ReactElement {
  const { t } = useTranslation("timing");
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 border-border border-b py-0.5">
      <RunRowTitle runner={runner} course={course} note={isRunLate ? t("tile.status.late") : ""} />
      <DueClock run={run} course={course} />
      {onEditRun && (
        <>
          <Icon glyph={Pencil} size={16} color="secondary" />
          <PressOverlay
            label={t("activeRuns.editLabel", { name: runner.displayName, course: course.label })}
            onPress={() => onEditRun(run.id)}
          />
        </>
      )}
    </View>
  );
});

function DueClock({ run, course }: Pick<BoardRun, "run" | "course">): ReactElement {
  const { t } = useTranslation("timing");
  const overSec = useBoardClock((now) => getOverThresholdSec(run, course, now));
  const duration = formatDuration(Math.abs(overSec));
  if (overSec <= 0) {
    return (
      <Text size="small" color="secondary">
        {t("activeRuns.dueIn", { duration })}
      </Text>
    );
  }
  return (
    <View className="rounded-full bg-over-time px-2.5 py-1">
      <Text size="caption" weight="semibold" color="onOverTime">
        {t("activeRuns.overBy", { duration })}
      </Text>
    </View>
  );
}
