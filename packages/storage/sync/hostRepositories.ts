import { deviceIdSchema, idSchema, timestampSchema } from "@waypick/domain";
import * as z from "zod/mini";

import { createValueRepository, type StorageContext, type ValueRepository } from "../common";
import { getEventKeyPrefix } from "../events";

/** The last hosted event. It outlives `isHosting`, so that hosting it again keeps its code. */
const storedHostingSchema = z.object({
  eventId: idSchema,
  isHosting: z.boolean(),
  joinCode: z.string().check(z.regex(/^\d{4}$/)),
  /** Wrong codes from every address since `joinCode` was made. */
  failedJoinCount: z.int(),
});

const storedDeviceSchema = z.object({
  id: deviceIdSchema,
  name: z.string(),
  sessionToken: z.string(),
  lastSeenAt: timestampSchema,
  pendingCount: z.int(),
});

export type StoredHosting = z.infer<typeof storedHostingSchema>;
export type StoredDevice = z.infer<typeof storedDeviceSchema>;

export function createHostingRepository(context: StorageContext): ValueRepository<StoredHosting> {
  return createValueRepository(context, "hostSession", storedHostingSchema);
}

/** The key has the event's prefix, so deleting the event deletes its tokens. */
export function createDeviceRepository(
  context: StorageContext,
  eventId: string,
): ValueRepository<StoredDevice[]> {
  const key = `${getEventKeyPrefix(eventId)}devices`;
  return createValueRepository(context, key, z.array(storedDeviceSchema));
}
