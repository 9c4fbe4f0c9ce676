import {
  buildRunnersTable,
  buildRunsTable,
  type ReportInput,
  type TextContext,
} from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionLabel } from "../common/SectionLabel";
import { useLayout } from "../common/useLayout";
import { CsvPreview } from "./CsvPreview";
import type { ExportFormat } from "./exportFormats";
import { PdfPreview } from "./PdfPreview";

const PHONE_ROW_COUNT = 4;
const TABLET_ROW_COUNT = 15;
const TABLE_BUILDERS = { runnersCsv: buildRunnersTable, runsCsv: buildRunsTable };

type ExportPreviewProps = { format: ExportFormat; input: ReportInput; textContext: TextContext };

export function ExportPreview({ format, input, textContext }: ExportPreviewProps): ReactElement {
  const { t } = useTranslation("export");
  const visibleRowCount = useLayout().isTablet ? TABLET_ROW_COUNT : PHONE_ROW_COUNT;
  return (
    <View className="gap-2">
      <SectionLabel>{t("preview.label")}</SectionLabel>
      {format.id === "classReport" ? (
        <PdfPreview input={input} textContext={textContext} visibleRowCount={visibleRowCount} />
      ) : (
        <CsvPreview
          key={format.id}
          table={TABLE_BUILDERS[format.id](input.results, textContext)}
          visibleRowCount={visibleRowCount}
        />
      )}
    </View>
  );
}
