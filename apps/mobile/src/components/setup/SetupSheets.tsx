import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { EventDetailsFields } from "./details/EventDetailsFields";
import { PendingPasteSheet } from "./runners/PendingPasteSheet";
import { type SetupTab, useSetupState } from "./setupStore";
import type { SaveSetup } from "./useSaveSetup";

type SetupSheetsProps = { onSave: SaveSetup; onOpenTab: (tab: SetupTab) => void };

export function SetupSheets({ onSave, onOpenTab }: SetupSheetsProps): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const sheet = useSetupState((state) => state.sheet);
  const setSheet = useSetupState((state) => state.setSheet);
  const closeSheet = (): void => setSheet(null);

  switch (sheet?.type) {
    case undefined:
      return null;
    case "details":
      return (
        <Sheet
          title={t("details.title")}
          onClose={closeSheet}
          footer={<Button label={t("common:actions.done")} onPress={closeSheet} />}
        >
          <EventDetailsFields />
        </Sheet>
      );
    case "pendingPaste":
      return (
        <PendingPasteSheet
          onSave={() => onSave("pendingPaste")}
          onClose={() => {
            closeSheet();
            onOpenTab("Runners");
          }}
        />
      );
    case "rescoring":
      return (
        <ConfirmSheet
          title={t("rescoring.title", { count: sheet.runCount })}
          message={t("rescoring.message")}
          confirmLabel={t("rescoring.confirm")}
          onConfirm={() => onSave("rescoring")}
          onCancel={closeSheet}
        />
      );
    case "refusal": {
      const isCourse = sheet.reason === "courseHasRuns";
      const name = isCourse ? t("courses.name", { label: sheet.name }) : sheet.name;
      return (
        <Sheet
          title={t("refusal.title", { name })}
          onClose={closeSheet}
          footer={
            <Button variant="secondary" label={t("common:actions.close")} onPress={closeSheet} />
          }
        >
          <Text color="secondary">{t(`refusal.${sheet.reason}`)}</Text>
          {sheet.isAtSave && <Banner tone="warning" message={t("refusal.notSaved")} />}
        </Sheet>
      );
    }
  }
}
