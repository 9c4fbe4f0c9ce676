import { createIntegerSchema, createSuccess } from "../common";
import { runnerSchema } from "../runner";
import type { RunnerRow } from "../runnerList";
import { combineFields, type FormResult, parseIntegerField, parseTextField } from "./formFields";

type RunnerForm = Record<keyof RunnerRow, string>;

export function parseRunnerForm(form: RunnerForm): FormResult<RunnerRow> {
  const group = parseTextField(form.group, runnerSchema.shape.group);
  return combineFields<RunnerRow>({
    displayName: parseTextField(form.displayName, runnerSchema.shape.displayName),
    group: !group.isOk && group.refusal === "required" ? createSuccess(null) : group,
  });
}

/** Parses a 1-based position in a list of `runnerCount` runners. */
export function parsePositionForm(
  form: { position: string },
  runnerCount: number,
): FormResult<{ position: number }> {
  const position = parseIntegerField(form.position, createIntegerSchema(1, runnerCount));
  return combineFields<{ position: number }>({ position });
}
