import type { SkippedRow } from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../common/Card";
import { Text } from "../../common/Text";

const MAX_ROW_COUNT = 60;

export function SkippedRowList({ rows }: { rows: readonly SkippedRow[] }): ReactElement {
  const { t } = useTranslation("setup");
  // Rows can repeat and have no id, so the key is the position.
  const visibleRows = rows.slice(0, MAX_ROW_COUNT).map((row, key) => ({ ...row, key }));
  return (
    <Card className="gap-1.5 px-4 py-3">
      <Text role="heading" weight="semibold">
        {t("skipped.title", { count: rows.length })}
      </Text>
      {visibleRows.map(({ key, text, reason }) => (
        <View key={key} className="flex-row justify-between gap-3">
          <Text size="small" numberOfLines={1} className="flex-1">
            {text}
          </Text>
          <Text size="small" color="secondary" className="max-w-[50%] text-right">
            {t(`skipped.reasons.${reason}`)}
          </Text>
        </View>
      ))}
      {rows.length > MAX_ROW_COUNT && (
        <Text size="small" color="secondary">
          {t("skipped.more", { count: rows.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </Card>
  );
}
