import {
  type CourseDraft,
  type CourseForm,
  type FormErrors,
  formatDuration,
  MAX_COURSE_LABEL_LENGTH,
  MAX_COURSE_POINTS,
  PENALTY_MODES,
  parseDuration,
} from "@waypick/domain";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { SectionLabel } from "../../common/SectionLabel";
import { SegmentedControl } from "../../common/SegmentedControl";
import { TextField } from "../../common/TextField";

type CourseFieldsProps = {
  form: CourseForm;
  errors: FormErrors<CourseDraft>;
  onChange: (fields: Partial<CourseForm>) => void;
};

export function CourseFields({ form, errors, onChange }: CourseFieldsProps): ReactElement {
  const { t } = useTranslation("setup");
  const pointsInputRef = useRef<TextInput>(null);

  function getLabelError(): string | undefined {
    if (errors.label === "tooLong") return t("tooLong", { max: MAX_COURSE_LABEL_LENGTH });
    if (errors.label === "duplicate") return t("courses.errors.labelDuplicate");
    return errors.label && t("courses.errors.labelRequired");
  }

  function normalizeThreshold(): void {
    const thresholdSec = parseDuration(form.threshold);
    if (thresholdSec !== null) onChange({ threshold: formatDuration(thresholdSec) });
  }

  return (
    <>
      <View className="flex-row gap-3">
        <TextField
          label={t("courses.label")}
          value={form.label}
          error={getLabelError()}
          onChangeText={(label) => onChange({ label })}
          autoCorrect={false}
          selectTextOnFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => pointsInputRef.current?.focus()}
          className="flex-1"
        />
        <TextField
          ref={pointsInputRef}
          label={t("courses.points")}
          value={form.points}
          error={errors.points && t("wholeNumber", { min: 0, max: MAX_COURSE_POINTS })}
          onChangeText={(points) => onChange({ points })}
          inputMode="numeric"
          selectTextOnFocus
          returnKeyType="done"
          className="flex-1"
        />
      </View>
      <TextField
        label={t("courses.threshold")}
        unit={t("courses.thresholdUnit")}
        hint={t("courses.thresholdHint")}
        value={form.threshold}
        error={errors.thresholdSec && t("courses.errors.threshold")}
        onChangeText={(threshold) => onChange({ threshold })}
        onBlur={normalizeThreshold}
        // The decimal keypad has no colon; parseDuration accepts its point or comma instead.
        inputMode="decimal"
        selectTextOnFocus
        returnKeyType="done"
      />
      <View className="gap-2">
        <SectionLabel>{t("courses.penaltyMode")}</SectionLabel>
        <SegmentedControl
          label={t("courses.penaltyMode")}
          options={PENALTY_MODES.map((value) => ({
            value,
            label: t(`courses.penaltyModes.${value}`),
          }))}
          value={form.penaltyMode}
          onChange={(penaltyMode) => onChange({ penaltyMode })}
        />
      </View>
      {form.penaltyMode === "perMinute" && (
        <TextField
          label={t("courses.penaltyPerMin")}
          value={form.penaltyPerMin}
          error={errors.penaltyPerMin && t("courses.errors.penaltyPerMin")}
          onChangeText={(penaltyPerMin) => onChange({ penaltyPerMin })}
          inputMode="numeric"
          selectTextOnFocus
          returnKeyType="done"
        />
      )}
    </>
  );
}
