import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../../common/IconButton";

type RunRowProps = {
  hasDivider: boolean;
  fixLabel: string;
  onFix: () => void;
  children: ReactNode;
};

export function RunRow({ hasDivider, fixLabel, onFix, children }: RunRowProps): ReactElement {
  return (
    <View className={`ml-4 flex-row items-center ${hasDivider ? "border-border border-t" : ""}`}>
      {children}
      <IconButton icon={Pencil} iconSize={18} color="secondary" label={fixLabel} onPress={onFix} />
    </View>
  );
}
