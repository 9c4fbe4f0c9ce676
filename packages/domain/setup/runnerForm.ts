import { createSuccess } from "../common";
import { runnerSchema } from "../runner";
import type { RunnerRow } from "../runnerList";
import { combineFields, type FormResult, parseTextField } from "./formFields";

export type RunnerForm = Record<keyof RunnerRow, string>;

export function parseRunnerForm(form: RunnerForm): FormResult<RunnerRow> {
  const group = parseTextField(form.group, runnerSchema.shape.group);
  return combineFields<RunnerRow>({
    displayName: parseTextField(form.displayName, runnerSchema.shape.displayName),
    group: !group.isOk && group.refusal === "required" ? createSuccess(null) : group,
  });
}
