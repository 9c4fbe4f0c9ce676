import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { ColorName } from "../../theme/ThemeProvider";
import { Icon, type IconGlyph } from "./Icon";

type IconButtonProps = {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize = 24,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-50 ${isDisabled ? "opacity-30" : "opacity-100"}`}
    >
      <Icon glyph={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
