import {
  type EventDraft,
  type EventForm,
  MAX_EVENT_NAME_LENGTH,
  MAX_GRADE_SCALE,
  MAX_SESSION_LIMIT_MIN,
  parseEventForm,
} from "@waypick/domain";
import { useTranslation } from "react-i18next";

import { useSetupState } from "./setupStore";

type EventFormState = {
  form: EventForm;
  errorMessages: Partial<Record<keyof EventDraft, string | null>>;
  updateForm(fields: Partial<EventForm>): void;
};

/** Errors show while typing, except that an empty field waits for the first Save. */
export function useEventForm(): EventFormState {
  const { t } = useTranslation("setup");
  const form = useSetupState((state) => state.eventForm);
  const initialEvent = useSetupState((state) => state.initialDraft.event);
  const hasAttemptedSave = useSetupState((state) => state.hasAttemptedSave);
  const updateForm = useSetupState((state) => state.updateEventForm);

  const result = parseEventForm(form, initialEvent);
  const errors = result.isOk ? {} : result.refusal;
  const errorMessages: EventFormState["errorMessages"] = {};
  if (errors.name === "tooLong") errorMessages.name = t("tooLong", { max: MAX_EVENT_NAME_LENGTH });
  if (errors.name === "required" && hasAttemptedSave)
    errorMessages.name = t("details.nameRequired");
  if (errors.gradeMax && (form.gradeMax !== "" || hasAttemptedSave)) {
    errorMessages.gradeMax = t("wholeNumber", { min: 1, max: MAX_GRADE_SCALE });
  }
  if (errors.sessionLimitSec) {
    errorMessages.sessionLimitSec = t("wholeNumber", { min: 1, max: MAX_SESSION_LIMIT_MIN });
  }
  return { form, errorMessages, updateForm };
}
