import { type BoardData, getElapsedSec, indexById, type Run } from "@waypick/domain";
import type { TextFile } from "@waypick/platform";
import dayjs from "dayjs";

import { createFileName } from "../fileName";
import type { TextContext } from "../text";
import { buildTable, type CsvColumn, formatCsv } from "./csvTable";

function formatTimeOfDay(timestamp: number | null): string | null {
  return timestamp === null ? null : dayjs(timestamp).format("HH:mm:ss");
}

/** The runs that a helper could not send, for the teacher to enter by hand. It has no score. */
export function buildPendingRunsCsv(
  { event, runners, courses, runs }: BoardData,
  { i18n, decimalSeparator }: TextContext,
): TextFile {
  const t = i18n.getFixedT(null, "join", "share");
  const runnersById = indexById(runners);
  const coursesById = indexById(courses);
  const columns: CsvColumn<Run>[] = [
    {
      header: t("columns.runner"),
      getCell: (run) => runnersById.get(run.runnerId)?.displayName ?? null,
    },
    { header: t("columns.group"), getCell: (run) => runnersById.get(run.runnerId)?.group ?? null },
    { header: t("columns.course"), getCell: (run) => coursesById.get(run.courseId)?.label ?? null },
    { header: t("columns.start"), getCell: (run) => formatTimeOfDay(run.chosenAt) },
    { header: t("columns.finish"), getCell: (run) => formatTimeOfDay(run.finishedAt) },
    {
      header: t("columns.runSec"),
      getCell: (run) =>
        run.finishedAt === null ? null : getElapsedSec(run.chosenAt, run.finishedAt),
    },
    { header: t("columns.status"), getCell: (run) => t(`status.${run.status}`) },
  ];

  return {
    fileName: createFileName([event.name, event.date, t("fileSuffix")], "csv"),
    mimeType: "text/csv",
    text: formatCsv(buildTable(columns, runs), decimalSeparator),
  };
}
