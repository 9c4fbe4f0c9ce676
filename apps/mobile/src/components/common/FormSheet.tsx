import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { DiscardChangesSheet } from "./DiscardChangesSheet";
import { Sheet } from "./Sheet";

type FormSheetProps = {
  title: string;
  subtitle?: string;
  /** An error that belongs to no single field. */
  errorMessage?: string | null;
  submitLabel: string;
  hasChanges: boolean;
  onSubmit: () => void;
  onClose: () => void;
  headerActions?: ReactNode;
  children: ReactNode;
};

/** A sheet around a form. Every way of closing it asks first while `hasChanges` is true. */
export function FormSheet({
  title,
  subtitle,
  errorMessage,
  submitLabel,
  hasChanges,
  onSubmit,
  onClose,
  headerActions,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = hasChanges ? () => setIsConfirmingClose(true) : onClose;
  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        onClose={requestClose}
        headerActions={headerActions}
        footer={
          <>
            {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
            <ButtonRow>
              <Button variant="secondary" label={t("actions.cancel")} onPress={requestClose} />
              <Button label={submitLabel} onPress={onSubmit} />
            </ButtonRow>
          </>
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
