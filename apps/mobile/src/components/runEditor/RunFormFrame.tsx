import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { DiscardChangesSheet } from "../common/DiscardChangesSheet";
import { Sheet } from "../common/Sheet";
import { HelpButton } from "../help/HelpButton";

type RunFormFrameProps = {
  title: string;
  subtitle: string;
  saveLabel: string;
  isDirty: boolean;
  errorMessage: string | null;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** The sheet around a run form. It asks before it discards edits. */
export function RunFormFrame({
  title,
  subtitle,
  saveLabel,
  isDirty,
  errorMessage,
  onSave,
  onClose,
  children,
}: RunFormFrameProps): ReactElement {
  const { t } = useTranslation(["runEditor", "common"]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        headerActions={<HelpButton help={t("help", { returnObjects: true })} />}
        onClose={requestClose}
        footer={
          <>
            {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
            <ButtonRow>
              <Button
                variant="secondary"
                label={t("common:actions.cancel")}
                onPress={requestClose}
              />
              <Button label={saveLabel} onPress={onSave} />
            </ButtonRow>
          </>
        }
      >
        {children}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardChangesSheet onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
