import { type RunnerResult, sortByListOrder } from "@waypick/domain";

import { type DecimalSeparator, formatGrade } from "./numberText";

/**
 * One line for each runner, in list order, empty when `grade` is null so that no row shifts.
 * Every line is terminated: a spreadsheet reads no row after the final line break.
 */
export function buildGradeColumn(
  runnerResults: readonly RunnerResult[],
  separator: DecimalSeparator,
): string {
  return sortByListOrder(runnerResults)
    .map(({ grade }) => (grade === null ? "\n" : `${formatGrade(grade, separator)}\n`))
    .join("");
}
