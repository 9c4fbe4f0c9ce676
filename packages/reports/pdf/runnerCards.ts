import {
  type Course,
  formatDuration,
  getShortNames,
  type RunnerResult,
  type ScoredRun,
  splitIntoChunks,
} from "@waypick/domain";

import { formatDecisionTime, formatGrade } from "../text";
import { renderChoicePath } from "./chartSvg";
import { createChoiceSummarizer } from "./choiceSummary";
import { escapeHtml, renderBlock, renderStat, renderTable, type TableColumn } from "./html";
import type { PdfContext } from "./pdfContext";
import {
  renderNameAndGroup,
  renderOutcome,
  renderPointsByCourse,
  renderRank,
  renderRunnerStats,
} from "./runnerParts";

const CHART_SIZE = { width: 304, fontSize: 9 };
const MAX_FULL_CHART_COURSE_COUNT = 6;
/** Keeps a card shorter than a page. Further runs continue in cards of their own. */
const MAX_RUN_COUNT_PER_CARD = 14;

function getRunColumns(context: PdfContext): TableColumn<ScoredRun>[] {
  const { labels, results } = context;
  const shortNames = getShortNames(results.runnerResults.map(({ runner }) => runner));
  const describeTeam = ({ partners }: ScoredRun): string =>
    partners.length === 0
      ? ""
      : `${labels.with} ${partners.map(({ id }) => shortNames.get(id)).join(", ")}`;
  return [
    {
      header: labels.course,
      widthPercent: 21,
      renderCell: ({ course }) => `<b>${escapeHtml(course.label)}</b>`,
    },
    {
      header: labels.decision,
      widthPercent: 14,
      renderCell: ({ decisionSec }) => formatDecisionTime(decisionSec),
    },
    { header: labels.time, widthPercent: 14, renderCell: ({ runSec }) => formatDuration(runSec) },
    {
      header: labels.outcome,
      renderCell: (scoredRun) => renderOutcome(scoredRun, describeTeam(scoredRun), context),
    },
    {
      header: labels.points,
      widthPercent: 18,
      className: "number strong",
      renderCell: ({ points, penalty }) =>
        penalty > 0 ? `<span class="muted">(−${penalty})</span> ${points}` : String(points),
    },
  ];
}

function renderHeading(result: RunnerResult, context: PdfContext): string {
  const { labels, attendanceLabels, decimalSeparator, results } = context;
  const { runner, grade, scoredRuns } = result;
  const gradeStat = renderStat(
    formatGrade(grade, decimalSeparator),
    grade === null ? attendanceLabels[runner.attendance] : `${labels.grade} / ${results.gradeMax}`,
  );
  const stats = scoredRuns.length > 0 ? renderRunnerStats(result, context) : labels.noRuns;
  return `<div class="row">${renderRank(result)}<h3 class="fill">${renderNameAndGroup(runner)}</h3>${stats}${gradeStat}</div>`;
}

/** Untried courses are left out of a long list, whose chart would be mostly empty. */
function selectChartCourses({ pointsByCourse }: RunnerResult): Course[] {
  const isListLong = pointsByCourse.length > MAX_FULL_CHART_COURSE_COUNT;
  return pointsByCourse
    .filter(({ attemptCount }) => !isListLong || attemptCount > 0)
    .map(({ course }) => course);
}

function renderCardContents(
  result: RunnerResult,
  choiceSummary: string,
  runColumns: TableColumn<ScoredRun>[],
  context: PdfContext,
): string[] {
  const heading = renderHeading(result, context);
  const [firstTable, ...otherTables] = splitIntoChunks(
    result.scoredRuns,
    MAX_RUN_COUNT_PER_CARD,
  ).map((scoredRuns) => renderTable(runColumns, scoredRuns));
  if (!firstTable) return [heading];

  const chart = renderChoicePath(result.scoredRuns, selectChartCourses(result), CHART_SIZE);
  const notes = `<p class="note">${renderPointsByCourse(result, context)}<br>${escapeHtml(choiceSummary)}</p>`;
  const columns = `<div class="row top"><div class="path">${chart}</div><div class="fill">${firstTable}${notes}</div></div>`;
  return [`${heading}${columns}`, ...otherTables.map((table) => `${heading}${table}`)];
}

/** The title shares a block with the first card, so that a page never ends on it. */
export function renderRunnerCards(context: PdfContext): string {
  const runColumns = getRunColumns(context);
  const summarizeChoices = createChoiceSummarizer(context);
  const title = `<h2>${context.labels.runnerDetail}</h2>`;
  return context.results.runnerResults
    .flatMap((result) => renderCardContents(result, summarizeChoices(result), runColumns, context))
    .map((html, index) => renderBlock(`${index === 0 ? title : ""}<div class="card">${html}</div>`))
    .join("");
}
