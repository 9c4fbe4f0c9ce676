import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";

import { type ColorName, useThemeColors } from "../../theme/ThemeProvider";

export type IconGlyph = LucideIcon;

type IconProps = { glyph: IconGlyph; size?: number; color?: ColorName };

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 20,
  color = "foreground",
}: IconProps): ReactElement {
  return <Glyph size={size} color={useThemeColors()[color]} style={ICON_STYLE} aria-hidden />;
});

const ICON_STYLE = { flexShrink: 0 };
