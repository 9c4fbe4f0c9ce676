import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";
import { TONES, type Tone } from "./tones";

type ChipProps = { label: string; tone?: Tone; icon?: IconGlyph; className?: string };

export function Chip({ label, tone = "neutral", icon, className = "" }: ChipProps): ReactElement {
  const { fillClassName, color } = TONES[tone];
  return (
    <View
      className={`min-h-6.5 max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 ${fillClassName} ${className}`}
    >
      {icon && <Icon glyph={icon} size={14} color={color} />}
      <Text size="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
