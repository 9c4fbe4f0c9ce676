import type { Runner } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import FileText from "lucide-react-native/icons/file-text";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../common/Button";
import { ButtonRow } from "../../common/ButtonRow";
import { ExportErrorBanner } from "../../export/ExportErrorBanner";
import { useShareRunnerReport } from "../../export/useShareRunnerReport";
import { RunEditorSheet, type RunEditorTarget } from "../../runEditor/RunEditorSheet";

type RunnerActionsProps = { hostEvent: HostEvent; runner: Runner };

export function RunnerActions({ hostEvent, runner }: RunnerActionsProps): ReactElement {
  const { t } = useTranslation("results");
  const [editorTarget, setEditorTarget] = useState<RunEditorTarget | null>(null);
  const { status, shareRunnerReport } = useShareRunnerReport(hostEvent);
  return (
    <>
      <ExportErrorBanner status={status} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Plus}
          label={t("detail.addRun")}
          isDisabled={runner.attendance === "absent"}
          onPress={() => setEditorTarget({ runnerId: runner.id })}
        />
        <Button
          variant="secondary"
          icon={FileText}
          label={t("detail.report")}
          isBusy={status === "working"}
          onPress={() => shareRunnerReport(runner.id)}
        />
      </ButtonRow>
      <RunEditorSheet
        hostEvent={hostEvent}
        target={editorTarget}
        onClose={() => setEditorTarget(null)}
      />
    </>
  );
}
