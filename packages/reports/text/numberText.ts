import { formatDuration } from "@waypick/domain";
import type { DeviceLocale } from "@waypick/platform";

export type DecimalSeparator = DeviceLocale["decimalSeparator"];

/** Shown on screen and in PDFs for a null figure. CSVs and the clipboard leave it empty. */
export const MISSING_FIGURE = "–";

/** Makes an exact half round up: in floating point, 23 / 40 × 100 is just below 57.5. */
const ROUNDING_TOLERANCE = 1e-9;

export function formatGrade(grade: number | null, separator: DecimalSeparator): string {
  return grade === null ? MISSING_FIGURE : grade.toFixed(1).replace(".", separator);
}

export function formatIndex(strategicIndex: number, separator: DecimalSeparator): string {
  return strategicIndex.toFixed(2).replace(".", separator);
}

/** Formats a rate from 0 to 1. Locales with a decimal comma put a no-break space before "%". */
export function formatPercent(rate: number | null, separator: DecimalSeparator): string {
  if (rate === null) return MISSING_FIGURE;
  const percent = Math.round(rate * 100 + ROUNDING_TOLERANCE);
  return `${percent}${separator === "," ? "\u00a0" : ""}%`;
}

/** Formats a decision time: "16 s" under a minute, then "1:05". */
export function formatDecisionTime(decisionSec: number | null): string {
  if (decisionSec === null) return MISSING_FIGURE;
  const roundedSec = Math.round(decisionSec);
  return roundedSec < 60 ? `${roundedSec}\u00a0s` : formatDuration(roundedSec);
}
