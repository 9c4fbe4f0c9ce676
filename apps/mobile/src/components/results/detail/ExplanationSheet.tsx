import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../common/Button";
import { Sheet } from "../../common/Sheet";

type ExplanationSheetProps = {
  title: string;
  runnerName: string;
  onClose: () => void;
  children: ReactNode;
};

export function ExplanationSheet({
  title,
  runnerName,
  onClose,
  children,
}: ExplanationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      subtitle={runnerName}
      onClose={onClose}
      footer={<Button variant="secondary" label={t("actions.close")} onPress={onClose} />}
    >
      {children}
    </Sheet>
  );
}
