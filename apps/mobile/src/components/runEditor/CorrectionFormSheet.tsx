import type { Run, RunScope } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { FormSheet } from "../common/FormSheet";
import { HelpButton } from "../help/HelpButton";
import { ChoiceField } from "./ChoiceField";
import { CourseField, OutcomeField, TimeField } from "./RunFormFields";
import { RunnerField, RunnerPickerSheet } from "./RunnerField";
import { createCorrectionCommand, createRunForm, isResumed } from "./runForm";
import { useRunForm } from "./useRunForm";
import { useRunText } from "./useRunText";

type CorrectionFormSheetProps = {
  hostEvent: HostEvent;
  run: Run;
  scope: RunScope;
  scopeField: ReactNode;
  onClose: () => void;
};

export function CorrectionFormSheet({
  hostEvent,
  run,
  scope,
  scopeField,
  onClose,
}: CorrectionFormSheetProps): ReactElement {
  const { t } = useTranslation(["runEditor", "common"]);
  const data = useStore(hostEvent.store);
  const { getRunnerName, describeRun, describeRefusal } = useRunText(data);
  const state = useRunForm(hostEvent, () => createRunForm(run), onClose);
  const { form, initialForm, formRefusal, updateForm, executeCommand } = state;
  const [isPickingRunner, setIsPickingRunner] = useState(false);
  const canMoveEitherEndpoint =
    form.timeText !== initialForm.timeText && form.outcome !== "running";

  return (
    <>
      <FormSheet
        title={getRunnerName(run.runnerId)}
        subtitle={describeRun(run)}
        headerActions={<HelpButton help={t("help", { returnObjects: true })} />}
        submitLabel={t("common:actions.save")}
        hasChanges={state.hasChanges}
        errorMessage={formRefusal && describeRefusal(formRefusal)}
        onSubmit={() =>
          executeCommand(createCorrectionCommand(form, initialForm, { runId: run.id, scope }))
        }
        onClose={onClose}
      >
        {scopeField}
        {!isResumed(form, initialForm) && <TimeField data={data} state={state} />}
        {canMoveEitherEndpoint && (
          <ChoiceField
            label={t("form.endpoint.label")}
            options={[
              { value: "finish", label: t("form.endpoint.finish") },
              { value: "start", label: t("form.endpoint.start") },
            ]}
            value={form.movedEndpoint}
            onChange={(movedEndpoint) => updateForm({ movedEndpoint })}
          />
        )}
        <CourseField data={data} state={state} />
        <OutcomeField data={data} state={state} canVoid />
        <RunnerField name={getRunnerName(form.runnerId)} onPress={() => setIsPickingRunner(true)} />
      </FormSheet>
      {isPickingRunner && (
        <RunnerPickerSheet
          runners={data.runners}
          selectedRunnerId={form.runnerId}
          onSelect={(runnerId) => {
            updateForm({ runnerId });
            setIsPickingRunner(false);
          }}
          onClose={() => setIsPickingRunner(false)}
        />
      )}
    </>
  );
}
