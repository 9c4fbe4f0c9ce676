import {
  type CoursePoints,
  formatDuration,
  groupBy,
  type RunnerResult,
  type ScoredRun,
} from "@waypick/domain";

import { explainRunPoints, formatDecisionTime, formatPenaltyFormula } from "../text";
import { escapeHtml, renderTable, type TableColumn } from "./html";
import type { PdfContext } from "./pdfContext";
import { renderOutcome, renderPointsByCourse } from "./runnerParts";

/** The most rows that fit on the page together with the longest names and 12 courses. */
const MAX_LISTED_RUN_COUNT = 14;
/** With no more runs than this, there is room for a sentence under each. */
const MAX_EXPLAINED_RUN_COUNT = 5;

function renderRunList(result: RunnerResult, context: PdfContext): string {
  const { labels } = context;
  const columns: TableColumn<ScoredRun>[] = [
    {
      header: labels.course,
      widthPercent: 20,
      renderCell: ({ course }) => `<b>${escapeHtml(course.label)}</b>`,
    },
    {
      header: labels.decision,
      widthPercent: 9,
      renderCell: ({ decisionSec }) => formatDecisionTime(decisionSec),
    },
    {
      header: `${labels.time} / ${labels.threshold}`,
      widthPercent: 16,
      renderCell: ({ runSec, course }) =>
        `<b>${formatDuration(runSec)}</b> <span class="muted">/ ${formatDuration(course.thresholdSec)}</span>`,
    },
    {
      header: labels.outcome,
      // Partners are classmates, so the report does not name them.
      renderCell: (scoredRun) =>
        renderOutcome(scoredRun, scoredRun.partners.length > 0 ? labels.inTeam : "", context),
    },
    {
      header: labels.points,
      widthPercent: 18,
      className: "number strong",
      renderCell: (scoredRun) => formatPenaltyFormula(scoredRun) ?? String(scoredRun.points),
    },
  ];
  const { scoredRuns } = result;
  const table =
    scoredRuns.length <= MAX_EXPLAINED_RUN_COUNT
      ? renderTable(
          columns,
          scoredRuns,
          (scoredRun) => explainRunPoints(scoredRun, context).sentence,
        )
      : `<div class="dense">${renderTable(columns, scoredRuns)}</div>`;
  const pointsByCourse = `<p class="fill note">${renderPointsByCourse(result, context)}</p>`;
  return `${table}<div class="row total">${pointsByCourse}<b>${labels.total} ${result.totalPoints}</b></div>`;
}

/** "3 × 40 + 1 × 30": the number of runs at each score. */
function formatPointsSum(scoredRuns: readonly ScoredRun[]): string {
  return [...groupBy(scoredRuns, ({ points }) => points)]
    .sort(([a], [b]) => b - a)
    .map(([points, runs]) => `${runs.length} × ${points}`)
    .join(" + ");
}

function renderCourseTotals(result: RunnerResult, { labels }: PdfContext): string {
  const runsByCourseId = groupBy(result.scoredRuns, ({ course }) => course.id);
  const columns: TableColumn<CoursePoints>[] = [
    {
      header: labels.course,
      widthPercent: 24,
      renderCell: ({ course }) => `<b>${escapeHtml(course.label)}</b>`,
    },
    {
      header: labels.attempts,
      widthPercent: 10,
      renderCell: ({ attemptCount }) => String(attemptCount),
    },
    {
      header: `${labels.runs} × ${labels.points}`,
      renderCell: ({ course }) => formatPointsSum(runsByCourseId.get(course.id) ?? []),
    },
    {
      header: labels.points,
      widthPercent: 10,
      className: "number strong",
      renderCell: ({ points }) => String(points),
    },
  ];
  const rows = result.pointsByCourse.filter(({ attemptCount }) => attemptCount > 0);
  return `<div class="dense">${renderTable(columns, rows)}</div>`;
}

/** Lists each run, or totals them by course when the list would not fit on one page. */
export function renderRuns(result: RunnerResult, context: PdfContext): string {
  return result.scoredRuns.length <= MAX_LISTED_RUN_COUNT
    ? renderRunList(result, context)
    : renderCourseTotals(result, context);
}
