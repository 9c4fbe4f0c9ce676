import { formatDuration, hasTotals, type RunnerResult } from "@waypick/domain";

import { estimateTextWidth } from "../charts/chartText";
import { formatDecisionTime, formatGrade, formatIndex, MISSING_FIGURE } from "../text";
import { renderTable, type TableColumn } from "./html";
import type { PdfContext } from "./pdfContext";
import { renderNameAndGroup, renderRank } from "./runnerParts";

/** Lengths in px, for WebKit's printable area; see STYLES. */
const FIRST_PAGE_ROWS_HEIGHT = 680;
const PAGE_ROWS_HEIGHT = 880;
const NAME_COLUMN_WIDTH = 290;
const FONT_SIZE = 11;
const LINE_HEIGHT = 14;
const ROW_PADDING = 7;

function estimateRowHeight({ runner }: RunnerResult): number {
  const textWidth = estimateTextWidth(`${runner.displayName} ${runner.group ?? ""}`, FONT_SIZE);
  return Math.ceil(textWidth / NAME_COLUMN_WIDTH) * LINE_HEIGHT + ROW_PADDING;
}

/** WebKit neither repeats a table's header nor keeps a row whole, so each page gets its own table. */
function paginateRows(runnerResults: readonly RunnerResult[]): RunnerResult[][] {
  let page: RunnerResult[] = [];
  const pages = [page];
  let remainingHeight = FIRST_PAGE_ROWS_HEIGHT;
  for (const result of runnerResults) {
    const rowHeight = estimateRowHeight(result);
    if (rowHeight > remainingHeight) {
      page = [];
      pages.push(page);
      remainingHeight = PAGE_ROWS_HEIGHT;
    }
    page.push(result);
    remainingHeight -= rowHeight;
  }
  return pages;
}

function renderTotal(result: RunnerResult, text: string): string {
  return hasTotals(result) ? text : MISSING_FIGURE;
}

function getColumns(context: PdfContext): TableColumn<RunnerResult>[] {
  const { labels, attendanceLabels, decimalSeparator, results } = context;
  return [
    { header: labels.rank, widthPercent: 6, className: "center", renderCell: renderRank },
    { header: labels.runner, renderCell: ({ runner }) => renderNameAndGroup(runner) },
    {
      header: labels.points,
      widthPercent: 9,
      className: "number",
      renderCell: (result) => renderTotal(result, String(result.totalPoints)),
    },
    {
      header: labels.time,
      widthPercent: 10,
      className: "number",
      renderCell: (result) => renderTotal(result, formatDuration(result.totalRunSec)),
    },
    {
      header: labels.index,
      widthPercent: 9,
      className: "number",
      renderCell: (result) =>
        renderTotal(result, formatIndex(result.strategicIndex, decimalSeparator)),
    },
    {
      header: labels.avgDecision,
      widthPercent: 12,
      className: "number",
      renderCell: ({ avgDecisionSec }) => formatDecisionTime(avgDecisionSec),
    },
    {
      header: `${labels.grade} / ${results.gradeMax}`,
      widthPercent: 12,
      className: "number strong",
      renderCell: ({ runner, grade }) =>
        grade === null
          ? `<span class="muted">${attendanceLabels[runner.attendance]}</span>`
          : formatGrade(grade, decimalSeparator),
    },
  ];
}

export function renderRanking(context: PdfContext): string {
  const columns = getColumns(context);
  const [firstTable, ...otherTables] = paginateRows(context.results.runnerResults).map((rows) =>
    renderTable(columns, rows),
  );
  const otherPages = otherTables.map((table) => `<div class="page">${table}</div>`);
  return `<h2>${context.labels.ranking}</h2>${firstTable}${otherPages.join("")}`;
}
