import type { SharedEvent } from "./eventData";

/** The instant at which the session limit is reached, or null with no limit or before the start. */
export function getLimitAt(event: SharedEvent): number | null {
  if (event.startedAt === null || event.sessionLimitSec === null) return null;
  return event.startedAt + event.sessionLimitSec * 1000;
}

/** Whether `instant` is at or after the earlier of the session limit and `closedAt`. */
export function isPastCutoff(event: SharedEvent, instant: number): boolean {
  return instant >= Math.min(getLimitAt(event) ?? Infinity, event.closedAt ?? Infinity);
}

/** Whether the run was still active at the session limit. `endAt` is `finishedAt`, or now. */
export function isLate(event: SharedEvent, endAt: number): boolean {
  return endAt > (getLimitAt(event) ?? Infinity);
}
