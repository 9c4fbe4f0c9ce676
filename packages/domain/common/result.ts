/** A command's outcome: its value, or a typed refusal that the UI translates. */
export type Result<TValue, TRefusal> =
  { isOk: true; value: TValue } | { isOk: false; refusal: TRefusal };

export function createSuccess<TValue>(value: TValue): Result<TValue, never> {
  return { isOk: true, value };
}

export function createRefusal<const TRefusal>(refusal: TRefusal): Result<never, TRefusal> {
  return { isOk: false, refusal };
}
