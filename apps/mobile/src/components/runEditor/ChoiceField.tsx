import type { ReactElement } from "react";
import { View } from "react-native";

import { SectionLabel } from "../common/SectionLabel";
import { SegmentedControl } from "../common/SegmentedControl";

type ChoiceFieldProps<TValue> = {
  label: string;
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
};

export function ChoiceField<TValue extends string>(props: ChoiceFieldProps<TValue>): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel>{props.label}</SectionLabel>
      <SegmentedControl {...props} />
    </View>
  );
}
