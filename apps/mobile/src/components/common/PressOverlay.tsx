import type { ReactElement } from "react";
import { Pressable } from "react-native";

type PressOverlayProps = { label: string; isSelected?: boolean; onPress: () => void };

/**
 * A button that covers its parent. Clocks stay outside it, so its content never changes and a
 * screen reader that rests on it has nothing to announce each second.
 */
export function PressOverlay({ label, isSelected, onPress }: PressOverlayProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      // `aria-selected` is invalid on an HTML button; this prop reaches only iOS and Android.
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      // Opacity stays 1 at rest: iOS sends no touch to a view whose alpha is below 0.01.
      className="absolute inset-0 active:bg-background active:opacity-40"
    />
  );
}
