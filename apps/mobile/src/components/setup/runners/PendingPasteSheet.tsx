import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../common/Button";
import { Sheet } from "../../common/Sheet";
import { Text } from "../../common/Text";
import { usePasteReview } from "./usePasteReview";

type PendingPasteSheetProps = { onSave: () => void; onClose: () => void };

export function PendingPasteSheet({ onSave, onClose }: PendingPasteSheetProps): ReactElement {
  const { t } = useTranslation("setup");
  const { review, addRows } = usePasteReview();
  const canAdd = review.blocker === null;

  function addRowsAndSave(): void {
    addRows();
    onSave();
  }

  return (
    <Sheet
      title={t("pendingPaste.title")}
      onClose={onClose}
      footer={
        <>
          {canAdd && <Button label={t("pendingPaste.add")} onPress={addRowsAndSave} />}
          <Button
            variant={canAdd ? "secondary" : "primary"}
            label={t("pendingPaste.review")}
            onPress={onClose}
          />
          <Button variant="danger" label={t("pendingPaste.skip")} onPress={onSave} />
        </>
      }
    >
      <Text color="secondary">
        {canAdd
          ? t("pendingPaste.addable", { count: review.rows.length })
          : t("pendingPaste.blocked")}
      </Text>
    </Sheet>
  );
}
