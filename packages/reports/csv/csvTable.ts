import type { Results } from "@waypick/domain";
import Papa from "papaparse";

import type { DecimalSeparator, TextContext } from "../text";

/** A null cell is empty. */
type CsvCell = string | number | null;

/** The first row holds the headers. */
export type CsvTable = CsvCell[][];

export type CsvColumn<TRow> = { header: string; getCell(row: TRow): CsvCell };

const BYTE_ORDER_MARK = "\ufeff";
/** papaparse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** A column rather than a first line, so that the header stays on row 1 for imports. */
export function getProvisionalColumns(
  { activeRunCount }: Results,
  { t }: TextContext,
): CsvColumn<unknown>[] {
  if (activeRunCount === 0) return [];
  const notice = t("provisional", { runnerCount: activeRunCount });
  return [{ header: t("csv.note"), getCell: () => notice }];
}

export function buildTable<TRow>(
  columns: readonly CsvColumn<TRow>[],
  rows: readonly TRow[],
): CsvTable {
  return [
    columns.map((column) => column.header),
    ...rows.map((row) => columns.map((column) => column.getCell(row))),
  ];
}

export function formatCsv(table: CsvTable, decimalSeparator: DecimalSeparator): string {
  const delimiter = decimalSeparator === "," ? ";" : ",";
  const text = Papa.unparse(table, { delimiter, newline: "\r\n", escapeFormulae: FORMULA_PREFIX });
  return `${BYTE_ORDER_MARK}${text}`;
}
