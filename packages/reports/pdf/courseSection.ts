import { type CourseResult, formatDuration } from "@waypick/domain";

import { describeCourseFlag, describePenaltyRule, formatPercent, MISSING_FIGURE } from "../text";
import { escapeHtml, renderBlock, renderTable, type TableColumn } from "./html";
import type { PdfContext } from "./pdfContext";

function getColumns(context: PdfContext): TableColumn<CourseResult>[] {
  const { labels, decimalSeparator } = context;
  return [
    { header: labels.course, renderCell: ({ course }) => `<b>${escapeHtml(course.label)}</b>` },
    {
      header: labels.points,
      widthPercent: 8,
      renderCell: ({ course }) => String(course.points),
    },
    {
      header: labels.threshold,
      widthPercent: 11,
      renderCell: ({ course }) => formatDuration(course.thresholdSec),
    },
    {
      header: labels.penalty,
      widthPercent: 28,
      renderCell: ({ course }) => describePenaltyRule(course, context),
    },
    {
      header: labels.attempts,
      widthPercent: 9,
      className: "number",
      renderCell: ({ attemptCount }) => String(attemptCount),
    },
    {
      header: labels.avgTime,
      widthPercent: 11,
      className: "number",
      renderCell: ({ avgRunSec }) =>
        avgRunSec === null ? MISSING_FIGURE : formatDuration(avgRunSec),
    },
    {
      header: labels.successRate,
      widthPercent: 9,
      className: "number strong",
      renderCell: ({ successRate }) => formatPercent(successRate, decimalSeparator),
    },
  ];
}

export function renderCourses(context: PdfContext): string {
  const { labels, results } = context;
  const flags = results.courseResults.map(({ course, courseDifficultyFlag }) =>
    courseDifficultyFlag
      ? `<p><b>${escapeHtml(course.label)}</b> · ${describeCourseFlag(courseDifficultyFlag, context)}</p>`
      : "",
  );
  const table = renderTable(getColumns(context), results.courseResults);
  return renderBlock(
    `<h2>${labels.courses}</h2>${table}<div class="note method">${flags.join("")}<p>${labels.method}</p></div>`,
  );
}
