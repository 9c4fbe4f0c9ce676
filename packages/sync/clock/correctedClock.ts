import type { AppLifecycle, Clock } from "@waypick/platform";
import type { ValueRepository } from "@waypick/storage";

const MAX_DRIFT_MS = 250;

type CorrectedClock = {
  /** Integer epoch milliseconds: wall time, with every detected clock change cancelled. */
  getTimeMs: () => number;
};

type CorrectedClockOptions = {
  clock: Clock;
  lifecycle: AppLifecycle;
  correctionRepository: ValueRepository<number>;
};

/**
 * In the foreground, wall time and monotonic time advance together, so a jump between them is a
 * clock change. In the background it may be a sleep, which stops monotonic time and must count.
 */
export async function loadCorrectedClock({
  clock,
  lifecycle,
  correctionRepository,
}: CorrectedClockOptions): Promise<CorrectedClock> {
  let correctionMs = (await correctionRepository.load()) ?? 0;
  let isForeground = lifecycle.isForeground();
  /** Wall time minus monotonic time at the last reading, or null in the background. */
  let baselineMs: number | null = null;

  function getTimeMs(): number {
    const wallTimeMs = clock.getWallTimeMs();
    const differenceMs = wallTimeMs - clock.getMonotonicTimeMs();
    const jumpMs = differenceMs - (baselineMs ?? differenceMs);
    if (Math.abs(jumpMs) > MAX_DRIFT_MS) {
      correctionMs -= Math.round(jumpMs);
      void correctionRepository.save(correctionMs);
    }
    baselineMs = isForeground ? differenceMs : null;
    return Math.round(wallTimeMs + correctionMs);
  }

  getTimeMs();
  lifecycle.subscribe((isNowForeground) => {
    isForeground = isNowForeground;
    // Sets the baseline on entering the foreground. On leaving it, checks and discards it.
    getTimeMs();
  });

  return { getTimeMs };
}
