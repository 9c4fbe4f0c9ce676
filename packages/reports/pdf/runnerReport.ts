import { hasTotals, type RunnerResult } from "@waypick/domain";
import type { HtmlDocument } from "@waypick/platform";

import { createFileName } from "../fileName";
import type { ReportInput } from "../reportInput";
import {
  type Explanation,
  explainGrade,
  explainIndex,
  formatGrade,
  MISSING_FIGURE,
  type TextContext,
} from "../text";
import { renderChoicePath } from "./chartSvg";
import { describeDateAndActivity, renderDocument } from "./document";
import { renderStat } from "./html";
import { createPdfContext, type PdfContext } from "./pdfContext";
import { renderRunnerStats } from "./runnerParts";
import { renderRuns } from "./runnerReportRuns";

const CHART_WIDTH = 680;
const MAX_CHART_FONT_SIZE = 13;
/** A chart's height is proportional to its font size × its course count; this keeps it on the page. */
const MAX_FONT_SIZE_SUM = 102;

function renderSummary(result: RunnerResult, context: PdfContext): string {
  const { labels, attendanceLabels, decimalSeparator, results } = context;
  const { runner, grade, rank } = result;
  const gradeHtml = `<strong class="grade">${formatGrade(grade, decimalSeparator)}</strong> / ${results.gradeMax}`;
  const rankText = rank === null ? MISSING_FIGURE : `${rank}/${results.presentRunnerCount}`;
  const stats = [
    renderStat(gradeHtml, grade === null ? attendanceLabels[runner.attendance] : labels.grade),
    renderStat(rankText, labels.rank),
    hasTotals(result) ? renderRunnerStats(result, context) : "",
  ];
  return `<div class="row stats">${stats.join("")}</div>`;
}

function renderExplanation(title: string, { formula, sentence }: Explanation): string {
  return `<div class="fill explanation"><h3 class="note">${title}</h3><b>${formula ?? ""}</b><p class="note">${sentence}</p></div>`;
}

function renderChoices(result: RunnerResult, context: PdfContext): string {
  const { labels, results } = context;
  if (result.scoredRuns.length === 0) return `<h2>${labels.runs}</h2><p>${labels.noRuns}</p>`;

  const fontSize = Math.min(MAX_CHART_FONT_SIZE, MAX_FONT_SIZE_SUM / results.courses.length);
  const chart = renderChoicePath(result.scoredRuns, results.courses, {
    width: CHART_WIDTH,
    fontSize,
  });
  return `<h2>${labels.choices}</h2>${chart}<h2>${labels.runs}</h2>${renderRuns(result, context)}`;
}

/** One page to hand to a runner. It names no classmate and omits the teacher-only suggestion. */
export function buildRunnerReport(
  { event, results }: ReportInput,
  runnerId: string,
  textContext: TextContext,
): HtmlDocument {
  const result = results.runnerResults.find((candidate) => candidate.runnerId === runnerId);
  if (!result) throw new RangeError(`runnerId ${runnerId} is not in the results`);

  const context = createPdfContext(results, textContext);
  const { labels } = context;
  const { displayName, group } = result.runner;
  const explanations = [
    renderExplanation(labels.grade, explainGrade(result, results, context)),
    renderExplanation(labels.strategicIndex, explainIndex(result, context)),
  ];
  const parts = {
    documentType: labels.runnerReport,
    title: displayName,
    subtitle: [group, event.name, describeDateAndActivity(event, context)]
      .filter(Boolean)
      .join(" · "),
    bodyHtml: [
      renderSummary(result, context),
      `<div class="row explanations">${explanations.join("")}</div>`,
      renderChoices(result, context),
    ].join("\n"),
  };
  return {
    fileName: createFileName([event.name, event.date, displayName], "pdf"),
    html: renderDocument(parts, results, context),
  };
}
