import { idSchema } from "@waypick/domain";
import type { RandomSource } from "@waypick/platform";

/** A token names its event, so that the host reads that event's tokens and no others. */
export function createSessionToken(eventId: string, random: RandomSource): string {
  return `${eventId}.${random.createUuid()}`;
}

export function getTokenEventId(sessionToken: string): string | null {
  return idSchema.safeParse(sessionToken.split(".")[0]).data ?? null;
}
