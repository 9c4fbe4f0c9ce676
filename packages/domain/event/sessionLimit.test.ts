import { buildEvent } from "@waypick/fakes";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getLimitAt, isLate, isPastCutoff } from "./sessionLimit";

describe("getLimitAt", () => {
  it("counts sessionLimitSec from startedAt", () => {
    expect(getLimitAt(buildEvent({ startedAt: 5000, sessionLimitSec: 60 }))).toBe(65_000);
  });

  it("returns null before the session starts", () => {
    expect(getLimitAt(buildEvent({ startedAt: null, sessionLimitSec: 60 }))).toBeNull();
  });

  it("returns null with no limit", () => {
    expect(getLimitAt(buildEvent({ startedAt: 5000, sessionLimitSec: null }))).toBeNull();
  });
});

describe("isPastCutoff", () => {
  it.each([
    [59_999, false],
    [60_000, true],
  ])("at %d ms with a 60 s limit is %s", (instant, expected) => {
    expect(isPastCutoff(buildEvent({ startedAt: 0, sessionLimitSec: 60 }), instant)).toBe(expected);
  });

  it("uses closedAt when it precedes the limit", () => {
    const event = buildEvent({ startedAt: 0, sessionLimitSec: 60, closedAt: 30_000 });

    expect(isPastCutoff(event, 30_000)).toBe(true);
  });

  it("is false for an open session with no limit", () => {
    expect(isPastCutoff(buildEvent({ sessionLimitSec: null, closedAt: null }), 1e12)).toBe(false);
  });
});

describe("isLate", () => {
  it.each([
    [60_000, false],
    [60_001, true],
  ])("for a run that ends at %d ms with a 60 s limit is %s", (endAt, expected) => {
    expect(isLate(buildEvent({ startedAt: 0, sessionLimitSec: 60 }), endAt)).toBe(expected);
  });

  it("ignores closedAt", () => {
    expect(isLate(buildEvent({ sessionLimitSec: null, closedAt: 1000 }), 2000)).toBe(false);
  });
});

describe("the session limit of any event", () => {
  const instantArbitrary = fc.nat(200_000);
  const eventArbitrary = fc
    .record({
      startedAt: fc.option(instantArbitrary),
      sessionLimitSec: fc.option(fc.integer({ min: 1, max: 100 })),
      closedAt: fc.option(instantArbitrary),
    })
    .map(buildEvent);

  it("stays past the cutoff at every later instant", () => {
    fc.assert(
      fc.property(eventArbitrary, instantArbitrary, fc.nat(), (event, instant, delayMs) => {
        fc.pre(isPastCutoff(event, instant));

        expect(isPastCutoff(event, instant + delayMs)).toBe(true);
      }),
    );
  });

  it("is past the cutoff whenever a run is late", () => {
    fc.assert(
      fc.property(eventArbitrary, instantArbitrary, (event, instant) => {
        fc.pre(isLate(event, instant));

        expect(isPastCutoff(event, instant)).toBe(true);
      }),
    );
  });
});
