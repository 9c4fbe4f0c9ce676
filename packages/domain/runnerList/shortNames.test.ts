import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getShortNames } from "./shortNames";

function listShortNames(displayNames, groups = []) {
  const runners = displayNames.map((displayName, index) => ({
    id: String(index),
    displayName,
    group: groups[index] ?? null,
  }));
  const shortNames = getShortNames(runners);
  return runners.map((runner) => shortNames.get(runner.id));
}

describe("getShortNames", () => {
  it.each([
    ["Ana Silva", "Ana"],
    ["Silva, Ana", "Ana"],
    ["DE LA FORÊT--BALISE Zoé", "Zoé"],
    ["Zoé de la FORÊT", "Zoé"],
    ["McDONALD Jean Paul", "Jean Paul"],
    ["BALISE ZOÉ", "BALISE"],
    ["مريم حداد", "مريم"],
    ["李明", "李明"],
  ])("shortens %s to %s", (displayName, expected) => {
    expect(listShortNames([displayName])).toEqual([expected]);
  });

  it("adds the shortest distinct prefix of the surname to a shared given name", () => {
    expect(listShortNames(["Leo Martin", "Leo Moreau", "DUBOIS Léo"])).toEqual([
      "Leo Ma.",
      "Leo Mo.",
      "Léo D.",
    ]);
  });

  it("keeps a whole surname that is a prefix of another", () => {
    expect(listShortNames(["Leo Martin", "Leo Martinez"])).toEqual(["Leo Martin", "Leo Martinez"]);
  });

  it("adds the group to identical names in different groups", () => {
    expect(listShortNames(["Leo Martin", "Leo Martin"], ["6B", "6C"])).toEqual([
      "Leo 6B",
      "Leo 6C",
    ]);
  });

  it("numbers identical names in one group", () => {
    expect(listShortNames(["Leo Martin", "Leo Martin"])).toEqual(["Leo", "Leo 2"]);
  });

  it("returns distinct, non-empty labels for any names", () => {
    const word = fc.constantFrom("Leo", "LEO", "Léo", "M.", "Martin", "Martin,", "2", "6B", "😀");
    const displayName = fc.array(word, { minLength: 1, maxLength: 3 }).map((w) => w.join(" "));
    const groups = fc.array(fc.constantFrom("6B", "2", null));

    fc.assert(
      fc.property(fc.array(displayName, { maxLength: 30 }), groups, (names, groupNames) => {
        expect(new Set(listShortNames(names, groupNames).filter(Boolean)).size).toBe(names.length);
      }),
    );
  });
});
