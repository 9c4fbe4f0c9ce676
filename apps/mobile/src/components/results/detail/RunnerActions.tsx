import type { Runner } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../common/Button";
import { ButtonRow } from "../../common/ButtonRow";
import { ExportErrorBanner } from "../../export/ExportErrorBanner";
import { useShareRunnerReport } from "../../export/useShareRunnerReport";
import type { OpenRunEditor } from "./runnerCardProps";

type RunnerActionsProps = { hostEvent: HostEvent; runner: Runner; onEdit: OpenRunEditor };

export function RunnerActions({ hostEvent, runner, onEdit }: RunnerActionsProps): ReactElement {
  const { t } = useTranslation("results");
  const { status, shareRunnerReport } = useShareRunnerReport(hostEvent);
  return (
    <>
      <ExportErrorBanner status={status} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Plus}
          label={t("detail.addRun")}
          onPress={() => onEdit({ runnerId: runner.id })}
        />
        <Button
          variant="secondary"
          icon={FileText}
          label={t("detail.report")}
          isBusy={status === "working"}
          onPress={() => shareRunnerReport(runner.id)}
        />
      </ButtonRow>
    </>
  );
}
