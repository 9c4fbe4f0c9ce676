import { type RunnerResult, sortByListOrder } from "@waypick/domain";

import { type DecimalSeparator, formatGrade } from "./numberText";

/** One line for each runner, in list order. An ungraded runner's is empty, so that no row shifts. */
export function buildGradeColumn(
  runnerResults: readonly RunnerResult[],
  separator: DecimalSeparator,
): string {
  return sortByListOrder(runnerResults)
    .map(({ grade }) => (grade === null ? "" : formatGrade(grade, separator)))
    .join("\n");
}
