import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { PressOverlay } from "../../common/PressOverlay";

type RankingRowFrameProps = {
  /** Replaces `children` for a screen reader, because bare figures do not say what they are. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
  className: string;
  children: ReactNode;
};

export function RankingRowFrame({
  label,
  isSelected,
  onPress,
  className,
  children,
}: RankingRowFrameProps): ReactElement {
  return (
    <View className={isSelected ? "bg-selected" : "bg-surface"}>
      <View aria-hidden className={className}>
        {children}
      </View>
      <PressOverlay label={label} isSelected={isSelected} onPress={onPress} />
    </View>
  );
}
