import {
  formatDuration,
  isRankHighlighted,
  type Runner,
  type RunnerResult,
  type ScoredRun,
} from "@waypick/domain";

import { formatDecisionTime, formatIndex, getOutcomeKey, MISSING_FIGURE } from "../text";
import { escapeHtml, renderStat } from "./html";
import type { PdfContext } from "./pdfContext";

export function renderRank(result: RunnerResult): string {
  const className = isRankHighlighted(result) ? "rank highlighted" : "rank";
  return `<span class="${className}">${result.rank ?? MISSING_FIGURE}</span>`;
}

export function renderNameAndGroup({ displayName, group }: Runner): string {
  // bdi keeps a right-to-left name from reordering the figures beside it.
  return `<b><bdi>${escapeHtml(displayName)}</bdi></b> <bdi class="muted">${escapeHtml(group ?? "")}</bdi>`;
}

export function renderRunnerStats(result: RunnerResult, context: PdfContext): string {
  const { labels, decimalSeparator } = context;
  return [
    renderStat(String(result.totalPoints), labels.points),
    renderStat(formatDuration(result.totalRunSec), labels.time),
    renderStat(formatIndex(result.strategicIndex, decimalSeparator), labels.index),
    renderStat(formatDecisionTime(result.avgDecisionSec), labels.avgDecision),
  ].join("");
}

/** "Points by course: B 40 · D 160", for the courses that the runner tried. */
export function renderPointsByCourse(result: RunnerResult, { labels }: PdfContext): string {
  const entries = result.pointsByCourse
    .filter(({ attemptCount }) => attemptCount > 0)
    .map(({ course, points }) => `<b>${escapeHtml(course.label)}</b>&nbsp;${points}`);
  return `${labels.pointsByCourse} ${entries.join(" · ")}`;
}

/** The outcome, then the run's flags. `teamText` is plain text, and empty for a solo run. */
export function renderOutcome(scoredRun: ScoredRun, teamText: string, context: PdfContext): string {
  const { labels, outcomeLabels } = context;
  const label = outcomeLabels[getOutcomeKey(scoredRun)];
  const parts = [
    scoredRun.outcome === "withinThreshold" ? label : `<span class="failure">${label}</span>`,
  ];
  if (scoredRun.isLate) parts.push(`<b>${labels.late}</b>`);
  if (scoredRun.run.correctedAt !== null) parts.push(labels.corrected);
  if (teamText) parts.push(escapeHtml(teamText));
  return parts.join(" · ");
}
