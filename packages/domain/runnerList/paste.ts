import type { ColumnMapping } from "./columns";
import { parseRunnerList, type RunnerList, type RunnerRow } from "./parseRunnerList";
import { type RowEdits, type RowReview, reviewRows } from "./reviewRows";

/** The paste box's text and what the teacher has decided about it, until its rows are added. */
export type Paste = {
  text: string;
  list: RunnerList;
  chosenMapping: ColumnMapping | null;
  edits: RowEdits;
};

type PasteBlocker = "noRows" | "unconfirmedColumns" | "tooManyRows" | "tooLongRows";

/** `blocker` is why the rows cannot be added yet, or null when they can. */
export type PasteReview = RowReview & { blocker: PasteBlocker | null };

export function createPaste(text: string): Paste {
  return { text, list: parseRunnerList(text), chosenMapping: null, edits: new Map() };
}

export function hasPastedText(paste: Paste): boolean {
  return /\S/.test(paste.text);
}

function hasSameColumns(a: RunnerList, b: RunnerList): boolean {
  return (
    a.columns.length === b.columns.length &&
    a.columns.every((column, index) => column.header === b.columns[index]?.header)
  );
}

export function choosePasteColumns(paste: Paste, chosenMapping: ColumnMapping): Paste {
  return { ...paste, chosenMapping, list: parseRunnerList(paste.text, chosenMapping) };
}

/** Keeps the row edits, and the chosen columns while the text still has the same columns. */
export function changePasteText(paste: Paste, text: string): Paste {
  const newPaste = createPaste(text);
  if (!hasPastedText(newPaste)) return newPaste;
  const editedPaste = { ...newPaste, edits: paste.edits };
  return paste.chosenMapping && hasSameColumns(paste.list, newPaste.list)
    ? choosePasteColumns(editedPaste, paste.chosenMapping)
    : editedPaste;
}

/** Replaces the rows `keys` with `row`, or removes them when `row` is null. */
export function editPasteRows(paste: Paste, keys: readonly string[], row: RunnerRow | null): Paste {
  return { ...paste, edits: new Map([...paste.edits, ...keys.map((key) => [key, row] as const)]) };
}

function getBlocker(paste: Paste, review: RowReview): PasteBlocker | null {
  if (paste.list.isMappingUncertain && !paste.chosenMapping) return "unconfirmedColumns";
  if (review.rows.length === 0) return "noRows";
  if (review.excessCount > 0) return "tooManyRows";
  return review.tooLongRows.length > 0 ? "tooLongRows" : null;
}

export function reviewPaste(paste: Paste, listedRunners: readonly RunnerRow[]): PasteReview {
  const review = reviewRows(paste.list.rows, listedRunners, paste.edits);
  return { ...review, blocker: getBlocker(paste, review) };
}
