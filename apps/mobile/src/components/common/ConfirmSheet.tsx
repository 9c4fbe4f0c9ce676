import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type ConfirmSheetProps = {
  title: string;
  subtitle?: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  subtitle,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onCancel}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t("actions.cancel")}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? "dangerConfirm" : "primary"}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text color="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
