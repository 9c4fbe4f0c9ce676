import * as z from "zod/mini";

export const idSchema = z.uuid();

export const deviceIdSchema = z.string().check(z.minLength(1), z.maxLength(64));

/** Integer epoch milliseconds. */
export const timestampSchema = z.int().check(z.nonnegative());

export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.minLength(1), z.maxLength(maxLength));
}

export function createIntegerSchema(min: number, max: number): z.ZodMiniInt {
  return z.int().check(z.gte(min), z.lte(max));
}
