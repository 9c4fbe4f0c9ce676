import type { FormErrors, FormResult } from "@waypick/domain";
import { useState } from "react";
import { Keyboard } from "react-native";

type Form<TForm, TValues> = {
  form: TForm;
  /** Empty until the first submit, and live from then on. */
  errors: FormErrors<TValues>;
  hasChanges: boolean;
  updateForm(fields: Partial<TForm>): void;
  submitForm(): void;
};

export function useForm<TForm extends object, TValues>(
  initialForm: TForm,
  parseForm: (form: TForm) => FormResult<TValues>,
  onSubmit: (values: TValues) => void,
): Form<TForm, TValues> {
  const [form, setForm] = useState(initialForm);
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const result = parseForm(form);
  return {
    form,
    errors: hasAttemptedSubmit && !result.isOk ? result.refusal : {},
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    updateForm: (fields) => setForm((previousForm) => ({ ...previousForm, ...fields })),
    submitForm() {
      // The keyboard can hide the field that has the error.
      Keyboard.dismiss();
      if (result.isOk) onSubmit(result.value);
      else setHasAttemptedSubmit(true);
    },
  };
}
