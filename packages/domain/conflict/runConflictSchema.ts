import * as z from "zod/mini";

import { deviceIdSchema, timestampSchema } from "../common";

/** The fields of a run that a helper can change after the start, and the device that wrote them. */
const outcomeShape = {
  deviceId: deviceIdSchema,
  status: z.enum(["running", "finished", "void"]),
  finishedAt: z.nullable(timestampSchema),
};

/** What the host stores with a run when an upsert leaves a question that the runs cannot show. */
export const runConflictSchema = z.discriminatedUnion("kind", [
  /** A concurrent version that is not the stored one. */
  z.object({ kind: z.literal("supersededVersion"), ...outcomeShape }),
  /** A superseded finish close to the stored one. It matters only if the stored one is undone. */
  z.object({ kind: z.literal("duplicateFinish"), ...outcomeShape }),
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
export type VersionConflict = Extract<RunConflict, { status: string }>;
