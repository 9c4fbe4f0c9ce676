import { ACTIVITIES } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePlatform } from "../../../platform";
import { ACTIVITY_ICONS } from "../../common/activityIcons";
import { SectionLabel } from "../../common/SectionLabel";
import { SegmentedControl } from "../../common/SegmentedControl";
import { TextField } from "../../common/TextField";
import { useEventForm } from "../useEventForm";

export function EventNameField({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation("setup");
  const { form, errorMessages, updateForm } = useEventForm();
  return (
    <TextField
      label={t("details.name")}
      placeholder={t("details.namePlaceholder")}
      value={form.name}
      error={errorMessages.name}
      onChangeText={(name) => updateForm({ name })}
      autoCapitalize="sentences"
      returnKeyType="done"
      className={className}
    />
  );
}

/** `isWide` puts the name and the date on one row. */
export function EventDetailsFields({ isWide = false }: { isWide?: boolean }): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  const { DatePicker } = usePlatform();
  const { form, updateForm } = useEventForm();
  return (
    <View className="gap-4">
      <View className={`gap-4 ${isWide ? "flex-row" : "flex-col"}`}>
        <EventNameField className={isWide ? "flex-1" : undefined} />
        <View className={`gap-2 ${isWide ? "min-w-52" : ""}`}>
          <SectionLabel>{t("details.date")}</SectionLabel>
          <DatePicker
            label={t("details.date")}
            date={form.date}
            onChange={(date) => updateForm({ date })}
          />
        </View>
      </View>
      <View className="gap-2">
        <SectionLabel>{t("details.activity")}</SectionLabel>
        <SegmentedControl
          label={t("details.activity")}
          options={ACTIVITIES.map((value) => ({
            value,
            label: t(`common:activity.${value}`),
            icon: ACTIVITY_ICONS[value],
          }))}
          value={form.activity}
          onChange={(activity) => updateForm({ activity })}
        />
      </View>
    </View>
  );
}
