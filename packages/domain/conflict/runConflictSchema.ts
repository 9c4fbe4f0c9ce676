import * as z from "zod/mini";

import { deviceIdSchema, timestampSchema } from "../common";

/** What the host stores with a run when an upsert leaves a question that the runs cannot show. */
export const runConflictSchema = z.discriminatedUnion("kind", [
  /** The outcome that a device wrote concurrently with the stored version. */
  z.object({
    kind: z.literal("supersededVersion"),
    deviceId: deviceIdSchema,
    status: z.enum(["running", "finished", "void"]),
    finishedAt: z.nullable(timestampSchema),
  }),
  /** The device's clock offset moved by `shiftMs` between the tap and its arrival. */
  z.object({
    kind: z.literal("clockChange"),
    deviceId: deviceIdSchema,
    field: z.enum(["chosenAt", "finishedAt"]),
    /** The value of `field` that is in doubt. The conflict lapses once `field` changes. */
    timestamp: timestampSchema,
    shiftMs: z.int(),
  }),
  /** The run arrived overlapping one that the teacher had voided. */
  z.object({ kind: z.literal("voidRunOverlap"), deviceId: deviceIdSchema }),
]);

export type RunConflict = z.infer<typeof runConflictSchema>;
export type VersionConflict = Extract<RunConflict, { kind: "supersededVersion" }>;
