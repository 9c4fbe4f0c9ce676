import {
  createIntegerSchema,
  createTextSchema,
  deviceIdSchema,
  idSchema,
  runSchema,
  sharedConfigSchema,
  timestampSchema,
} from "@waypick/domain";
import { runUpsertSchema } from "@waypick/storage";
import * as z from "zod/mini";

const MAX_DEVICE_NAME_LENGTH = 100;

const sessionTokenSchema = createTextSchema(128);

export const helperMessageSchemas = {
  "time:request": z.object({ sentAt: z.number() }),
  join: z.object({
    code: z.nullable(z.string().check(z.maxLength(16))),
    deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH),
    clockOffsetMs: z.int(),
    deviceId: deviceIdSchema,
    sessionToken: z.nullable(sessionTokenSchema),
  }),
  "run:upsert": runUpsertSchema,
  heartbeat: z.object({ pendingCount: z.int().check(z.nonnegative()) }),
  leave: z.object({}),
};

export const hostMessageSchemas = {
  "time:response": z.object({
    sentAt: z.number(),
    hostSentAt: timestampSchema,
    hostId: deviceIdSchema,
  }),
  joined: z.object({
    config: sharedConfigSchema,
    runs: z.array(runSchema),
    sessionToken: sessionTokenSchema,
  }),
  refused: z.object({
    reason: z.enum(["invalidCode", "invalidToken", "attemptLimitExceeded", "invalidMessage"]),
  }),
  blocked: z.object({ retryInSec: createIntegerSchema(1, 3600) }),
  "run:ack": z.object({
    upsertId: idSchema,
    run: z.nullable(runSchema),
    rejectionReason: z.nullable(
      z.enum([
        "identityMismatch",
        "forbiddenAction",
        "unknownReference",
        "invalidTimestamp",
        "lamportTooHigh",
        "staleVersion",
      ]),
    ),
  }),
  "run:state": z.object({ run: runSchema }),
  "config:update": z.object({ config: sharedConfigSchema }),
};

type Payloads<TSchemas> = { [TName in keyof TSchemas]: z.infer<TSchemas[TName]> };

export type HelperMessages = Payloads<typeof helperMessageSchemas>;
export type HostMessages = Payloads<typeof hostMessageSchemas>;
export type RejectionReason = NonNullable<HostMessages["run:ack"]["rejectionReason"]>;
