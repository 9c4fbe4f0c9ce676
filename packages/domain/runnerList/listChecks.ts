import type { ColumnMapping } from "./columns";
import { isHeaderRow, isNameHeader, matchHeader } from "./headerNames";
import { getCell, type Table } from "./readTable";

/** A likely misreading that the preview explains. The rows are returned regardless. */
export type ListWarning = "commaSeparated" | "severalTables" | "extraCells" | "partialNames";

const MIN_ROW_COUNT_FOR_DISTINCTNESS = 5;
/** `Ana,6B`, `Ana, Leo, Mia` or `"Silva","Ana"`, unlike `Silva, Ana`. */
const COMMA_SEPARATED = /,[^,]*[\d,]|","/;
const DATE_OR_EMAIL = /\d[./-]\d\d?[./-]\d|@/;

/** Whether the columns of a headerless table may be something other than name and group. */
export function areColumnsAmbiguous({ bodyRows }: Table): boolean {
  const groups = bodyRows.map((cells) => getCell(cells, 1)).filter((cell) => cell !== "");
  // A second column that is mostly distinct probably holds first names.
  const areGroupsDistinct =
    groups.length >= MIN_ROW_COUNT_FOR_DISTINCTNESS && new Set(groups).size * 2 > groups.length;
  return (
    areGroupsDistinct ||
    groups.some((group) => DATE_OR_EMAIL.test(group)) ||
    bodyRows.some((cells) => cells.length >= 3)
  );
}

/** Tables side by side repeat a name column. Below each other, their headers may differ. */
function hasSeveralTables({ bodyRows }: Table, header: string[], mapping: ColumnMapping): boolean {
  const nameHeaders = header.filter(isNameHeader);
  const nameIndex = mapping.name ?? mapping.lastName;
  const laterHeaders = bodyRows.filter(
    (cells) => matchHeader(getCell(cells, nameIndex)) && isHeaderRow(cells),
  );
  return (
    new Set(nameHeaders).size < nameHeaders.length ||
    laterHeaders.some((cells) => cells.join() !== header.join())
  );
}

/** One-word names beside a discarded column: its header may be an unrecognised "First name". */
function hasPartialNames({ bodyRows }: Table, header: string[], mapping: ColumnMapping): boolean {
  const mappedColumnCount = mapping.group === undefined ? 1 : 2;
  if (mapping.name === undefined || header.length <= mappedColumnCount) return false;
  const fullNameRows = bodyRows.filter((cells) => getCell(cells, mapping.name).includes(" "));
  return fullNameRows.length * 2 < bodyRows.length;
}

export function getListWarning(table: Table, mapping: ColumnMapping): ListWarning | null {
  const { header, bodyRows } = table;
  if (header === null) {
    return bodyRows.some(([name = ""]) => COMMA_SEPARATED.test(name)) ? "commaSeparated" : null;
  }
  if (hasSeveralTables(table, header, mapping)) return "severalTables";
  if (bodyRows.some((cells) => cells.slice(header.length).some(Boolean))) return "extraCells";
  return hasPartialNames(table, header, mapping) ? "partialNames" : null;
}
