import * as z from "zod/mini";

import { courseSchema } from "../course/courseSchema";
import type { Run } from "../run/runSchema";
import { runnerSchema } from "../runner/runnerSchema";
import { eventSchema } from "./eventSchema";

/** `runners` and `courses` include soft-deleted records; see `selectListed`. */
export const eventConfigSchema = z.object({
  event: eventSchema,
  runners: z.array(runnerSchema),
  courses: z.array(courseSchema),
});

/** The allowlist of what a helper receives: no grade scale and no penalty rule. */
export const sharedConfigSchema = z.object({
  event: z.pick(eventSchema, {
    id: true,
    name: true,
    date: true,
    activity: true,
    status: true,
    sessionLimitSec: true,
    startedAt: true,
    closedAt: true,
  }),
  runners: z.array(runnerSchema),
  courses: z.array(
    z.pick(courseSchema, {
      id: true,
      eventId: true,
      label: true,
      points: true,
      thresholdSec: true,
      order: true,
      deletedAt: true,
    }),
  ),
});

export type EventConfig = z.infer<typeof eventConfigSchema>;
export type SharedConfig = z.infer<typeof sharedConfigSchema>;
export type SharedEvent = SharedConfig["event"];
export type SharedCourse = SharedConfig["courses"][number];

/** Everything about one event, as the teacher's device holds it. */
export type EventData = EventConfig & { runs: readonly Run[] };

/** What a timing board needs. `EventData` is assignable to it. */
export type BoardData = SharedConfig & { runs: readonly Run[] };
