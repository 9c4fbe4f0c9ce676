import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useThemeColors, useThemeScheme } from "../../theme/ThemeProvider";
import { SectionLabel } from "./SectionLabel";
import { Text } from "./Text";
import { useFieldFocus } from "./useFieldFocus";

type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  unit?: string;
  inputClassName?: string;
};

export function TextField({
  label,
  value,
  onChangeText,
  onBlur,
  isLabelHidden = false,
  error,
  hint,
  unit,
  className = "",
  inputClassName = "",
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  const { fieldRef, isFocused, setIsFocused } = useFieldFocus();

  // In a sheet, `value` arrives one commit after the keystroke, and the native input would
  // revert and move its cursor in between. `text` holds the keystroke until `value` changes.
  const [input, setInput] = useState({ value, text: value });
  if (input.value !== value) setInput({ value, text: value });

  const idleBorderClassName = isFocused ? "border-accent" : "border-border-strong";
  return (
    <View ref={fieldRef} collapsable={false} className={`gap-2 ${className}`}>
      {!isLabelHidden && <SectionLabel>{label}</SectionLabel>}
      <View
        className={`flex-row items-center gap-2 rounded-button bg-surface ${error || isFocused ? "border-2" : "border p-px"} ${error ? "border-danger" : idleBorderClassName}`}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={input.text}
          onChangeText={(text) => {
            setInput({ value, text });
            onChangeText(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          // A line height misaligns single-line input on iOS, so this sets the size alone.
          className={`min-h-12 min-w-0 flex-1 px-3 py-2.5 font-regular text-[1rem] text-foreground ${inputClassName}`}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text color="secondary" className="pr-3">
            {unit}
          </Text>
        )}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" size="small" weight="medium" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint !== undefined && (
        <Text size="small" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
