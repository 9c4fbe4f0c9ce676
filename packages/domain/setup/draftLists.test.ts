import { describe, expect, it } from "vitest";

import { moveRecord, restoreRecord, sortRunnersByName, upsertRecord } from "./draftLists";

const records = [{ id: "a" }, { id: "b" }, { id: "c" }];

describe("moveRecord", () => {
  it.each([
    ["b", -1, "bac"],
    ["b", 1, "acb"],
    ["a", -1, "abc"],
    ["c", 1, "abc"],
  ])("moves %s by %d to give %s", (recordId, offset, expected) => {
    const ids = moveRecord(records, recordId, offset).map((record) => record.id);

    expect(ids.join("")).toBe(expected);
  });
});

describe("upsertRecord", () => {
  it("replaces a record at its index", () => {
    expect(upsertRecord(records, { id: "b", label: "B" })[1]).toEqual({ id: "b", label: "B" });
  });

  it("appends a record with a new id", () => {
    expect(upsertRecord(records, { id: "d" })).toEqual([...records, { id: "d" }]);
  });
});

describe("sortRunnersByName", () => {
  it("sorts accented letters with their base letter, and numbers by value", () => {
    const runners = ["Zoé", "Élise", "Bib 10", "Bib 2"].map((displayName) => ({ displayName }));

    expect(sortRunnersByName(runners, "fr").map((runner) => runner.displayName)).toEqual([
      "Bib 2",
      "Bib 10",
      "Élise",
      "Zoé",
    ]);
  });
});

describe("restoreRecord", () => {
  it("inserts the record at its initial index", () => {
    expect(restoreRecord([{ id: "a" }, { id: "c" }], records, "b")).toEqual(records);
  });
});
