import {
  describeDateAndActivity,
  formatGrade,
  MISSING_FIGURE,
  type ReportInput,
  type TextContext,
} from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Logo } from "../common/Logo";
import { Text } from "../common/Text";

type PdfPreviewProps = { input: ReportInput; textContext: TextContext; visibleRowCount: number };

/** The top of the class report's first page. */
export function PdfPreview({ input, textContext, visibleRowCount }: PdfPreviewProps): ReactElement {
  const { t } = useTranslation(["export", "common", "reports"]);
  const { event, results } = input;
  return (
    <Card className="p-4">
      <View className="flex-row flex-wrap items-center gap-2 border-accent border-b-2 pb-2">
        <Logo size={24} />
        <Text weight="bold" className="grow">
          {t("common:appName")}
        </Text>
        <Text size="caption" weight="medium" color="secondary">
          {t("reports:pdf.classReport")}
        </Text>
      </View>
      <View className="py-3">
        <Text size="heading" weight="bold">
          {event.name}
        </Text>
        <Text size="small" color="secondary">
          {describeDateAndActivity(event, textContext)}
        </Text>
      </View>
      {results.runnerResults.slice(0, visibleRowCount).map(({ runner, rank, grade }) => (
        <View
          key={runner.id}
          accessible
          className="flex-row items-center gap-2 border-border border-t py-2"
        >
          <Text size="small" weight="semibold" color="secondary" className="min-w-6">
            {rank ?? MISSING_FIGURE}
          </Text>
          <Text size="small" weight="medium" numberOfLines={1} className="flex-1">
            {runner.displayName}
          </Text>
          <Text size="small" weight="bold">
            {formatGrade(grade, textContext.decimalSeparator)}
          </Text>
        </View>
      ))}
      <Text size="small" color="secondary" className="border-border border-t pt-3">
        {t("preview.pdfContents")}
      </Text>
    </Card>
  );
}
