import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";

const SIZES = {
  small: { className: "min-h-5 min-w-5 rounded-badge px-1", textSize: "caption" },
  medium: { className: "min-h-7 min-w-7 rounded-badge px-1.5", textSize: "small" },
  large: { className: "min-h-10 min-w-10 rounded-tile px-2", textSize: "title" },
} as const;

const VARIANTS = {
  default: { className: "bg-primary", color: "onPrimary" },
  onRunning: { className: "bg-on-accent", color: "onBar" },
  onOverTime: { className: "bg-on-over-time", color: "overTime" },
} as const;

type CourseBadgeProps = {
  label: string;
  size?: keyof typeof SIZES;
  variant?: keyof typeof VARIANTS;
  className?: string;
};

/** A square for a one-letter label. It widens for a longer one, up to the space available. */
export function CourseBadge({
  label,
  size = "medium",
  variant = "default",
  className = "",
}: CourseBadgeProps): ReactElement {
  return (
    <View
      className={`shrink items-center justify-center ${SIZES[size].className} ${VARIANTS[variant].className} ${className}`}
    >
      <Text
        size={SIZES[size].textSize}
        weight="bold"
        color={VARIANTS[variant].color}
        numberOfLines={1}
      >
        {label}
      </Text>
    </View>
  );
}
