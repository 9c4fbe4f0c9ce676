import { isHeaderRow, isNameHeader, matchHeader } from "./headerNames";
import { dropBareNumbers, dropMarkerColumn } from "./listMarkers";
import { splitRows, splitTable } from "./splitRows";
import { normalizeText } from "./text";

/** Cells are normalised, and empty rows and columns are gone. */
export type Table = {
  /** The rows above `bodyRows`: titles, then the header. */
  leadingRows: string[][];
  /** The header's cells, aligned with `bodyRows`, or null when no header names the columns. */
  header: string[] | null;
  bodyRows: string[][];
};

const HEADERLESS_SEPARATORS = "\t;";
const HEADER_DELIMITERS = ["\t", ";", ",", "|"];
const MAX_HEADER_ROW_INDEX = 50;
const MAX_HEADER_SEARCH_LENGTH = 8000;
export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;

type HeaderCandidate = { delimiter: string; rowIndex: number; cells: string[]; matchCount: number };

function hasText(cell: string): boolean {
  return cell !== "";
}

export function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? "" : (cells[index] ?? "");
}

function normalizeRows(rows: string[][]): string[][] {
  return rows.map((cells) => cells.map(normalizeText)).filter((cells) => cells.some(hasText));
}

/**
 * A row with one recognised cell may be a runner named "Schüler", or one with the role "Student".
 * It is then as wide as the row above, or has the same cell as the row below.
 */
function isHeaderAt(rows: string[][], rowIndex: number): boolean {
  const cells = rows[rowIndex] ?? [];
  const nameIndex = cells.findIndex(isNameHeader);
  if (nameIndex < 0) return false;
  const isLikeRowAbove =
    rows[rowIndex - 1]?.filter(hasText).length === cells.filter(hasText).length;
  const isRepeatedBelow = rows[rowIndex + 1]?.[nameIndex] === cells[nameIndex];
  return isHeaderRow(cells) || !(isLikeRowAbove || isRepeatedBelow);
}

function listHeaderCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const rows = normalizeRows(splitRows(text, delimiter).slice(0, MAX_HEADER_ROW_INDEX));
  return rows.flatMap((cells, rowIndex) =>
    isHeaderAt(rows, rowIndex)
      ? [{ delimiter, rowIndex, cells, matchCount: cells.filter(matchHeader).length }]
      : [],
  );
}

/** Prefers the row with the most recognised cells, so that a title such as "Students" loses. */
function findHeader(text: string): HeaderCandidate | undefined {
  const head = text.slice(0, MAX_HEADER_SEARCH_LENGTH);
  return HEADER_DELIMITERS.filter((delimiter) => head.includes(delimiter))
    .flatMap((delimiter) => listHeaderCandidates(head, delimiter))
    .filter(({ cells }) => cells.length > 1)
    .sort((a, b) => b.matchCount - a.matchCount)[0];
}

/** Returns a function that drops, from one row, the columns that are empty in all of `rows`. */
function createEmptyColumnFilter(rows: string[][]): (cells: string[]) => string[] {
  const filledIndexes = new Set<number>();
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      if (hasText(cell)) filledIndexes.add(index);
    });
  }
  return (cells) => cells.filter((_, index) => filledIndexes.has(index));
}

function dropEmptyColumns(rows: string[][]): string[][] {
  return rows.map(createEmptyColumnFilter(rows));
}

/** A lone "Name" above the list shows no delimiter, so it is skipped and maps no columns. */
function readHeaderlessTable(text: string): Table {
  const rows = normalizeRows(splitRows(text, HEADERLESS_SEPARATORS));
  const isNameCaption = (cells: string[]): boolean => {
    const [first = "", ...rest] = cells.filter(hasText);
    return rest.length === 0 && isNameHeader(first);
  };
  const bodyStartIndex = rows.slice(0, MAX_HEADER_ROW_INDEX).findIndex(isNameCaption) + 1;
  const bodyRows = dropMarkerColumn(dropEmptyColumns(rows.slice(bodyStartIndex)));
  return {
    leadingRows: rows.slice(0, bodyStartIndex),
    header: null,
    bodyRows: dropBareNumbers(dropEmptyColumns(bodyRows)),
  };
}

/** A row typed below a pasted table may use a tab where the table has a semicolon, or the reverse. */
function splitTypedRow(cells: string[], tableDelimiter: string): string[] {
  const [cell = ""] = cells;
  const separators = HEADERLESS_SEPARATORS.replace(tableDelimiter, "");
  const isTypedRow = cells.length === 1 && [...separators].some((s) => cell.includes(s));
  return isTypedRow ? splitRows(cell, separators).flat() : cells;
}

export function readTable(pastedText: string): Table {
  const text = pastedText.replace(/^\ufeff/, "").replace(LINE_BREAK, "\n");
  const header = findHeader(text);
  if (!header) return readHeaderlessTable(text);

  const { delimiter } = header;
  const rows = normalizeRows(
    splitTable(text, delimiter).map((row) => splitTypedRow(row, delimiter)),
  );
  const bodyRows = rows.slice(header.rowIndex + 1);
  const filterColumns = createEmptyColumnFilter(bodyRows);
  return {
    leadingRows: rows.slice(0, header.rowIndex + 1),
    header: filterColumns(header.cells),
    bodyRows: bodyRows.map(filterColumns),
  };
}
