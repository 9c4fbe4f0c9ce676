import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import type { QuickAction } from "./quickActions";

/** In a narrower window an icon would wrap the label. */
const MIN_ICON_WINDOW_WIDTH = 385;

type QuickActionGridProps = {
  actions: readonly QuickAction[];
  onPress: (action: QuickAction) => void;
};

export function QuickActionGrid({ actions, onPress }: QuickActionGridProps): ReactElement {
  const { t } = useTranslation("runEditor");
  const { width, isLargeText } = useLayout();
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-3">
      {actions.map((action) => (
        <View key={action.key} className={`grow gap-1 ${isLargeText ? "basis-full" : "basis-2/5"}`}>
          <Button
            variant={action.key === "void" ? "danger" : "secondary"}
            icon={width >= MIN_ICON_WINDOW_WIDTH ? action.icon : undefined}
            label={t(`action.${action.key}.label`)}
            onPress={() => onPress(action)}
          />
          <Text size="caption" color="secondary" className="text-center">
            {t(`action.${action.key}.hint`, { outcome: t(`outcome.${action.outcome}`) })}
          </Text>
        </View>
      ))}
    </View>
  );
}
