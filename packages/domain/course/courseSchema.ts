import * as z from "zod/mini";

import { createIntegerSchema, createTextSchema, idSchema, timestampSchema } from "../common";

export const MAX_COURSE_COUNT = 12;
export const MAX_COURSE_LABEL_LENGTH = 20;
export const MAX_COURSE_POINTS = 1000;
export const PENALTY_MODES = ["none", "perMinute", "zeroOver"] as const;

export const courseSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  label: createTextSchema(MAX_COURSE_LABEL_LENGTH),
  points: createIntegerSchema(0, MAX_COURSE_POINTS),
  thresholdSec: z.int().check(z.positive()),
  penaltyMode: z.enum(PENALTY_MODES),
  penaltyPerMin: z.int().check(z.nonnegative()),
  order: z.int().check(z.nonnegative()),
  deletedAt: z.nullable(timestampSchema),
});

export type Course = z.infer<typeof courseSchema>;
export type PenaltyMode = Course["penaltyMode"];
