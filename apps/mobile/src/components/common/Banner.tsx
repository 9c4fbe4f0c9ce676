import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";
import { TONES } from "./tones";

const TONE_ICONS = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type BannerProps = {
  tone: keyof typeof TONE_ICONS;
  message: string;
  title?: string;
  icon?: IconGlyph;
  /** Actions, shown below the message. */
  children?: ReactNode;
};

export function Banner({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  children,
}: BannerProps): ReactElement {
  const { fillClassName, color } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      className={`gap-3 rounded-button p-3 ${fillClassName}`}
    >
      <View className="flex-row items-center gap-3">
        <Icon glyph={icon} color={color} />
        <View className="flex-1">
          {title !== undefined && (
            <Text weight="semibold" color={color}>
              {title}
            </Text>
          )}
          <Text size="small" weight="medium" color={color}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
