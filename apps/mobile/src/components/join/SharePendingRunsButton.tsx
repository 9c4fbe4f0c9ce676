import { buildPendingRunsCsv } from "@waypick/reports";
import type { HelperSession } from "@waypick/sync";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { ExportErrorBanner } from "../export/ExportErrorBanner";
import { useShareFile } from "../export/useShareFile";
import { useTextContext } from "../export/useTextContext";

export function SharePendingRunsButton({ session }: { session: HelperSession }): ReactElement {
  const { t } = useTranslation("join");
  const textContext = useTextContext();
  const { status, shareFile } = useShareFile();
  const sharePendingRuns = (): Promise<void> =>
    shareFile(() =>
      buildPendingRunsCsv(
        { ...session.store.getState(), runs: session.getPendingRuns() },
        textContext,
      ),
    );

  return (
    <>
      <ExportErrorBanner status={status} />
      <Button
        variant="secondary"
        icon={Share}
        label={t("share.action")}
        isBusy={status === "working"}
        onPress={sharePendingRuns}
      />
    </>
  );
}
