import {
  MAX_RUNNER_COUNT,
  MAX_RUNNER_NAME_LENGTH,
  type Paste,
  type PasteReview,
  type ReviewedRow,
} from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../common/Banner";
import { Button } from "../../common/Button";

type PasteNoticesProps = {
  paste: Paste;
  review: PasteReview;
  onEdit: (row: ReviewedRow) => void;
  onRemove: (keys: readonly string[]) => void;
};

export function PasteNotices({ paste, review, onEdit, onRemove }: PasteNoticesProps): ReactElement {
  const { t } = useTranslation("setup");
  const { blocker, excessCount, tooLongRows, alreadyListedKeys } = review;
  const { warning, rows } = paste.list;
  const [firstTooLongRow] = tooLongRows;
  const unusualRow = review.rows.find((row) => row.flag === "unusualName");

  if (blocker === "unconfirmedColumns") {
    return <Banner tone="warning" message={t("paste.uncertain")} />;
  }
  return (
    <>
      {rows.length === 0 && <Banner tone="neutral" message={t("paste.noRows")} />}
      {warning && <Banner tone="warning" message={t(`paste.warnings.${warning}`)} />}
      {!warning && unusualRow && (
        <Banner tone="warning" message={t("paste.unusualName", { name: unusualRow.displayName })} />
      )}
      {blocker === "tooManyRows" && (
        <Banner
          tone="danger"
          message={t("paste.tooMany", { count: excessCount, max: MAX_RUNNER_COUNT })}
        />
      )}
      {firstTooLongRow && (
        <Banner
          tone="danger"
          message={t("paste.tooLong", { count: tooLongRows.length, max: MAX_RUNNER_NAME_LENGTH })}
        >
          <Button
            isCompact
            variant="secondary"
            label={t("paste.shorten")}
            onPress={() => onEdit(firstTooLongRow)}
          />
        </Banner>
      )}
      {alreadyListedKeys.length > 0 && (
        <Banner
          tone="warning"
          message={t("paste.alreadyListed", { count: alreadyListedKeys.length })}
        >
          <Button
            isCompact
            variant="secondary"
            label={t("paste.skipListed")}
            onPress={() => onRemove(alreadyListedKeys)}
          />
        </Banner>
      )}
    </>
  );
}
