import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Stat } from "../common/Stat";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";

type SummaryStatProps = {
  value: string;
  label: string;
  isAlert?: boolean;
  "aria-hidden"?: boolean;
};

/** Takes one line under large text, to leave the height to the tiles. */
export const SummaryStat = memo(function SummaryStat({
  value,
  label,
  isAlert = false,
  ...viewProps
}: SummaryStatProps): ReactElement {
  const { isLargeText } = useLayout();
  const color = isAlert ? "danger" : "foreground";
  return (
    <View className={isLargeText ? "shrink" : ""} {...viewProps}>
      {isLargeText ? (
        <Text weight="bold" color={color} numberOfLines={1}>
          {value}
          <Text size="small" color="secondary">{` ${label}`}</Text>
        </Text>
      ) : (
        <Stat value={value} label={label} color={color} />
      )}
    </View>
  );
});
