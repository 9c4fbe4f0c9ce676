import type * as z from "zod/mini";

import { createRefusal, createSuccess, type Result } from "../common";
import { normalizeText } from "../runnerList/text";

type FieldError = "required" | "tooLong" | "invalid" | "duplicate";
export type FormErrors<TValues> = Partial<Record<keyof TValues, FieldError>>;
export type FormResult<TValues> = Result<TValues, FormErrors<TValues>>;
export type FieldResult<TValue> = Result<TValue, FieldError>;

/** `schema` is the stored record's own schema for the field, so each limit is declared once. */
export function parseTextField(text: string, schema: z.ZodMiniType): FieldResult<string> {
  const value = normalizeText(text);
  if (value === "") return createRefusal("required");
  return schema.safeParse(value).success ? createSuccess(value) : createRefusal("tooLong");
}

export function parseIntegerField(text: string, schema: z.ZodMiniType): FieldResult<number> {
  const digits = text.replace(/\s/g, "");
  const isValid = /^\d+$/.test(digits) && schema.safeParse(Number(digits)).success;
  return isValid ? createSuccess(Number(digits)) : createRefusal("invalid");
}

/** Returns every field's value, or the error of each field that has one. */
export function combineFields<TValues extends object>(
  fields: { [TKey in keyof TValues]: FieldResult<TValues[TKey]> },
): FormResult<TValues> {
  const values: Partial<TValues> = {};
  const errors: FormErrors<TValues> = {};
  for (const key of Object.keys(fields) as (keyof TValues)[]) {
    const field = fields[key];
    if (field.isOk) values[key] = field.value;
    else errors[key] = field.refusal;
  }
  return Object.keys(errors).length > 0 ? createRefusal(errors) : createSuccess(values as TValues);
}
