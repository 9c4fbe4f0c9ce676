import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { DiscardChangesSheet } from "../common/DiscardChangesSheet";
import { Sheet } from "../common/Sheet";

type FormSheetProps = {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  onSubmit: () => void;
  onClose: () => void;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** Cancel closes at once. The scrim, a swipe and Android's back button ask first after an edit. */
export function FormSheet({
  title,
  submitLabel,
  hasChanges,
  onSubmit,
  onClose,
  headerActions,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <>
      <Sheet
        title={title}
        onClose={hasChanges ? () => setIsConfirmingClose(true) : onClose}
        headerActions={headerActions}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t("actions.cancel")} onPress={onClose} />
            <Button label={submitLabel} onPress={onSubmit} />
          </ButtonRow>
        }
      >
        {children}
      </Sheet>
      {isConfirmingClose && (
        <DiscardChangesSheet onDiscard={onClose} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}
