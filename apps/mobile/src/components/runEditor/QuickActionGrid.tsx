import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import type { QuickAction } from "./quickActions";

type QuickActionGridProps = {
  actions: readonly QuickAction[];
  onPress: (action: QuickAction) => void;
};

export function QuickActionGrid({ actions, onPress }: QuickActionGridProps): ReactElement {
  const { t } = useTranslation("runEditor");
  const { isLargeText } = useLayout();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {actions.map((action) => {
        const label = t(`action.${action.key}.label`);
        const hint = t(`action.${action.key}.hint`, { outcome: t(`outcome.${action.outcome}`) });
        const color = action.key === "void" ? "danger" : "foreground";
        return (
          <Pressable
            key={action.key}
            role="button"
            aria-label={label}
            accessibilityHint={hint}
            onPress={() => onPress(action)}
            className={`grow gap-1 rounded-card border border-border-strong p-3 active:opacity-60 ${isLargeText ? "basis-full" : "basis-2/5"}`}
          >
            <View className="flex-row items-center gap-2">
              <Icon glyph={action.icon} color={color} />
              <Text weight="semibold" color={color} className="shrink">
                {label}
              </Text>
            </View>
            <Text size="small" color="secondary">
              {hint}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
