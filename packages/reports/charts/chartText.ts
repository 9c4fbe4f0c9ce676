/** `y` is the baseline, so that a renderer needs no `dominant-baseline` support. */
export type ChartText = { text: string; x: number; y: number; anchor: "start" | "middle" | "end" };

export type ChartRect = { x: number; y: number; width: number; height: number };

/** Lengths are in the renderer's units. Every text of a chart is drawn at `fontSize`. */
export type ChartSize = { width: number; fontSize: number };

const AVERAGE_CHARACTER_WIDTH_EM = 0.6;
const CAP_HEIGHT_EM = 0.7;

export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].length * fontSize * AVERAGE_CHARACTER_WIDTH_EM;
}

export function truncateText(text: string, maxWidth: number, fontSize: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  const characterCount = Math.floor(maxWidth / (fontSize * AVERAGE_CHARACTER_WIDTH_EM));
  return `${[...text].slice(0, Math.max(1, characterCount - 1)).join("")}…`;
}

/** The baseline that centres a line of text vertically on `centerY`. */
export function getBaselineY(centerY: number, fontSize: number): number {
  return centerY + (fontSize * CAP_HEIGHT_EM) / 2;
}
