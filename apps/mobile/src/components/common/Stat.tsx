import type { ReactElement } from "react";
import { View } from "react-native";

import { Text, type TextColor } from "./Text";

type StatProps = { value: string; label: string; color?: TextColor; labelColor?: TextColor };

/** A figure above its caption, read as one phrase by a screen reader. */
export function Stat({ value, label, color, labelColor = "secondary" }: StatProps): ReactElement {
  return (
    <View accessible>
      <Text size="figure" weight="bold" color={color}>
        {value}
      </Text>
      <Text size="small" color={labelColor}>
        {label}
      </Text>
    </View>
  );
}
