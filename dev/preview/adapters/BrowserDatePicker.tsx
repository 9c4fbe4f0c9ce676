import type { DatePickerProps } from "@waypick/mobile/src/platform";
import { useThemeColors, useThemeScheme } from "@waypick/mobile/src/theme/ThemeProvider";
import tokens from "@waypick/mobile/src/theme/tokens.json";
import type { ReactElement } from "react";

export function BrowserDatePicker({ label, date, onChange }: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={date}
      max="9999-12-31"
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
      style={{
        minHeight: 52,
        padding: "0 14px",
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: tokens.radii.button,
        background: colors.surface,
        color: colors.foreground,
        colorScheme: useThemeScheme(),
        font: `1rem ${tokens.fonts.regular}`,
      }}
    />
  );
}
