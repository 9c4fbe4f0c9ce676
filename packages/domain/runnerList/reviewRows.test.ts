import { describe, expect, it } from "vitest";

import { parseRunnerList } from "./parseRunnerList";
import { reviewRows } from "./reviewRows";

function reviewText(text, listedText = "", edits = new Map()) {
  return reviewRows(parseRunnerList(text).rows, parseRunnerList(listedText).rows, edits);
}

function getFlags(review) {
  return review.rows.map((row) => row.flag);
}

describe("reviewRows", () => {
  it("flags a repeat within the paste, ignoring case and accents", () => {
    expect(getFlags(reviewText("Léo;6B\nLEO;6b"))).toEqual([null, "duplicate"]);
  });

  it("does not flag the same name in another group", () => {
    expect(getFlags(reviewText("Leo;6B\nLeo;6C"))).toEqual([null, null]);
  });

  it("matches each listed runner to one pasted row only", () => {
    expect(getFlags(reviewText("Leo\nLeo", "Leo"))).toEqual(["alreadyListed", "duplicate"]);
  });

  it("leaves only the new runners once alreadyListedKeys are removed", () => {
    const { alreadyListedKeys } = reviewText("Ana\nLeo\nMia", "Ana\nMia");
    const edits = new Map(alreadyListedKeys.map((key) => [key, null]));

    expect(reviewText("Ana\nLeo\nMia", "Ana\nMia", edits).rows).toMatchObject([
      { displayName: "Leo" },
    ]);
  });

  it("keeps a removal when another line is typed above it", () => {
    const edits = new Map([[reviewText("Ana").rows[0].key, null]]);

    expect(reviewText("Leo\nAna", "", edits).rows).toMatchObject([{ displayName: "Leo" }]);
  });

  it("flags a name or group over 60 characters", () => {
    const text = `${"x".repeat(60)}\n${"x".repeat(61)}\nAna;${"x".repeat(61)}`;

    expect(getFlags(reviewText(text))).toEqual([null, "nameTooLong", "groupTooLong"]);
  });

  it.each(["Ana Silva 6B", "28 élèves", "Girls:", "Ana <ana@example.org>"])(
    "flags %j as an unusual name",
    (text) => {
      expect(getFlags(reviewText(text))).toEqual(["unusualName"]);
    },
  );

  it("does not flag a bib number", () => {
    expect(getFlags(reviewText("101;6B"))).toEqual([null]);
  });

  it("clears the length flag of an edited row", () => {
    const text = "x".repeat(61);
    const edits = new Map([[reviewText(text).rows[0].key, { displayName: "Ana", group: null }]]);

    expect(reviewText(text, "", edits).tooLongRows).toEqual([]);
  });

  it("counts the runners over 200, listed ones included", () => {
    expect(reviewText("Ana\n".repeat(5), "Leo\n".repeat(198)).excessCount).toBe(3);
  });
});
