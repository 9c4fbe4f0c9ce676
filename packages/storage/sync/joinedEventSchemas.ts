import { deviceIdSchema, idSchema, runSchema, sharedConfigSchema } from "@waypick/domain";
import * as z from "zod/mini";

import { runUpsertSchema } from "./runUpsertSchema";

/** Everything that a helper stores about a joined event, except its runs. */
export const joinedEventSchema = z.object({
  config: sharedConfigSchema,
  hostId: deviceIdSchema,
  hostAddress: z.object({ host: z.string(), port: z.int() }),
  sessionToken: z.string(),
  clockOffsetMs: z.int(),
  visibleRunnerIds: z.nullable(z.array(idSchema)),
  /** The joined event with the greatest value is the active one. */
  activationIndex: z.int(),
});

/** `sequence` orders the upserts of one event across its runs. */
const queuedUpsertSchema = z.object({ sequence: z.int(), upsert: runUpsertSchema });

/** A run on a helper's device, stored with its queued upserts so that one write covers both. */
export const helperRunRecordSchema = z.object({
  /** The host's version when `isOnHost`. Otherwise it only identifies the run and its team. */
  run: runSchema,
  isOnHost: z.boolean(),
  queuedUpserts: z.array(queuedUpsertSchema),
});

export type JoinedEvent = z.infer<typeof joinedEventSchema>;
export type QueuedUpsert = z.infer<typeof queuedUpsertSchema>;
export type HelperRunRecord = z.infer<typeof helperRunRecordSchema>;
