import type { CsvTable } from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Card } from "../common/Card";
import { Text } from "../common/Text";

type CsvPreviewProps = { table: CsvTable; visibleRowCount: number };

/** The first rows of the file. Laid out by column, so that each is as wide as its widest cell. */
export function CsvPreview({ table, visibleRowCount }: CsvPreviewProps): ReactElement {
  const { t } = useTranslation("export");
  const visibleRows = table.slice(0, visibleRowCount + 1);
  const headers = table[0] ?? [];
  const columns = headers.map((_, columnIndex) => ({
    columnIndex,
    cells: visibleRows.map((row, rowIndex) => ({ rowIndex, value: row[columnIndex] })),
  }));

  return (
    <Card>
      <ScrollView horizontal tabIndex={0}>
        {columns.map(({ columnIndex, cells }) => (
          <View key={columnIndex} accessible className="max-w-60 border-border border-r">
            {cells.map(({ rowIndex, value }) => (
              <Text
                key={rowIndex}
                size="small"
                weight={rowIndex === 0 ? "semibold" : "regular"}
                numberOfLines={1}
                className={`border-border border-b px-3 py-2 ${rowIndex === 0 ? "bg-muted" : "bg-surface"}`}
              >
                {/* A no-break space keeps an empty cell one line high. */}
                {String(value ?? "") || "\u00a0"}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
      <Text size="small" color="secondary" className="p-3">
        {t("preview.rowCount", { count: table.length - 1 })}
      </Text>
    </Card>
  );
}
