import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildFrame, splitBytes } from "../testing/clientBytes";
import { createFrameParser } from "./frameParser";

const MAX_MESSAGE_BYTES = 65_536;

function parseChunks(chunks) {
  const parser = createFrameParser(MAX_MESSAGE_BYTES);
  return chunks.flatMap((chunk) => parser.parseChunk(chunk));
}

describe("valid frames", () => {
  it.each([0, 125, 126, 65_535, 65_536])("reads a text message of %i bytes", (byteCount) => {
    const text = "x".repeat(byteCount);

    expect(parseChunks([buildFrame(text)])).toEqual([{ type: "text", text }]);
  });

  it("joins fragments that split a character", () => {
    const frames = [buildFrame([0xc3], { fin: false }), buildFrame([0xa9], { opcode: 0 })];

    expect(parseChunks(frames)).toEqual([{ type: "text", text: "é" }]);
  });

  it("delivers a ping between fragments", () => {
    const frames = [
      buildFrame("a", { fin: false }),
      buildFrame([7], { opcode: 9 }),
      buildFrame("b", { opcode: 0 }),
    ];

    expect(parseChunks(frames)).toEqual([
      { type: "ping", payload: Uint8Array.of(7) },
      { type: "text", text: "ab" },
    ]);
  });

  it("reads nothing after a close frame", () => {
    const frames = [buildFrame([], { opcode: 8 }), buildFrame("late")];

    expect(parseChunks(frames)).toEqual([{ type: "close", closeCode: 1000 }]);
  });
});

describe("violations", () => {
  it.each([
    ["an unmasked frame", [buildFrame("a", { mask: false })], 1002],
    ["a reserved bit", [buildFrame("a", { rsv1: true })], 1002],
    ["an unknown opcode", [buildFrame("a", { opcode: 3 })], 1002],
    ["a continuation of nothing", [buildFrame("a", { opcode: 0 })], 1002],
    ["a text frame inside a message", [buildFrame("a", { fin: false }), buildFrame("b")], 1002],
    ["a fragmented ping", [buildFrame("a", { opcode: 9, fin: false })], 1002],
    ["a ping of 126 bytes", [buildFrame("x".repeat(126), { opcode: 9 })], 1002],
    ["a binary message", [buildFrame("a", { opcode: 2 })], 1003],
    ["invalid UTF-8", [buildFrame([0xff])], 1007],
    ["the header of an oversized frame", [buildFrame("x".repeat(65_537)).subarray(0, 10)], 1009],
    ["the largest 64-bit length", [Uint8Array.of(0x81, ...Array(9).fill(0xff))], 1009],
    [
      "fragments over the limit in total",
      [buildFrame("x".repeat(65_536), { fin: false }), buildFrame("x", { opcode: 0 })],
      1009,
    ],
  ])("closes on %s", (_description, frames, closeCode) => {
    expect(parseChunks(frames)).toEqual([{ type: "close", closeCode }]);
  });
});

describe("chunking", () => {
  const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

  function buildFragmentedMessage(text, fragmentSizes) {
    const fragments = splitBytes(Buffer.from(text), fragmentSizes);
    return fragments.map((fragment, index) =>
      buildFrame(fragment, { opcode: index === 0 ? 1 : 0, fin: index === fragments.length - 1 }),
    );
  }

  it("recovers every message however it is fragmented and chunked", () => {
    const textArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 200, size: "max" });

    fc.assert(
      fc.property(
        fc.array(textArbitrary),
        chunkSizesArbitrary,
        chunkSizesArbitrary,
        (texts, fragmentSizes, chunkSizes) => {
          const frames = texts.flatMap((text) => buildFragmentedMessage(text, fragmentSizes));

          expect(parseChunks(splitBytes(Buffer.concat(frames), chunkSizes))).toEqual(
            texts.map((text) => ({ type: "text", text })),
          );
        },
      ),
    );
  });

  it("reads invalid input in the same way however it is chunked", () => {
    const frameArbitrary = fc
      .tuple(fc.string(), fc.constantFrom(0, 1, 1, 1, 2, 8, 9, 10), fc.boolean())
      .map(([text, opcode, fin]) => buildFrame(text, { opcode, fin }));

    fc.assert(
      fc.property(
        fc.array(fc.oneof({ arbitrary: frameArbitrary, weight: 5 }, fc.uint8Array())),
        chunkSizesArbitrary,
        (parts, chunkSizes) => {
          const bytes = Buffer.concat(parts);

          expect(parseChunks(splitBytes(bytes, chunkSizes))).toEqual(parseChunks([bytes]));
        },
      ),
      { numRuns: 500 },
    );
  });
});
