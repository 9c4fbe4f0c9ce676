import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendarDate } from "@waypick/domain";
import { formatCalendarDate } from "@waypick/i18n";
import dayjs from "dayjs";
import Calendar from "lucide-react-native/icons/calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Button } from "../components/common/Button";
import type { DatePickerProps } from "../platform";
import { useThemeScheme } from "../theme/ThemeProvider";

/** iOS has an inline control. Android has only a dialog, which a button opens. */
export function NativeDatePicker({ label, date, onChange }: DatePickerProps): ReactElement {
  const { i18n } = useTranslation();
  const scheme = useThemeScheme();
  const pickerProps = {
    mode: "date",
    value: dayjs(date).hour(12).toDate(),
    onValueChange: (_event: unknown, value: Date) => onChange(getCalendarDate(value.getTime())),
  } as const;

  if (Platform.OS === "android") {
    const dateText = formatCalendarDate(date, i18n, "long");
    return (
      <Button
        variant="secondary"
        icon={Calendar}
        label={dateText}
        accessibilityLabel={`${label}, ${dateText}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <View className="min-h-13 items-start justify-center">
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        locale={i18n.language}
        themeVariant={scheme}
      />
    </View>
  );
}
