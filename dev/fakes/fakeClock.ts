import type { Clock } from "@waypick/platform";

export type FakeClock = Clock & {
  advance(durationMs: number): void;
  /** Moves wall time alone, as a clock change or a device sleep does. */
  shiftWallTime(offsetMs: number): void;
};

export function createFakeClock(initialWallTimeMs: number): FakeClock {
  let wallTimeMs = initialWallTimeMs;
  let monotonicTimeMs = 0;
  return {
    getWallTimeMs: () => wallTimeMs,
    getMonotonicTimeMs: () => monotonicTimeMs,
    advance(durationMs) {
      wallTimeMs += durationMs;
      monotonicTimeMs += durationMs;
    },
    shiftWallTime(offsetMs) {
      wallTimeMs += offsetMs;
    },
  };
}
