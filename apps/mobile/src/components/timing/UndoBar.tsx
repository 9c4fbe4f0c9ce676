import {
  formatDuration,
  getEditorOutcome,
  getElapsedSec,
  type RunChange,
  UNDO_WINDOW_MS,
} from "@waypick/domain";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import Footprints from "lucide-react-native/icons/footprints";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import { useBoard, useBoardClock, useBoardView } from "./boardContext";
import { joinShortNames } from "./boardView";

const ACTION_ICONS = {
  running: Footprints,
  finished: Flag,
  retired: Ban,
  mispunch: Ban,
  void: Ban,
};

type UndoBarProps = { changes: readonly RunChange[]; committedAt: number };

export function UndoBar({ changes, committedAt }: UndoBarProps): ReactNode {
  const { t } = useTranslation("timing");
  const run = changes[0]?.run;
  const { names, course } = useBoardView((view) => ({
    names: joinShortNames(
      view,
      changes.map((change) => change.run.runnerId),
    ),
    course: view.courses.find(({ id }) => id === run?.courseId)?.label,
  }));
  if (!run) return null;

  const action = getEditorOutcome(run);
  const duration = formatDuration(getElapsedSec(run.chosenAt, run.finishedAt ?? run.chosenAt));
  return (
    <View className="flex-1 flex-row items-center gap-2.5 rounded-button bg-bar pr-1 pl-3">
      <Icon glyph={ACTION_ICONS[action]} size={18} color="onBar" />
      <Text
        aria-live="polite"
        size="small"
        weight="medium"
        color="onBar"
        numberOfLines={2}
        className="flex-1"
      >
        {t(`undo.${action}`, { names, course, duration })}
      </Text>
      <UndoButton committedAt={committedAt} />
    </View>
  );
}

function UndoButton({ committedAt }: { committedAt: number }): ReactElement {
  const { t } = useTranslation("timing");
  const { undoLastAction } = useBoard();
  const { isLargeText } = useLayout();
  const seconds = useBoardClock((now) => UNDO_WINDOW_MS / 1000 - getElapsedSec(committedAt, now));
  return (
    <Button
      variant="accent"
      isCompact
      icon={isLargeText ? undefined : Undo2}
      label={isLargeText ? t("undo.action") : t("undo.countdown", { seconds })}
      accessibilityLabel={t("undo.action")}
      onPress={undoLastAction}
    />
  );
}
