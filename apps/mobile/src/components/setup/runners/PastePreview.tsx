import { editPasteRows, type Paste, type PasteReview, type ReviewedRow } from "@waypick/domain";
import Columns3 from "lucide-react-native/icons/columns-3";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../common/Button";
import { Card } from "../../common/Card";
import { Text } from "../../common/Text";
import { useSetupStore } from "../setupStore";
import { PasteNotices } from "./PasteNotices";
import { PreviewRow } from "./PreviewRow";
import { RunnerSheet } from "./RunnerSheet";
import { SkippedRowList } from "./SkippedRowList";

/** The preview shares a scroll view with the paste box, so it is paged and not virtualised. */
const PAGE_SIZE = 40;

type PastePreviewProps = { paste: Paste; review: PasteReview; onChooseColumns: () => void };

export function PastePreview({ paste, review, onChooseColumns }: PastePreviewProps): ReactElement {
  const { t } = useTranslation("setup");
  const store = useSetupStore();
  const [visibleRowCount, setVisibleRowCount] = useState(PAGE_SIZE);
  const [editedRow, setEditedRow] = useState<ReviewedRow | null>(null);
  const { skippedRows, columns } = paste.list;
  const isOnlyHeaderSkipped = skippedRows.length === 1 && skippedRows[0]?.reason === "header";
  const duplicateCount = review.rows.filter((row) => row.flag === "duplicate").length;
  const hiddenRowCount = review.rows.length - visibleRowCount;

  const removeRows = useCallback(
    (keys: readonly string[]) => {
      const state = store.getState();
      state.setPaste(editPasteRows(state.paste, keys, null));
    },
    [store],
  );

  return (
    <>
      <PasteNotices paste={paste} review={review} onEdit={setEditedRow} onRemove={removeRows} />
      {!isOnlyHeaderSkipped && skippedRows.length > 0 && <SkippedRowList rows={skippedRows} />}
      <Card>
        <View className="min-h-13 flex-row flex-wrap content-center items-center justify-between py-2.5 pl-4">
          <View className="max-w-full">
            <Text role="heading" aria-live="polite" weight="semibold">
              {t("paste.found", { count: review.rows.length })}
            </Text>
            {duplicateCount > 0 && (
              <Text size="small" weight="medium" color="warning">
                {t("paste.duplicates", { count: duplicateCount })}
              </Text>
            )}
            {isOnlyHeaderSkipped && (
              <Text size="small" color="secondary">
                {t("skipped.headerOnly")}
              </Text>
            )}
          </View>
          {columns.length > 1 && review.blocker !== "unconfirmedColumns" && (
            <Button
              isCompact
              variant="plain"
              icon={Columns3}
              label={t("columns.open")}
              onPress={onChooseColumns}
            />
          )}
        </View>
        {review.rows.slice(0, visibleRowCount).map(({ key, ...row }) => (
          <PreviewRow key={key} rowKey={key} {...row} onEdit={setEditedRow} onRemove={removeRows} />
        ))}
        {hiddenRowCount > 0 && (
          <Button
            variant="plain"
            label={t("paste.showMore", { count: hiddenRowCount })}
            onPress={() => setVisibleRowCount(visibleRowCount + PAGE_SIZE)}
          />
        )}
      </Card>
      {editedRow && (
        <RunnerSheet
          runner={editedRow}
          onClose={() => setEditedRow(null)}
          onSubmit={(row) => store.getState().setPaste(editPasteRows(paste, [editedRow.key], row))}
        />
      )}
    </>
  );
}
