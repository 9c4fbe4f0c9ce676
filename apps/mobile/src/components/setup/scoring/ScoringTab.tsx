import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Hourglass from "lucide-react-native/icons/hourglass";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../common/Card";
import { FormScrollView } from "../../common/FormScrollView";
import { Icon, type IconGlyph } from "../../common/Icon";
import { SegmentedControl } from "../../common/SegmentedControl";
import { Text } from "../../common/Text";
import { TextField } from "../../common/TextField";
import { useLayout } from "../../common/useLayout";
import { useEventForm } from "../useEventForm";

const GRADE_PRESETS = ["6", "10", "20", "100"];
const LIMIT_PRESETS_MIN = ["30", "45", "60"];

export function ScoringTab(): ReactElement {
  const { t } = useTranslation("setup");
  const { form, errorMessages, updateForm } = useEventForm();
  const { isTablet, isLargeText } = useLayout();
  const isRow = isTablet && !isLargeText;
  const changeGradeMax = (gradeMax: string): void => updateForm({ gradeMax });
  const changeLimit = (sessionLimitMin: string): void => updateForm({ sessionLimitMin });

  return (
    <FormScrollView contentClassName="gap-3 px-4 py-3">
      <View className={`gap-3 ${isRow ? "flex-row" : "flex-col"}`}>
        <SettingCard
          icon={GraduationCap}
          title={t("scoring.gradeTitle")}
          message={t("scoring.gradeMessage")}
          isInRow={isRow}
        >
          <TextField
            label={t("scoring.gradeMax")}
            value={form.gradeMax}
            error={errorMessages.gradeMax}
            onChangeText={changeGradeMax}
            inputMode="numeric"
            selectTextOnFocus
            returnKeyType="done"
          />
          <SegmentedControl
            label={t("scoring.gradePresets")}
            options={GRADE_PRESETS.map((value) => ({
              value,
              label: t("scoring.gradePreset", { gradeMax: value }),
            }))}
            value={form.gradeMax}
            onChange={changeGradeMax}
          />
        </SettingCard>
        <SettingCard
          icon={Hourglass}
          title={t("scoring.limitTitle")}
          message={t("scoring.limitMessage")}
          isInRow={isRow}
        >
          <TextField
            label={t("scoring.limit")}
            unit={t("scoring.limitUnit")}
            placeholder={t("scoring.noLimit")}
            value={form.sessionLimitMin}
            error={errorMessages.sessionLimitSec}
            onChangeText={changeLimit}
            inputMode="numeric"
            selectTextOnFocus
            returnKeyType="done"
          />
          <SegmentedControl
            label={t("scoring.limitPresets")}
            options={[
              { value: "", label: t("scoring.noLimit") },
              ...LIMIT_PRESETS_MIN.map((value) => ({ value, label: value })),
            ]}
            value={form.sessionLimitMin}
            onChange={changeLimit}
          />
        </SettingCard>
      </View>
      <SettingCard
        icon={Trophy}
        title={t("scoring.rankingTitle")}
        message={t("scoring.rankingMessage")}
        isInRow={false}
      />
    </FormScrollView>
  );
}

type SettingCardProps = {
  icon: IconGlyph;
  title: string;
  message: string;
  isInRow: boolean;
  children?: ReactNode;
};

function SettingCard({ icon, title, message, isInRow, children }: SettingCardProps): ReactElement {
  return (
    <Card className={`gap-3 p-4 ${isInRow ? "flex-1" : ""}`}>
      <View className="flex-row items-center gap-2">
        <Icon glyph={icon} size={22} />
        <Text role="heading" size="heading" weight="semibold" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
      <Text size="small" color="secondary">
        {message}
      </Text>
    </Card>
  );
}
