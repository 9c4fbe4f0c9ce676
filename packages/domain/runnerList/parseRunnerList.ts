import type { Runner } from "../runner";
import { type ColumnMapping, HEADERLESS_MAPPING, mapColumns } from "./columns";
import { isNameHeader } from "./headerNames";
import { stripListMarker } from "./listMarkers";
import { readTable, type Table } from "./readTable";

export type RunnerRow = Pick<Runner, "displayName" | "group">;
type SkipReason = "title" | "header" | "incompleteName" | "noName" | "total";
export type SkippedRow = { text: string; reason: SkipReason };
type ListColumn = { header: string | null; samples: string[] };

/** A likely misreading that the preview explains. The rows are returned regardless. */
type ListWarning = "commaSeparated" | "extraCells";

export type RunnerList = {
  rows: RunnerRow[];
  skippedRows: SkippedRow[];
  columns: ListColumn[];
  mapping: ColumnMapping;
  /** With no header, the columns may not be name and group, so the teacher confirms them. */
  isMappingUncertain: boolean;
  warning: ListWarning | null;
  /** When true, the text was not read and everything else is empty. */
  isTextTooLarge: boolean;
};

const MAX_TEXT_BYTES = 1024 * 1024;
const MAX_COLUMN_COUNT = 100;
const SAMPLE_COUNT = 3;
const MIN_ROW_COUNT_FOR_DISTINCTNESS = 5;
/** An empty cell, a ruled line or a Markdown fence. */
const PUNCTUATION_ONLY = /^(?:[\s.:?_=*•·–—-]*|```\w*)$/;
const TOTAL_LABEL = /^(?:total|totals|totaux|effectif|moyenne|average|summe|gesamt)[\d :]*$/i;
/** "Ana,6B" or "Ana, Leo, Mia", unlike "Silva, Ana". */
const COMMA_SEPARATED = /,[^,]*[\d,]/;

function isOverSizeLimit(text: string): boolean {
  return text.length > MAX_TEXT_BYTES || new TextEncoder().encode(text).length > MAX_TEXT_BYTES;
}

function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? "" : (cells[index] ?? "");
}

function getNameParts(cells: readonly string[], mapping: ColumnMapping): string[] {
  return [mapping.firstName, mapping.name, mapping.lastName]
    .map((index) => stripListMarker(getCell(cells, index)))
    .filter((part) => !PUNCTUATION_ONLY.test(part));
}

function getSkipReason(nameParts: readonly string[]): SkipReason | null {
  if (nameParts.length === 0) return "noName";
  if (nameParts.every(isNameHeader)) return "header";
  return TOTAL_LABEL.test(nameParts.join(" ")) ? "total" : null;
}

function createSkippedRow(cells: readonly string[], reason: SkipReason): SkippedRow {
  return { text: cells.filter((cell) => cell !== "").join(" · "), reason };
}

function readRows(table: Table, mapping: ColumnMapping): Pick<RunnerList, "rows" | "skippedRows"> {
  const rows: RunnerRow[] = [];
  const skippedRows = table.leadingRows.map((cells, index) =>
    createSkippedRow(cells, index === table.leadingRows.length - 1 ? "header" : "title"),
  );
  // Gradebooks put rows such as "Date" and "Points" between a split header and the first runner.
  const isSplit = table.header !== null && mapping.name === undefined;
  const firstRunnerIndex = isSplit
    ? table.bodyRows.findIndex((cells) => getNameParts(cells, mapping).length > 1)
    : 0;

  table.bodyRows.forEach((cells, index) => {
    const nameParts = getNameParts(cells, mapping);
    const reason = getSkipReason(nameParts) ?? (index < firstRunnerIndex ? "incompleteName" : null);
    const group = getCell(cells, mapping.group) || null;
    if (reason) skippedRows.push(createSkippedRow(cells, reason));
    else rows.push({ displayName: nameParts.join(" "), group });
  });
  return { rows, skippedRows };
}

function describeColumns({ header, bodyRows }: Table): ListColumn[] {
  const columnCount = bodyRows.reduce((count, cells) => Math.max(count, cells.length), 0);
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const samples: string[] = [];
    for (const cells of bodyRows) {
      const cell = cells[index];
      if (cell && samples.push(cell) === SAMPLE_COUNT) break;
    }
    return { header: header?.[index] || null, samples };
  });
}

/** A second column that is mostly distinct probably holds first names, not groups. */
function isSecondColumnDistinct({ bodyRows }: Table): boolean {
  const values = bodyRows.map((cells) => getCell(cells, 1)).filter((cell) => cell !== "");
  return (
    values.length >= MIN_ROW_COUNT_FOR_DISTINCTNESS && new Set(values).size * 2 > values.length
  );
}

function getWarning({ header, bodyRows }: Table): ListWarning | null {
  if (header === null) {
    return bodyRows.some(([name = ""]) => COMMA_SEPARATED.test(name)) ? "commaSeparated" : null;
  }
  return bodyRows.some((cells) => cells.slice(header.length).some(Boolean)) ? "extraCells" : null;
}

/** Reads a pasted class list. `chosenMapping` replaces the detected columns. */
export function parseRunnerList(text: string, chosenMapping?: ColumnMapping): RunnerList {
  const isTextTooLarge = isOverSizeLimit(text);
  const table = readTable(isTextTooLarge ? "" : text);
  const mapping = chosenMapping ?? (table.header ? mapColumns(table.header) : HEADERLESS_MAPPING);
  const columns = describeColumns(table);
  return {
    ...readRows(table, mapping),
    columns,
    mapping,
    isMappingUncertain: !table.header && (columns.length >= 3 || isSecondColumnDistinct(table)),
    warning: getWarning(table),
    isTextTooLarge,
  };
}
