import { buildEventData, buildRun, buildRunner, createTestId } from "@waypick/fakes";
import { describe, expect, it, vi } from "vitest";

import { createEventSnapshot } from "../events";
import { createHostRunRecord } from "../hostRunRecord";
import { createPickedFile } from "../testing/repositories";
import { createBackupText, readBackup } from "./backupFile";

const snapshot = createEventSnapshot(buildEventData({ runs: [buildRun()] }));
const header = { format: "waypick-backup", formatVersion: 1, createdAt: 0 };
const backupText = JSON.stringify({ ...header, events: [snapshot] });

function createTextWith(data: Parameters<typeof buildEventData>[0]): string {
  return JSON.stringify({ ...header, events: [createEventSnapshot(buildEventData(data))] });
}

function buildLongRunners(count: number) {
  const text = "走".repeat(60);
  return Array.from({ length: count }, (_, order) =>
    buildRunner({ id: createTestId(20_000 + order), order, displayName: text, group: text }),
  );
}

describe("readBackup", () => {
  it("accepts a file that a text editor indented and gave a byte order mark", async () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2)}\r\n`;

    expect((await readBackup(createPickedFile(text))).isOk).toBe(true);
  });

  it.each([
    ["an empty file", "", "truncated"],
    ["half a backup", backupText.slice(0, 300), "truncated"],
    ["a CSV file", "Ana;6B\nLeo;6B", "foreign"],
    ["another app's JSON", '{"format":"other","formatVersion":1}', "foreign"],
    ["JSON null", "null", "foreign"],
    ["a newer format", '{"format":"waypick-backup","formatVersion":2}', "newerVersion"],
    ["a field out of range", backupText.replace('"points":100', '"points":-1'), "invalid"],
    ["a repeated event", JSON.stringify({ ...header, events: [snapshot, snapshot] }), "invalid"],
    ["a repeated run", createTextWith({ runs: [buildRun(), buildRun()] }), "invalid"],
    ["a run without its runner", createTextWith({ runners: [], runs: [buildRun()] }), "invalid"],
    ["a config over 1 MB", createTextWith({ runners: buildLongRunners(2000) }), "invalid"],
  ])("refuses %s", async (_, text, refusal) => {
    expect(await readBackup(createPickedFile(text))).toEqual({ isOk: false, refusal });
  });

  it("refuses a file over 50 MB without reading it", async () => {
    const readText = vi.fn();

    const result = await readBackup({ fileName: "film.mp4", byteCount: 50_000_001, readText });

    expect(result).toEqual({ isOk: false, refusal: "tooLarge" });
    expect(readText).not.toHaveBeenCalled();
  });
});

describe("createBackupText", () => {
  it("omits the sync bookkeeping", () => {
    const record = { ...createHostRunRecord(buildRun()), processedUpsertIds: [createTestId(555)] };

    const result = createBackupText([{ ...snapshot, records: [record] }], 0);

    expect(result).toEqual({ isOk: true, value: expect.not.stringContaining(createTestId(555)) });
  });

  it("refuses an event that readBackup would refuse", () => {
    const invalidSnapshot = createEventSnapshot(
      buildEventData({ runners: [], runs: [buildRun()] }),
    );

    expect(createBackupText([invalidSnapshot], 0)).toEqual({
      isOk: false,
      refusal: { reason: "invalidEvent", eventName: "Riverside Park" },
    });
  });

  it("counts the 50 MB limit in bytes, not characters", () => {
    const largeSnapshot = createEventSnapshot(buildEventData({ runners: buildLongRunners(1600) }));

    expect(createBackupText(Array(60).fill(largeSnapshot), 0)).toEqual({
      isOk: false,
      refusal: { reason: "tooLarge" },
    });
  });
});
