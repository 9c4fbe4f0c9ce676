import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { useThemeColors } from "../../theme/ThemeProvider";
import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { className: "bg-primary", color: "onPrimary" },
  secondary: { className: "border border-border-strong bg-surface", color: "foreground" },
  danger: { className: "border border-border-strong bg-surface", color: "danger" },
  dangerConfirm: { className: "bg-over-time", color: "onOverTime" },
  accent: { className: "bg-accent-bright", color: "onAccent" },
  plain: { className: "", color: "foreground" },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  const sizeClassName = isCompact ? "min-h-11 px-3.5" : "min-h-13 px-3";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button py-1 active:opacity-70 ${sizeClassName} ${variantClassName} ${isDisabled ? "opacity-40" : "opacity-100"} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon glyph={icon} size={18} color={color} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
