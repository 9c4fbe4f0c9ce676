import {
  type Course,
  type CourseResult,
  RUN_OUTCOMES,
  type RunnerResult,
  type ScoredRun,
} from "@waypick/domain";

import {
  buildChoiceDistributionChart,
  buildChoicePathChart,
  buildPointsByRunnerChart,
  type ChartRect,
  type ChartSize,
  type ChartText,
} from "../charts";
import type { OutcomeLabels } from "../text";
import { escapeHtml } from "./html";

function renderText({ text, x, y, anchor }: ChartText, className = ""): string {
  return `<text class="${className}" x="${x}" y="${y}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

function renderRect({ x, y, width, height }: ChartRect, className = ""): string {
  return `<rect class="${className}" x="${x}" y="${y}" width="${width}" height="${height}" rx="3"/>`;
}

/** The chart scales to the width of its container. */
function renderSvg(width: number, height: number, fontSize: number, shapes: string[]): string {
  return `<svg viewBox="0 0 ${width} ${height}" width="100%" font-size="${fontSize}">${shapes.join("")}</svg>`;
}

export function renderChoicePath(
  scoredRuns: readonly ScoredRun[],
  courses: readonly Course[],
  size: ChartSize,
): string {
  const { width, height, plotX, levels, polylinePoints, markerRadius, markers } =
    buildChoicePathChart(scoredRuns, courses, size);
  return renderSvg(width, height, size.fontSize, [
    ...levels.map(
      ({ y, label, pointsLabel }) =>
        `<path class="grid" d="M${plotX} ${y}H${width}"/>${renderText(label)}${renderText(pointsLabel, "muted")}`,
    ),
    `<polyline class="line" points="${polylinePoints}"/>`,
    ...markers.map(
      ({ outcome, x, y, glyphPath }) =>
        `<circle class="${outcome}" cx="${x}" cy="${y}" r="${markerRadius}"/><path class="glyph" d="${glyphPath}"/>`,
    ),
  ]);
}

export function renderChoiceDistribution(
  courseResults: readonly CourseResult[],
  outcomeLabels: OutcomeLabels,
  size: ChartSize,
): string {
  const { width, height, bars } = buildChoiceDistributionChart(courseResults, size);
  const shapes = bars.flatMap(({ segments, labelBadge, label, countLabel }) => [
    ...segments.map((segment) => renderRect(segment, segment.outcome)),
    labelBadge ? renderRect(labelBadge, "badge") : "",
    renderText(label, labelBadge ? "inverse" : ""),
    renderText(countLabel),
  ]);
  const legendItems = RUN_OUTCOMES.map((outcome) => {
    const swatch = renderRect({ x: 0, y: 0, width: 10, height: 10 }, outcome);
    return `<svg width="10" height="10">${swatch}</svg><span>${outcomeLabels[outcome]}</span>`;
  });
  const svg = renderSvg(width, height, size.fontSize, shapes);
  return `${svg}<div class="row legend">${legendItems.join("")}</div>`;
}

/** Returns one row for each ranked runner. */
export function renderPointsByRunnerRows(
  runnerResults: readonly RunnerResult[],
  size: ChartSize,
): string[] {
  const { nameWidth, plotWidth, rowHeight, rows } = buildPointsByRunnerChart(runnerResults, size);
  const nameStyle = `width:${(nameWidth / size.width) * 100}%`;
  return rows.map(({ runnerResult, bar, pointsLabel }) => {
    const shapes = [renderRect(bar), renderText(pointsLabel)];
    const svg = renderSvg(plotWidth, rowHeight, size.fontSize, shapes);
    const name = escapeHtml(runnerResult.runner.displayName);
    return `<div class="row bar"><span style="${nameStyle}">${name}</span><div class="fill">${svg}</div></div>`;
  });
}
