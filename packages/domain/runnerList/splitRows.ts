import Papa from "papaparse";

/**
 * Splits `text` at line feeds and at any character of `separators`. A cell is quoted only if its
 * closing quote ends the cell; any other quote is literal and never joins lines.
 */
export function splitRows(text: string, separators: string): string[][] {
  const quotedCell = ' *"([^"]*(?:""[^"]*)*)" *';
  const cellPattern = new RegExp(
    `(?:${quotedCell}|([^${separators}\n]*))([${separators}\n])`,
    "gy",
  );
  const rows: string[][] = [];
  let cells: string[] = [];
  for (const [, quoted, unquoted = "", terminator] of `${text}\n`.matchAll(cellPattern)) {
    cells.push(quoted?.replaceAll('""', '"') ?? unquoted);
    if (terminator === "\n") {
      rows.push(cells);
      cells = [];
    }
  }
  return rows;
}

/** Splits a table with one known `delimiter`. */
export function splitTable(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  // papaparse joins lines after a stray quote, and ignores an opening quote after a space.
  const isStrictCsv = errors.length === 0 && !text.includes(' "');
  return isStrictCsv ? data : splitRows(text, delimiter);
}
