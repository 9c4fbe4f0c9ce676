import { type Results, type Runner, type ScoredRun, sortByListOrder } from "@waypick/domain";
import type { TextFile } from "@waypick/platform";

import { createFileName } from "../fileName";
import type { ReportInput } from "../reportInput";
import { getOutcomeKey, getOutcomeLabels, type TextContext } from "../text";
import {
  buildTable,
  type CsvColumn,
  type CsvTable,
  formatCsv,
  getProvisionalColumns,
} from "./csvTable";

type RunRow = { runner: Runner; runNumber: number; scoredRun: ScoredRun };

/** One row for each scored run: by runner in list order, then in order of start. */
export function buildRunsTable(results: Results, context: TextContext): CsvTable {
  const { t } = context;
  const attendanceLabels = context.i18n.t("attendance", { returnObjects: true });
  const outcomeLabels = getOutcomeLabels(context);
  const yes = t("csv.yes");
  const no = t("csv.no");

  const columns: CsvColumn<RunRow>[] = [
    { header: t("csv.runner"), getCell: ({ runner }) => runner.displayName },
    { header: t("csv.group"), getCell: ({ runner }) => runner.group },
    { header: t("csv.status"), getCell: ({ runner }) => attendanceLabels[runner.attendance] },
    { header: t("csv.runNumber"), getCell: ({ runNumber }) => runNumber },
    { header: t("csv.course"), getCell: ({ scoredRun }) => scoredRun.course.label },
    { header: t("csv.courseValue"), getCell: ({ scoredRun }) => scoredRun.course.points },
    { header: t("csv.thresholdSec"), getCell: ({ scoredRun }) => scoredRun.course.thresholdSec },
    { header: t("csv.decisionSec"), getCell: ({ scoredRun }) => scoredRun.decisionSec },
    { header: t("csv.totalRunSec"), getCell: ({ scoredRun }) => scoredRun.runSec },
    {
      header: t("csv.outcome"),
      getCell: ({ scoredRun }) => outcomeLabels[getOutcomeKey(scoredRun)],
    },
    { header: t("csv.penalty"), getCell: ({ scoredRun }) => scoredRun.penalty },
    { header: t("csv.totalPoints"), getCell: ({ scoredRun }) => scoredRun.points },
    { header: t("csv.late"), getCell: ({ scoredRun }) => (scoredRun.isLate ? yes : no) },
    {
      header: t("csv.corrected"),
      getCell: ({ scoredRun }) => (scoredRun.run.correctedAt === null ? no : yes),
    },
    {
      header: t("csv.partners"),
      getCell: ({ scoredRun }) =>
        scoredRun.partners.map((runner) => runner.displayName).join(" / "),
    },
    ...getProvisionalColumns(results, context),
  ];
  const rows = sortByListOrder(results.runnerResults).flatMap(({ runner, scoredRuns }) =>
    scoredRuns.map((scoredRun, index) => ({ runner, runNumber: index + 1, scoredRun })),
  );

  return buildTable(columns, rows);
}

export function buildRunsCsv({ event, results }: ReportInput, context: TextContext): TextFile {
  return {
    fileName: createFileName([event.name, event.date, context.t("fileName.runsCsv")], "csv"),
    mimeType: "text/csv",
    text: formatCsv(buildRunsTable(results, context), context.decimalSeparator),
  };
}
