import { type Run, type RunChange, type RunScope, setRunOutcome } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import History from "lucide-react-native/icons/history";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Sheet } from "../common/Sheet";
import { useTickValue } from "../common/useTickValue";
import { HelpButton } from "../help/HelpButton";
import { QuickActionGrid } from "./QuickActionGrid";
import { listQuickActions, type QuickAction } from "./quickActions";
import { useEditorCommand } from "./useEditorCommand";
import { useRunText } from "./useRunText";

type RunActionSheetProps = {
  hostEvent: HostEvent;
  run: Run;
  scope: RunScope;
  scopeField: ReactNode;
  onEndRun: ((changes: RunChange[]) => void) | undefined;
  onOpenForm: () => void;
  onClose: () => void;
};

/** The run editor's first view: the corrections that save in one tap. */
export function RunActionSheet({
  hostEvent,
  run,
  scope,
  scopeField,
  onEndRun,
  onOpenForm,
  onClose,
}: RunActionSheetProps): ReactElement {
  const { t } = useTranslation("runEditor");
  const data = useStore(hostEvent.store);
  const { getRunnerName, describeRun, describeRefusal } = useRunText(data);
  const { refusal, executeCommand } = useEditorCommand(hostEvent, onClose);
  const summary = useTickValue(() => describeRun(run, hostEvent.getTimeMs()));

  function describeOriginalRun(): string {
    const originalRun = data.recordsByRunId.get(run.id)?.originalRun;
    if (!originalRun) return t("original.added");
    const isReassigned = originalRun.runnerId !== run.runnerId;
    const runnerPrefix = isReassigned ? `${getRunnerName(originalRun.runnerId)} · ` : "";
    return t("original.values", { run: runnerPrefix + describeRun(originalRun) });
  }

  function handlePressAction({ outcome }: QuickAction): void {
    const commitChanges = run.status === "running" ? onEndRun : undefined;
    const request = { runId: run.id, outcome, scope };
    executeCommand((state, context) => setRunOutcome(state, request, context), commitChanges);
  }

  return (
    <Sheet
      title={getRunnerName(run.runnerId)}
      subtitle={summary}
      headerActions={<HelpButton help={t("help", { returnObjects: true })} />}
      onClose={onClose}
      footer={
        <>
          {refusal && <Banner tone="danger" message={describeRefusal(refusal)} />}
          <ButtonRow>
            <Button variant="secondary" label={t("dismiss")} onPress={onClose} />
            <Button icon={Pencil} label={t("openForm")} onPress={onOpenForm} />
          </ButtonRow>
        </>
      }
    >
      {run.correctedAt !== null && (
        <Banner
          tone="neutral"
          icon={History}
          title={t("original.title")}
          message={describeOriginalRun()}
        />
      )}
      {scopeField}
      <QuickActionGrid
        actions={listQuickActions(run, data.event.status === "running")}
        onPress={handlePressAction}
      />
    </Sheet>
  );
}
