import { formatDuration } from "@waypick/domain";
import type { DeviceLocale } from "@waypick/platform";

export type DecimalSeparator = DeviceLocale["decimalSeparator"];

/** Shown on screen and in PDFs for a null figure. CSVs and the clipboard leave it empty. */
export const MISSING_FIGURE = "–";

function formatDecimal(
  value: number | null,
  fractionDigitCount: number,
  separator: DecimalSeparator,
): string {
  if (value === null) return MISSING_FIGURE;
  // toFixed alone rounds an exact half down when its binary value is smaller: 1.15 gives "1.1".
  const scale = 10 ** fractionDigitCount;
  return (Math.round(value * scale) / scale).toFixed(fractionDigitCount).replace(".", separator);
}

export function formatGrade(grade: number | null, separator: DecimalSeparator): string {
  return formatDecimal(grade, 1, separator);
}

export function formatIndex(strategicIndex: number, separator: DecimalSeparator): string {
  return formatDecimal(strategicIndex, 2, separator);
}

/** Formats a rate from 0 to 1. Locales with a decimal comma put a no-break space before "%". */
export function formatPercent(rate: number | null, separator: DecimalSeparator): string {
  if (rate === null) return MISSING_FIGURE;
  return `${Math.round(rate * 100)}${separator === "," ? "\u00a0" : ""}%`;
}

/** Formats a decision time: "16 s" under a minute, then "1:05". */
export function formatDecisionTime(decisionSec: number | null): string {
  if (decisionSec === null) return MISSING_FIGURE;
  const roundedSec = Math.round(decisionSec);
  return roundedSec < 60 ? `${roundedSec}\u00a0s` : formatDuration(roundedSec);
}
