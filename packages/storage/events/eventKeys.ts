export const EVENTS_KEY_PREFIX = "event/";

/** Deleting an event removes every key with this prefix. */
export function getEventKeyPrefix(eventId: string): string {
  return `${EVENTS_KEY_PREFIX}${eventId}/`;
}

/** An event exists if and only if this key does. */
export function getConfigKey(eventId: string): string {
  return `${getEventKeyPrefix(eventId)}config`;
}

export function getRunPageKeyPrefix(eventId: string): string {
  return `${getEventKeyPrefix(eventId)}runs/`;
}

export function getEventIdFromKey(key: string): string {
  return key.slice(EVENTS_KEY_PREFIX.length, key.indexOf("/", EVENTS_KEY_PREFIX.length));
}
