import { deviceIdSchema, idSchema, runSchema } from "@waypick/domain";
import * as z from "zod/mini";

const TIMESTAMP_FIELDS = ["decisionStartAt", "chosenAt", "finishedAt", "updatedAt"] as const;

/** The payload of `run:upsert`. A helper's queue stores it exactly as it is sent. */
export const runUpsertSchema = z.object({
  run: runSchema,
  lamport: z.int().check(z.positive()),
  deviceId: deviceIdSchema,
  upsertId: idSchema,
  /** The version that the action started from, or null for a start. */
  baseVersion: z.nullable(z.pick(runSchema, { lamport: true, deviceId: true })),
  /** The fields of `run` that are in the helper's own time. The others are in host time. */
  unadjustedTimestampFields: z
    .array(z.enum(TIMESTAMP_FIELDS))
    .check(z.maxLength(TIMESTAMP_FIELDS.length)),
  clockOffsetMs: z.int(),
});

export type RunUpsert = z.infer<typeof runUpsertSchema>;
