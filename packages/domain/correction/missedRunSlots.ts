import { type EventData, getLimitAt } from "../event";
import { type Run, selectCountedRuns } from "../run";

/** A position for an added run, between the counted runs `previousRun` and `nextRun`. */
export type MissedRunSlot = { chosenAt: number; previousRun: Run | null; nextRun: Run | null };

/**
 * Returns the positions at which a run of `runSec` overlaps no counted run of the runner, latest
 * first. There is always at least one.
 *
 * After the last run, it ends at `now`, or at the limit or the close if earlier, so that it is not
 * late. Before another run it is centred in the gap, which leaves that run a decision time. When no
 * gap in the session is long enough, it ends where the session starts.
 */
export function listMissedRunSlots(
  { event, runs }: EventData,
  runnerId: string,
  runSec: number,
  now: number,
): [MissedRunSlot, ...MissedRunSlot[]] {
  const runMs = runSec * 1000;
  const countedRuns = selectCountedRuns(runs.filter((run) => run.runnerId === runnerId));
  const sessionStartAt = event.startedAt ?? now;
  const sessionEndAt = Math.min(now, event.closedAt ?? Infinity, getLimitAt(event) ?? Infinity);

  const slots: MissedRunSlot[] = [];
  for (let index = countedRuns.length; index >= 0; index -= 1) {
    const previousRun = countedRuns[index - 1] ?? null;
    const nextRun = countedRuns[index] ?? null;
    const gapStartAt = previousRun ? (previousRun.finishedAt ?? Infinity) : sessionStartAt;
    const gapEndAt = Math.min(nextRun?.chosenAt ?? Infinity, sessionEndAt);
    const spareMs = gapEndAt - gapStartAt - runMs;
    if (spareMs < 0) continue;
    const chosenAt = gapStartAt + (nextRun ? Math.floor(spareMs / 2) : spareMs);
    slots.push({ chosenAt, previousRun, nextRun });
  }

  const [latestSlot, ...earlierSlots] = slots;
  if (latestSlot) return [latestSlot, ...earlierSlots];
  const firstRun = countedRuns[0] ?? null;
  const endAt = Math.min(firstRun?.chosenAt ?? Infinity, sessionStartAt, now);
  return [{ chosenAt: endAt - runMs, previousRun: null, nextRun: firstRun }];
}
