import { extractJoinCode, JOIN_CODE_LENGTH } from "@waypick/sync";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { useThemeScheme } from "../../theme/ThemeProvider";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { useFieldFocus } from "../common/useFieldFocus";

const DIGIT_INDEXES = Array.from({ length: JOIN_CODE_LENGTH }, (_, index) => index);

// iOS sends no touch to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ hiddenInput: { opacity: 0.02, color: "transparent" } });

type JoinCodeFieldProps = {
  ref: Ref<TextInput>;
  value: string;
  isInvalid: boolean;
  error: string | null;
  onChangeText: (code: string) => void;
  onSubmitEditing: () => void;
  /** The host's refusal. The field scrolls into view when it appears. */
  banner: ReactNode;
};

/** One box for each digit, under a single invisible input, so that paste and backspace work. */
export function JoinCodeField({
  value,
  isInvalid,
  onChangeText,
  error,
  banner,
  ...inputProps
}: JoinCodeFieldProps): ReactElement {
  const { t } = useTranslation("join");
  const scheme = useThemeScheme();
  const { fieldRef, isFocused, setIsFocused, scrollIntoView } = useFieldFocus();

  function getBorderClassName(index: number): string {
    if (isInvalid || error) return "border-2 border-danger";
    const isNextDigit = isFocused && index === Math.min(value.length, JOIN_CODE_LENGTH - 1);
    return isNextDigit ? "border-2 border-accent" : "border border-border-strong";
  }

  return (
    <View
      ref={fieldRef}
      collapsable={false}
      className="gap-2"
      onLayout={() => {
        if (banner) scrollIntoView();
      }}
    >
      <SectionLabel>{t("code.label")}</SectionLabel>
      <View className="max-w-96">
        <View aria-hidden className="flex-row gap-2.5">
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              className={`min-h-17 flex-1 items-center justify-center rounded-button bg-surface ${getBorderClassName(index)}`}
            >
              <Text size="headline" weight="bold">
                {value[index] ?? " "}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t("code.label")}
          value={value}
          onChangeText={(text) => onChangeText(extractJoinCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          returnKeyType="go"
          autoComplete="off"
          caretHidden
          // A refused code is then typed over, with no caret to place.
          selectTextOnFocus
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.hiddenInput]}
          {...inputProps}
        />
      </View>
      {error !== null && (
        <Text role="alert" aria-live="polite" size="small" weight="medium" color="danger">
          {error}
        </Text>
      )}
      {banner}
    </View>
  );
}
