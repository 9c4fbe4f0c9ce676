/** Truncates to whole seconds, so a time displayed as 5:00 is never over a 5:00 threshold. */
export function getElapsedSec(startAt: number, endAt: number): number {
  return Math.max(0, Math.floor((endAt - startAt) / 1000));
}

/** Formats as `m:ss`, or `h:mm:ss` from one hour. A fractional value is rounded. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor((totalSec % 3600) / 60);
  const seconds = String(totalSec % 60).padStart(2, "0");
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`;
}
