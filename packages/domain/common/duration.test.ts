import { describe, expect, it } from "vitest";

import { formatDuration, getElapsedSec } from "./duration";

describe("getElapsedSec", () => {
  it("truncates to whole seconds", () => {
    expect(getElapsedSec(1000, 301_999)).toBe(300);
  });

  it("returns 0 when endAt precedes startAt", () => {
    expect(getElapsedSec(5000, 1000)).toBe(0);
  });
});

describe("formatDuration", () => {
  it.each([
    [0, "0:00"],
    [425, "7:05"],
    [3599.6, "1:00:00"],
    [3725, "1:02:05"],
  ])("formats %d seconds as %s", (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });
});
