import type { RunnerDraft } from "@waypick/domain";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../common/Button";
import { IconButton } from "../../common/IconButton";
import { Text } from "../../common/Text";
import { MoveButtons } from "../MoveButtons";
import { RunnerLabel } from "./RunnerLabel";
import type { RunnerActions } from "./useRunnerActions";

type RunnerListRowProps = {
  runner: RunnerDraft;
  index: number;
  isLast: boolean;
  isReordering: boolean;
  actions: RunnerActions;
  onEdit: (runner: RunnerDraft) => void;
  onChoosePosition: (runner: RunnerDraft) => void;
};

export const RunnerListRow = memo(function RunnerListRow({
  runner,
  index,
  isLast,
  isReordering,
  actions,
  onEdit,
  onChoosePosition,
}: RunnerListRowProps): ReactElement {
  const { t } = useTranslation("setup");
  const { displayName: name, group } = runner;
  return (
    <View className={`ml-4 flex-row items-center pr-1 ${isLast ? "" : "border-border border-b"}`}>
      {isReordering ? (
        <Button
          isCompact
          variant="secondary"
          label={String(index + 1)}
          accessibilityLabel={t("reorder.positionOf", { name, position: index + 1 })}
          onPress={() => onChoosePosition(runner)}
          className="-ml-2 mr-3 min-w-12"
        />
      ) : (
        <Text size="small" color="secondary" className="min-w-7 pr-2">
          {index + 1}
        </Text>
      )}
      <RunnerLabel
        displayName={name}
        group={group}
        icon={isReordering ? undefined : Pencil}
        onEdit={() => onEdit(runner)}
      />
      {isReordering ? (
        <MoveButtons
          name={name}
          isFirst={index === 0}
          isLast={isLast}
          onMove={(offset) => actions.moveRunner(runner.id, offset)}
        />
      ) : (
        <IconButton
          icon={Trash2}
          iconSize={20}
          color="secondary"
          label={t("runners.delete", { name })}
          onPress={() => actions.deleteRunner(runner)}
        />
      )}
    </View>
  );
});
