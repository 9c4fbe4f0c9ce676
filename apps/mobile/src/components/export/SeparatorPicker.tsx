import type { DecimalSeparator } from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel } from "../common/SectionLabel";
import { SegmentedControl } from "../common/SegmentedControl";
import { Text } from "../common/Text";

type SeparatorPickerProps = {
  value: DecimalSeparator;
  onChange: (separator: DecimalSeparator) => void;
};

export function SeparatorPicker({ value, onChange }: SeparatorPickerProps): ReactElement {
  const { t } = useTranslation("export");
  return (
    <View className="gap-2">
      <SectionLabel>{t("separator.label")}</SectionLabel>
      <SegmentedControl<DecimalSeparator>
        label={t("separator.label")}
        options={[
          { value: ".", label: t("separator.point") },
          { value: ",", label: t("separator.comma") },
        ]}
        value={value}
        onChange={onChange}
      />
      <Text size="small" color="secondary">
        {t("separator.hint")}
      </Text>
    </View>
  );
}
