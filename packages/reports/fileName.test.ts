import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createFileName } from "./fileName";

describe("createFileName", () => {
  it.each([
    ["Riverside Park · lesson 3", "Riverside-Park-lesson-3_2027-01-12.pdf"],
    ["../6B/Forêt: <b>?", "6B-Forêt-b_2027-01-12.pdf"],
    ["森林 3", "森林-3_2027-01-12.pdf"],
    ["🌲 ***", "2027-01-12.pdf"],
  ])("turns the event name %s into %s", (eventName, expected) => {
    expect(createFileName([eventName, "2027-01-12"], "pdf")).toBe(expected);
  });

  it("stays within 255 bytes for two of the longest names", () => {
    const name = "森".repeat(60);

    expect(Buffer.byteLength(createFileName([name, "2027-01-12", name], "pdf"))).toBeLessThan(256);
  });

  it("never contains a reserved character or a lone surrogate", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", maxLength: 60, size: "max" }), (name) => {
        expect(createFileName([name, "2027-01-12"], "csv")).toMatch(
          /^[^\p{C}\s/\\:*?"<>|%#.]+\.csv$/u,
        );
      }),
    );
  });
});
