import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

const SIZE_CLASSES = {
  caption: "text-caption",
  small: "text-small",
  body: "text-body",
  heading: "text-heading",
  title: "text-title",
  figure: "text-figure",
  headline: "text-headline",
  display: "text-display",
};

const WEIGHT_CLASSES = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  secondary: "text-secondary",
  onPrimary: "text-on-primary",
  onAccent: "text-on-accent",
  onOverTime: "text-on-over-time",
  onBar: "text-on-bar",
  overTime: "text-over-time",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
};

export type TextSize = keyof typeof SIZE_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

type TextProps = NativeTextProps & {
  size?: TextSize;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
};

const styles = StyleSheet.create({ tabularFigures: { fontVariant: ["tabular-nums"] } });

/** Size, weight and color are props because a class in `className` cannot override another. */
export function Text({
  size = "body",
  weight = "regular",
  color = "foreground",
  className = "",
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      style={[styles.tabularFigures, style]}
      {...textProps}
    />
  );
}
