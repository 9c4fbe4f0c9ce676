import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconGlyph } from "./Icon";
import { Text } from "./Text";

type SegmentedControlProps<TValue> = {
  label: string;
  options: readonly { value: TValue; label: string; icon?: IconGlyph }[];
  value: TValue;
  onChange: (value: TValue) => void;
};

/** A single choice among a few options. Options wrap onto more rows when they do not fit. */
export function SegmentedControl<TValue extends string | number | boolean | null>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "onPrimary" : "foreground";
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-2 rounded-button border px-3 py-1 active:opacity-70 ${isSelected ? "border-primary bg-primary" : "border-border-strong bg-surface"}`}
          >
            {option.icon && <Icon glyph={option.icon} size={18} color={color} />}
            <Text weight="medium" color={color} className="shrink text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
