import * as z from "zod/mini";

import { deviceIdSchema, idSchema, timestampSchema } from "../common";

/** Every timestamp is in host time. */
export const runSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  runnerId: idSchema,
  courseId: idSchema,
  /** Null when the run editor added or reassigned the run, so no decision was measured. */
  decisionStartAt: z.nullable(timestampSchema),
  chosenAt: timestampSchema,
  finishedAt: z.nullable(timestampSchema),
  status: z.enum(["running", "finished", "abandoned", "void"]),
  /** The device that wrote this version. */
  deviceId: deviceIdSchema,
  lamport: z.int().check(z.nonnegative()),
  updatedAt: timestampSchema,
  abandonReason: z.nullable(z.enum(["retired", "mispunch"])),
  teamId: z.nullable(idSchema),
  correctedAt: z.nullable(timestampSchema),
  isAfterCutoff: z.boolean(),
});

export type Run = z.infer<typeof runSchema>;
export type AbandonReason = NonNullable<Run["abandonReason"]>;
