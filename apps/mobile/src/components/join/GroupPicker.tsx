import { groupBy, type Runner } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "../common/Text";
import { isGroupSelected, type RunnerSelection, toggleGroup } from "./runnerSelection";

type GroupOptionProps = {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
};

function GroupOption({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
}: GroupOptionProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-16 max-w-full items-center justify-center rounded-full border px-4 active:opacity-70 ${isSelected ? "border-primary bg-primary" : "border-border-strong bg-surface"}`}
    >
      <Text weight="medium" color={isSelected ? "onPrimary" : "foreground"} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

type GroupPickerProps = {
  runners: readonly Runner[];
  selection: RunnerSelection;
  onChange: (selection: RunnerSelection) => void;
};

export function GroupPicker({ runners, selection, onChange }: GroupPickerProps): ReactElement {
  const { t } = useTranslation(["common", "join"]);
  const groups = [...groupBy(runners, (runner) => runner.group)];
  return (
    <View className="flex-row flex-wrap gap-2">
      <GroupOption
        label={t("allGroups")}
        isSelected={selection === null}
        onPress={() => onChange(selection === null ? new Set() : null)}
      />
      {groups.length > 1 &&
        groups.map(([group, members]) => {
          const runnerIds = members.map((runner) => runner.id);
          return (
            <GroupOption
              key={group ?? ""}
              label={group ?? t("noGroup")}
              accessibilityLabel={
                group === null ? undefined : t("join:summary.groupLabel", { group })
              }
              isSelected={isGroupSelected(selection, runnerIds)}
              onPress={() => onChange(toggleGroup(selection, runnerIds))}
            />
          );
        })}
    </View>
  );
}
