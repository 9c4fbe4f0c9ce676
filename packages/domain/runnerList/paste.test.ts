import { describe, expect, it } from "vitest";

import {
  changePasteText,
  choosePasteColumns,
  createPaste,
  editPasteRows,
  reviewPaste,
} from "./paste";

const splitPaste = choosePasteColumns(createPaste("Silva;Ana;6B"), { lastName: 0, firstName: 1 });

describe("reviewPaste", () => {
  it.each([
    ["noRows", "Name;Class"],
    ["unconfirmedColumns", "Silva;Ana;6B"],
    ["tooManyRows", "Ana\n".repeat(201)],
    ["tooLongRows", "x".repeat(61)],
    [null, "Ana\nAna"],
  ])("returns the blocker %s", (expected, text) => {
    expect(reviewPaste(createPaste(text), []).blocker).toBe(expected);
  });

  it("is unblocked once the columns are chosen", () => {
    expect(reviewPaste(splitPaste, []).blocker).toBeNull();
  });
});

describe("changePasteText", () => {
  it("keeps the chosen columns when a row is added", () => {
    const { list } = changePasteText(splitPaste, "Silva;Ana;6B\nMartin;Leo;6B");

    expect(list.rows.map((row) => row.displayName)).toEqual(["Ana Silva", "Leo Martin"]);
  });

  it("drops the chosen columns for text with other columns", () => {
    expect(changePasteText(splitPaste, "Ana;6B").chosenMapping).toBeNull();
  });

  it("drops the row edits when the text is cleared", () => {
    const paste = createPaste("Ana");
    const editedPaste = editPasteRows(paste, [reviewPaste(paste, []).rows[0].key], null);

    const repeatedPaste = changePasteText(changePasteText(editedPaste, ""), "Ana");

    expect(reviewPaste(repeatedPaste, []).rows).toHaveLength(1);
  });
});
