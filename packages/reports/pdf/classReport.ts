import { type Event, formatDuration, splitIntoChunks } from "@waypick/domain";
import type { HtmlDocument } from "@waypick/platform";

import { createFileName } from "../fileName";
import type { ReportInput } from "../reportInput";
import type { TextContext } from "../text";
import { renderChoiceDistribution, renderPointsByRunnerRows } from "./chartSvg";
import { renderCourses } from "./courseSection";
import { describeDateAndActivity, renderDocument } from "./document";
import { renderBlock, renderStat } from "./html";
import { createPdfContext, type PdfContext } from "./pdfContext";
import { renderRanking } from "./rankingSection";
import { renderRunnerCards } from "./runnerCards";

const DISTRIBUTION_CHART_SIZE = { width: 680, fontSize: 11 };
const POINTS_CHART_SIZE = { width: 330, fontSize: 9 };
/** In two columns. Two such blocks fit on a page. */
const BAR_COUNT_PER_BLOCK = 40;

function renderSummary({ sessionLimitSec }: Event, { labels, results }: PdfContext): string {
  const stats = [
    renderStat(`${results.presentRunnerCount}/${results.runnerResults.length}`, labels.present),
    renderStat(String(results.scoredRunCount), labels.runs),
    renderStat(String(results.bestTotalPoints), labels.bestTotal),
    sessionLimitSec === null
      ? ""
      : renderStat(formatDuration(sessionLimitSec), labels.sessionLimit),
    renderStat(String(results.gradeMax), labels.gradeMax),
  ];
  return `<div class="row stats">${stats.join("")}</div>`;
}

function renderTwoColumns(rows: string[]): string {
  const middleIndex = Math.ceil(rows.length / 2);
  const columns = [rows.slice(0, middleIndex), rows.slice(middleIndex)].map(
    (columnRows) => `<div class="fill">${columnRows.join("")}</div>`,
  );
  return `<div class="row top bars">${columns.join("")}</div>`;
}

function renderCharts({ labels, outcomeLabels, results }: PdfContext): string {
  if (results.scoredRunCount === 0) return "";
  const distribution = renderChoiceDistribution(
    results.courseResults,
    outcomeLabels,
    DISTRIBUTION_CHART_SIZE,
  );
  const pointRows = renderPointsByRunnerRows(results.runnerResults, POINTS_CHART_SIZE);
  return [
    `<h2>${labels.choices}</h2>${distribution}`,
    ...splitIntoChunks(pointRows, BAR_COUNT_PER_BLOCK).map(
      (rows) => `<h2>${labels.pointsByRunner}</h2>${renderTwoColumns(rows)}`,
    ),
  ]
    .map(renderBlock)
    .join("");
}

/** The teacher's PDF: ranking, courses and their rules, charts, and each runner's detail. */
export function buildClassReport(
  { event, results }: ReportInput,
  textContext: TextContext,
): HtmlDocument {
  const { t } = textContext;
  const context = createPdfContext(results, textContext);
  const parts = {
    documentType: context.labels.classReport,
    title: event.name,
    subtitle: describeDateAndActivity(event, context),
    bodyHtml: [
      renderSummary(event, context),
      renderRanking(context),
      renderCourses(context),
      renderCharts(context),
      renderRunnerCards(context),
    ].join("\n"),
  };
  return {
    fileName: createFileName([event.name, event.date, t("fileName.classReport")], "pdf"),
    html: renderDocument(parts, results, context),
  };
}
