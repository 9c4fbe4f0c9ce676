/** `y` is the baseline, so that a renderer needs no `dominant-baseline` support. */
export type ChartText = { text: string; x: number; y: number; anchor: "start" | "middle" | "end" };

export type ChartRect = { x: number; y: number; width: number; height: number };

/** Lengths are in the renderer's units. Every text of a chart is drawn at `fontSize`. */
export type ChartSize = { width: number; fontSize: number };

const CAP_HEIGHT_EM = 0.7;
const FIRST_FULL_WIDTH_CHARACTER = "\u2e80";

/** Capitals, as in a register's surnames, and CJK characters or emoji are wider than the average. */
function estimateCharacterWidthEm(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1;
  return character === character.toLowerCase() ? 0.55 : 0.7;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidthEm(character) * fontSize;
  return width;
}

export function truncateText(text: string, maxWidth: number, fontSize: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;

  let prefix = "";
  let width = estimateTextWidth("…", fontSize);
  for (const character of text) {
    width += estimateCharacterWidthEm(character) * fontSize;
    if (width > maxWidth) break;
    prefix += character;
  }
  return `${prefix.trimEnd()}…`;
}

/** The baseline that centres a line of text vertically on `centerY`. */
export function getBaselineY(centerY: number, fontSize: number): number {
  return centerY + (fontSize * CAP_HEIGHT_EM) / 2;
}
