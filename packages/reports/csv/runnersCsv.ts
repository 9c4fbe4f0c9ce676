import type { Results, RunnerResult } from "@waypick/domain";
import type { TextFile } from "@waypick/platform";

import { createFileName } from "../fileName";
import type { ReportInput } from "../reportInput";
import { formatGrade, formatIndex, type TextContext } from "../text";
import {
  buildTable,
  type CsvColumn,
  type CsvTable,
  formatCsv,
  getProvisionalColumns,
} from "./csvTable";

/** One row for each runner, in ranking order. */
export function buildRunnersTable(results: Results, context: TextContext): CsvTable {
  const { t, decimalSeparator } = context;
  const attendanceLabels = context.i18n.t("attendance", { returnObjects: true });

  const columns: CsvColumn<RunnerResult>[] = [
    { header: t("csv.rank"), getCell: ({ rank }) => rank },
    { header: t("csv.runner"), getCell: ({ runner }) => runner.displayName },
    { header: t("csv.group"), getCell: ({ runner }) => runner.group },
    { header: t("csv.status"), getCell: ({ runner }) => attendanceLabels[runner.attendance] },
    {
      header: t("csv.grade", { gradeMax: results.gradeMax }),
      getCell: ({ grade }) => (grade === null ? null : formatGrade(grade, decimalSeparator)),
    },
    { header: t("csv.totalPoints"), getCell: ({ totalPoints }) => totalPoints },
    { header: t("csv.totalRunSec"), getCell: ({ totalRunSec }) => totalRunSec },
    {
      header: t("csv.strategicIndex"),
      getCell: ({ strategicIndex }) => formatIndex(strategicIndex, decimalSeparator),
    },
    {
      header: t("csv.avgDecisionSec"),
      getCell: ({ avgDecisionSec }) =>
        avgDecisionSec === null ? null : Math.round(avgDecisionSec),
    },
    { header: t("csv.runCount"), getCell: ({ scoredRuns }) => scoredRuns.length },
    { header: t("csv.successCount"), getCell: ({ successCount }) => successCount },
    ...results.courses.map(({ label }, index) => ({
      header: t("csv.coursePoints", { label }),
      getCell: ({ pointsByCourse }: RunnerResult) => pointsByCourse[index]?.points ?? null,
    })),
    ...getProvisionalColumns(results, context),
  ];

  return buildTable(columns, results.runnerResults);
}

export function buildRunnersCsv({ event, results }: ReportInput, context: TextContext): TextFile {
  return {
    fileName: createFileName([event.name, event.date, context.t("fileName.runnersCsv")], "csv"),
    mimeType: "text/csv",
    text: formatCsv(buildRunnersTable(results, context), context.decimalSeparator),
  };
}
