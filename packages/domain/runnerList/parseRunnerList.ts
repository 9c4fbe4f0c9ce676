import type { Runner } from "../runner";
import { type ColumnMapping, HEADERLESS_MAPPING, mapColumns } from "./columns";
import { isNameHeader, matchHeader } from "./headerNames";
import { areColumnsAmbiguous, getListWarning, type ListWarning } from "./listChecks";
import { stripListMarker } from "./listMarkers";
import { getCell, LINE_BREAK, readTable, type Table } from "./readTable";

export type RunnerRow = Pick<Runner, "displayName" | "group">;
type SkipReason = "title" | "header" | "incompleteName" | "noName" | "total";
export type SkippedRow = { text: string; reason: SkipReason };
type ListColumn = { header: string | null; samples: string[] };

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
const MAX_LINE_COUNT = 5000;
const MAX_CELL_COUNT = 50_000;
const MAX_COLUMN_COUNT = 100;
const SAMPLE_COUNT = 3;
/** An empty cell, a ruled line or a Markdown fence. */
const PUNCTUATION_ONLY = /^(?:[\s.:?_=*•·–—-]*|```\w*)$/;
const TOTAL_LABEL =
  /^(?:totals?|totaux|(?:class )?average|points possible|effectif|moyenne|nombre d['’]élèves|summe|gesamt|anzahl)(?:$|[\d :])/i;

/** Parsing takes time for each line and cell, however short. A limited `split` stops early. */
function isOverSizeLimit(text: string): boolean {
  return (
    text.length > MAX_TEXT_BYTES ||
    text.split(LINE_BREAK, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT ||
    text.split(/[\t;,|]/, MAX_CELL_COUNT + 1).length > MAX_CELL_COUNT ||
    new TextEncoder().encode(text).length > MAX_TEXT_BYTES
  );
}

function getNameParts(cells: readonly string[], mapping: ColumnMapping): string[] {
  return [mapping.firstName, mapping.name, mapping.lastName]
    .map((index) => stripListMarker(getCell(cells, index)).replace(/ ?,$/, ""))
    .filter((part) => !PUNCTUATION_ONLY.test(part));
}

/** `hasHeader` is false for a plain list, where "Schüler;Max" is a runner. */
function getSkipReason(nameParts: readonly string[], hasHeader: boolean): SkipReason | null {
  if (nameParts.length === 0) return "noName";
  if (hasHeader && nameParts.every(matchHeader) && nameParts.some(isNameHeader)) return "header";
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
    const reason =
      getSkipReason(nameParts, table.leadingRows.length > 0) ??
      (index < firstRunnerIndex ? "incompleteName" : null);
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

/** Reads a pasted class list. `chosenMapping` replaces the detected columns. */
export function parseRunnerList(text: string, chosenMapping?: ColumnMapping): RunnerList {
  const isTextTooLarge = isOverSizeLimit(text);
  const table = readTable(isTextTooLarge ? "" : text);
  const mapping = chosenMapping ?? (table.header ? mapColumns(table.header) : HEADERLESS_MAPPING);
  return {
    ...readRows(table, mapping),
    columns: describeColumns(table),
    mapping,
    isMappingUncertain: !table.header && areColumnsAmbiguous(table),
    warning: getListWarning(table, mapping),
    isTextTooLarge,
  };
}
