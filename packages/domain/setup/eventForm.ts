import { createIntegerSchema, createSuccess } from "../common";
import { eventSchema } from "../event";
import {
  combineFields,
  type FieldResult,
  type FormResult,
  parseIntegerField,
  parseTextField,
} from "./formFields";
import type { EventDraft } from "./setupDraft";

export const MAX_SESSION_LIMIT_MIN = 1440;

/** An empty `sessionLimitMin` means no limit. */
export type EventForm = Pick<EventDraft, "name" | "date" | "activity"> & {
  gradeMax: string;
  sessionLimitMin: string;
};

const sessionLimitMinSchema = createIntegerSchema(1, MAX_SESSION_LIMIT_MIN);

export function createEventForm({ gradeMax, sessionLimitSec, ...event }: EventDraft): EventForm {
  return {
    ...event,
    gradeMax: String(gradeMax),
    sessionLimitMin: sessionLimitSec === null ? "" : String(Math.ceil(sessionLimitSec / 60)),
  };
}

function parseSessionLimit(text: string, initialEvent: EventDraft): FieldResult<number | null> {
  // An extended limit may be neither whole minutes nor within the form's range.
  if (text === createEventForm(initialEvent).sessionLimitMin) {
    return createSuccess(initialEvent.sessionLimitSec);
  }
  if (text.trim() === "") return createSuccess(null);
  const minutes = parseIntegerField(text, sessionLimitMinSchema);
  return minutes.isOk ? createSuccess(minutes.value * 60) : minutes;
}

export function parseEventForm(form: EventForm, initialEvent: EventDraft): FormResult<EventDraft> {
  return combineFields<EventDraft>({
    name: parseTextField(form.name, eventSchema.shape.name),
    date: createSuccess(form.date),
    activity: createSuccess(form.activity),
    gradeMax: parseIntegerField(form.gradeMax, eventSchema.shape.gradeMax),
    sessionLimitSec: parseSessionLimit(form.sessionLimitMin, initialEvent),
  });
}
