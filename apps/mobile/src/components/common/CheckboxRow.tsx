import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

type CheckboxRowProps = {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  hasDivider?: boolean;
  onToggle: () => void;
};

export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactElement {
  const box = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-badge border-2 ${isChecked ? "border-primary bg-primary" : "border-control bg-surface"}`}
    >
      {isChecked && <Icon glyph={Check} size={16} color="onPrimary" />}
    </View>
  );
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onToggle}
      className="active:opacity-60"
    >
      <ListRow leading={box} {...rowProps} />
    </Pressable>
  );
}
