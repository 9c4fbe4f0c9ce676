import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../common/Icon";
import { RadioIndicator } from "../common/RadioIndicator";
import { SectionLabel } from "../common/SectionLabel";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import { EXPORT_FORMATS, type ExportFormat } from "./exportFormats";

type FormatOptionProps = { format: ExportFormat; isSelected: boolean; onPress: () => void };

function FormatOption({ format, isSelected, onPress }: FormatOptionProps): ReactElement {
  const { t } = useTranslation("export");
  const { isLargeText } = useLayout();
  const title = `${t(`formats.${format.id}.title`)} · ${format.fileType}`;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border bg-surface p-3 active:opacity-70 ${isSelected ? "border-primary" : "border-border"}`}
    >
      {!isLargeText && (
        <View
          className={`h-12 w-12 items-center justify-center rounded-tile ${isSelected ? "bg-accent-soft" : "bg-background"}`}
        >
          <Icon glyph={format.icon} size={22} color={isSelected ? "onAccent" : "foreground"} />
        </View>
      )}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text size="small" color="secondary">
          {t(`formats.${format.id}.description`)}
        </Text>
      </View>
      <RadioIndicator isSelected={isSelected} />
    </Pressable>
  );
}

type FormatPickerProps = { value: ExportFormat; onChange: (format: ExportFormat) => void };

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactElement {
  const { t } = useTranslation("export");
  return (
    <View className="gap-2">
      <SectionLabel>{t("formatLabel")}</SectionLabel>
      <View role="radiogroup" aria-label={t("formatLabel")} className="gap-2">
        {EXPORT_FORMATS.map((format) => (
          <FormatOption
            key={format.id}
            format={format}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </View>
    </View>
  );
}
