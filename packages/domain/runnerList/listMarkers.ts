const BULLET = "[•·▪◦‣●○■□☐☑✓✔✅➢*–—-]";
const PUNCTUATED_NUMBER = String.raw`\(?\d{1,3} ?[.)°:/–-]`;

const MARKER_CELL = new RegExp(String.raw`^(?:${BULLET}|${PUNCTUATED_NUMBER}|\d+)$`);
const MARKER_PREFIX = new RegExp(String.raw`^(?:${BULLET}|${PUNCTUATED_NUMBER}) ?(?=[^\d *-])`);
const BARE_NUMBER_PREFIX = /^\d{1,3} (?=\p{L})/u;
const LETTER = /\p{L}/u;
const GROUP_CODE = /^(?=.*\d).{1,5}$/;

/** Removes a leading bullet or list number, as in "• Ana" or "1. Ana". */
export function stripListMarker(name: string): string {
  return name.replace(MARKER_PREFIX, "");
}

function isMarkerBeforeName([first = "", second = ""]: readonly string[]): boolean {
  return MARKER_CELL.test(first) && LETTER.test(second) && !GROUP_CODE.test(second);
}

/** Drops a leading column of row numbers or bullets. In "101;6B", the number is the name. */
export function dropMarkerColumn(rows: string[][]): string[][] {
  if (!rows.some(isMarkerBeforeName)) return rows;
  return rows.map((cells) => {
    const [first = "", ...rest] = cells;
    return rest.length > 0 && (first === "" || MARKER_CELL.test(first)) ? rest : cells;
  });
}

/** Drops the numbers of "1 Ana", "2 Leo". One such row alone may be a name, and is kept. */
export function dropBareNumbers(rows: string[][]): string[][] {
  const numberedRows = rows.filter(([first = ""]) => BARE_NUMBER_PREFIX.test(first));
  if (numberedRows.length < 2) return rows;
  return rows.map(([first = "", ...rest]) => [first.replace(BARE_NUMBER_PREFIX, ""), ...rest]);
}
