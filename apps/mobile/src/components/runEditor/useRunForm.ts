import type { CorrectionRefusal } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import { useState } from "react";

import type { RunForm } from "./runForm";
import { type EditorCommand, useEditorCommand } from "./useEditorCommand";

export type RunFormState = {
  form: RunForm;
  initialForm: RunForm;
  hasChanges: boolean;
  /** A refusal that belongs beside the time field. */
  timeRefusal: CorrectionRefusal | null;
  formRefusal: CorrectionRefusal | null;
  updateForm(fields: Partial<RunForm>): void;
  executeCommand(command: EditorCommand): void;
};

export function useRunForm(
  hostEvent: HostEvent,
  createInitialForm: () => RunForm,
  onSaved: () => void,
): RunFormState {
  const [initialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  const { refusal, clearRefusal, executeCommand } = useEditorCommand(hostEvent, onSaved);
  const isTimeRefusal = refusal?.reason === "invalidRunSec" || refusal?.reason === "futureTime";

  return {
    form,
    initialForm,
    hasChanges: (["runnerId", "courseId", "outcome", "timeText"] as const).some(
      (key) => form[key] !== initialForm[key],
    ),
    timeRefusal: isTimeRefusal ? refusal : null,
    formRefusal: isTimeRefusal ? null : refusal,
    updateForm(fields) {
      setForm((previousForm) => ({ ...previousForm, ...fields }));
      clearRefusal();
    },
    executeCommand,
  };
}
