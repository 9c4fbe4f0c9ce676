import { getCalendarDate } from "@waypick/domain";
import { createFakeClock, createFakeLifecycle, createMemoryStorage } from "@waypick/fakes";
import { createClockCorrectionRepository, createWriteQueue } from "@waypick/storage";
import { afterEach, expect, it, vi } from "vitest";

import { loadCorrectedClock } from "./correctedClock";

const MINUTE_MS = 60_000;

afterEach(() => void vi.unstubAllEnvs());

async function startClock(
  clock = createFakeClock(Date.UTC(2027, 0, 12, 10)),
  storage = createMemoryStorage(),
) {
  const lifecycle = createFakeLifecycle();
  const writeQueue = createWriteQueue();
  const correctionRepository = createClockCorrectionRepository({ storage, writeQueue });
  const { getTimeMs } = await loadCorrectedClock({ clock, lifecycle, correctionRepository });
  const startAt = getTimeMs();
  const getElapsedMs = () => getTimeMs() - startAt;
  return { clock, storage, lifecycle, writeQueue, getTimeMs, getElapsedMs };
}

it.each([60_000, -3_600_000, 251])("cancels a clock step of %i ms", async (stepMs) => {
  const { clock, getElapsedMs } = await startClock();

  clock.shiftWallTime(stepMs);
  clock.advance(5 * MINUTE_MS);

  expect(getElapsedMs()).toBe(5 * MINUTE_MS);
});

it("follows a drift of 250 ms, and writes nothing", async () => {
  const { clock, storage, writeQueue, getElapsedMs } = await startClock();

  clock.shiftWallTime(250);

  expect(getElapsedMs()).toBe(250);
  await writeQueue.waitForWrites();
  expect(storage.entries.size).toBe(0);
});

it("counts a 10-minute sleep", async () => {
  const { clock, lifecycle, getElapsedMs } = await startClock();

  lifecycle.setForeground(false);
  clock.shiftWallTime(10 * MINUTE_MS);
  lifecycle.setForeground(true);

  expect(getElapsedMs()).toBe(10 * MINUTE_MS);
});

it("counts a sleep between two readings in the background", async () => {
  const { clock, lifecycle, getTimeMs, getElapsedMs } = await startClock();
  lifecycle.setForeground(false);

  getTimeMs();
  clock.shiftWallTime(10 * MINUTE_MS);

  expect(getElapsedMs()).toBe(10 * MINUTE_MS);
});

it("cancels a step that no reading saw before a sleep", async () => {
  const { clock, lifecycle, getElapsedMs } = await startClock();

  clock.shiftWallTime(MINUTE_MS);
  lifecycle.setForeground(false);
  clock.shiftWallTime(10 * MINUTE_MS);
  lifecycle.setForeground(true);

  expect(getElapsedMs()).toBe(10 * MINUTE_MS);
});

it("keeps its correction after a restart", async () => {
  const { clock, storage, writeQueue, getTimeMs } = await startClock();
  clock.shiftWallTime(MINUTE_MS);
  const stoppedAt = getTimeMs();
  await writeQueue.waitForWrites();

  const restarted = await startClock(clock, storage);

  expect(restarted.getTimeMs()).toBe(stoppedAt);
});

it("returns an integer when the clock has fractional milliseconds", async () => {
  const { clock, getTimeMs } = await startClock();

  clock.advance(0.4);
  clock.shiftWallTime(1000.3);

  expect(Number.isInteger(getTimeMs())).toBe(true);
});

it.each([
  ["midnight", "2027-01-12T23:57:00+01:00"],
  ["the start of daylight saving time", "2027-03-28T01:57:00+01:00"],
  ["the end of daylight saving time", "2027-10-31T02:57:00+02:00"],
])("measures a run across %s", async (_, startText) => {
  vi.stubEnv("TZ", "Europe/Paris");
  const { clock, getElapsedMs } = await startClock(createFakeClock(Date.parse(startText)));

  clock.advance(7 * MINUTE_MS);

  expect(getElapsedMs()).toBe(7 * MINUTE_MS);
});

it("measures a run across a time zone change that moves the date", async () => {
  vi.stubEnv("TZ", "Pacific/Honolulu");
  const { clock, getTimeMs, getElapsedMs } = await startClock(
    createFakeClock(Date.UTC(2027, 0, 12, 20)),
  );
  expect(getCalendarDate(getTimeMs())).toBe("2027-01-12");

  vi.stubEnv("TZ", "Pacific/Tongatapu");
  clock.advance(7 * MINUTE_MS);

  expect(getCalendarDate(getTimeMs())).toBe("2027-01-13");
  expect(getElapsedMs()).toBe(7 * MINUTE_MS);
});
