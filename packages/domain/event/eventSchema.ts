import * as z from "zod/mini";

import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from "../common";

export const MAX_EVENT_NAME_LENGTH = 60;
export const MAX_GRADE_SCALE = 1000;
export const DEFAULT_GRADE_MAX = 20;
export const ACTIVITIES = ["orienteering", "running", "mountainBike", "other"] as const;

export const eventSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_EVENT_NAME_LENGTH),
  /** A calendar date, `YYYY-MM-DD`. It never passes through UTC. */
  date: z.iso.date(),
  activity: z.enum(ACTIVITIES),
  status: z.enum(["draft", "ready", "running", "closed"]),
  sessionLimitSec: z.nullable(z.int().check(z.positive())),
  gradeMax: createIntegerSchema(1, MAX_GRADE_SCALE),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  sourceEventId: z.nullable(idSchema),
  startedAt: z.nullable(timestampSchema),
  closedAt: z.nullable(timestampSchema),
});

export type Event = z.infer<typeof eventSchema>;
export type Activity = Event["activity"];
export type EventStatus = Event["status"];
