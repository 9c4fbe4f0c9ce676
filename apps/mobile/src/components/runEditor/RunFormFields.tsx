import {
  type EditorOutcome,
  type EventData,
  formatDuration,
  parseDuration,
  selectListed,
} from "@waypick/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "../common/TextField";
import { ChoiceField } from "./ChoiceField";
import type { RunFormState } from "./useRunForm";
import { useRunText } from "./useRunText";

type FieldProps = { data: EventData; state: RunFormState };

export function CourseField({ data, state }: FieldProps): ReactElement {
  const { t } = useTranslation("runEditor");
  return (
    <ChoiceField
      label={t("form.course")}
      options={selectListed(data.courses).map(({ id, label }) => ({ value: id, label }))}
      value={state.form.courseId}
      onChange={(courseId) => state.updateForm({ courseId })}
    />
  );
}

export function OutcomeField({
  data,
  state,
  canVoid,
}: FieldProps & { canVoid: boolean }): ReactElement {
  const { t } = useTranslation("runEditor");
  const outcomes: EditorOutcome[] = ["finished", "mispunch", "retired"];
  if (data.event.status === "running" || state.initialForm.outcome === "running") {
    outcomes.push("running");
  }
  if (canVoid) outcomes.push("void");
  return (
    <ChoiceField
      label={t("form.outcome")}
      options={outcomes.map((value) => ({ value, label: t(`outcome.${value}`) }))}
      value={state.form.outcome}
      onChange={(outcome) => state.updateForm({ outcome })}
    />
  );
}

export function TimeField({ data, state }: FieldProps): ReactElement {
  const { t } = useTranslation("runEditor");
  const { describeRefusal } = useRunText(data);
  const { form, initialForm, timeRefusal } = state;
  const isActive = form.outcome === "running";

  function getHint(): string {
    if (initialForm.outcome === "running" && form.timeText === "") {
      return t(isActive ? "form.timeHint.keepClock" : "form.timeHint.stopNow");
    }
    const runSec = parseDuration(form.timeText);
    if (runSec === null || formatDuration(runSec) === form.timeText) {
      return t("form.timeHint.format");
    }
    return t("form.timeHint.parsed", { duration: formatDuration(runSec) });
  }

  return (
    <TextField
      label={t(isActive ? "form.elapsedTime" : "form.time")}
      value={form.timeText}
      onChangeText={(timeText) => state.updateForm({ timeText })}
      hint={getHint()}
      error={timeRefusal && describeRefusal(timeRefusal)}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
