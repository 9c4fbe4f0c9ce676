import * as z from "zod/mini";

const STORAGE_FORMAT_VERSION = 1;

export const MAX_VALUE_BYTES = 1_000_000;

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  data: z.unknown(),
});

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, data });
}

/** Returns undefined when `text` is null, malformed, of another format or fails `schema`. */
export function decodeValue<TData>(
  text: string | null,
  schema: z.ZodMiniType<TData>,
): TData | undefined {
  if (text === null) return undefined;
  const envelope = envelopeSchema.safeParse(parseJson(text));
  return envelope.success ? schema.safeParse(envelope.data.data).data : undefined;
}

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}
