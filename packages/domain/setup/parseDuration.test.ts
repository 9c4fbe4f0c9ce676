import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatDuration } from "../common";
import { parseDuration } from "./parseDuration";

describe("parseDuration", () => {
  it.each(["5:30", " 05 : 30 ", "5.30", "5,30", "5 30", "5'30", "5’30”", "5m30", "5 MIN 30 s"])(
    "parses %j as 330 seconds",
    (text) => {
      expect(parseDuration(text)).toBe(330);
    },
  );

  it.each([
    ["5", 300],
    ["5 minutes", 300],
    ["300 s", 300],
    ["75:00", 4500],
    ["1:02:05", 3725],
    ["1h30", 5400],
    ["1 h 2 min 5 s", 3725],
  ])("parses %j as %d seconds", (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  it.each(["", " ", "5.5", "300", "5:3", "5:60", "5:300", "-5", "1e3", "five", "5:", "min"])(
    "returns null for %j",
    (text) => {
      expect(parseDuration(text)).toBeNull();
    },
  );

  it("inverts formatDuration", () => {
    fc.assert(
      fc.property(fc.nat(360_000), (durationSec) => {
        expect(parseDuration(formatDuration(durationSec))).toBe(durationSec);
      }),
    );
  });
});
