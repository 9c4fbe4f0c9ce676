import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";

type DiscardChangesSheetProps = { onDiscard: () => void; onCancel: () => void };

export function DiscardChangesSheet({
  onDiscard,
  onCancel,
}: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
