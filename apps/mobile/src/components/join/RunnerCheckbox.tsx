import type { Runner } from "@waypick/domain";
import Check from "lucide-react-native/icons/check";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

type RunnerCheckboxProps = {
  runner: Runner;
  isSelected: boolean;
  onToggle: (runnerId: string) => void;
};

export const RunnerCheckbox = memo(function RunnerCheckbox({
  runner,
  isSelected,
  onToggle,
}: RunnerCheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(runner.id)}
      className="min-h-13 grow flex-row items-center gap-2.5 rounded-tile border border-border bg-surface px-3 py-1.5 active:opacity-70"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-badge border-2 ${isSelected ? "border-primary bg-primary" : "border-control"}`}
      >
        {isSelected && <Icon glyph={Check} size={16} color="onPrimary" />}
      </View>
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {runner.displayName}
        </Text>
        {runner.group !== null && (
          <Text size="caption" color="secondary" numberOfLines={1}>
            {runner.group}
          </Text>
        )}
      </View>
    </Pressable>
  );
});
