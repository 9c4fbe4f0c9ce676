import * as z from "zod/mini";

import { createTextSchema, idSchema, timestampSchema } from "../common";

export const MAX_RUNNER_COUNT = 200;
export const MAX_RUNNER_NAME_LENGTH = 60;
export const MAX_GROUP_LENGTH = 60;

/** A runner's state (ready, deciding, running, done) is derived from runs and never stored. */
export const runnerSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  displayName: createTextSchema(MAX_RUNNER_NAME_LENGTH),
  group: z.nullable(createTextSchema(MAX_GROUP_LENGTH)),
  order: z.int().check(z.nonnegative()),
  readySince: z.nullable(timestampSchema),
  attendance: z.enum(["present", "absent", "excused"]),
  deletedAt: z.nullable(timestampSchema),
});

export type Runner = z.infer<typeof runnerSchema>;
export type Attendance = Runner["attendance"];
