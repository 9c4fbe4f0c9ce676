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
function renderSvg({ x, y, width, height }: ChartRect, fontSize: number, shapes: string[]): string {
  return `<svg viewBox="${x} ${y} ${width} ${height}" width="100%" font-size="${fontSize}">${shapes.join("")}</svg>`;
}

export function renderChoicePath(
  scoredRuns: readonly ScoredRun[],
  courses: readonly Course[],
  size: ChartSize,
): string {
  const { width, height, plotX, levels, polylinePoints, markerRadius, markers } =
    buildChoicePathChart(scoredRuns, courses, size);
  return renderSvg({ x: 0, y: 0, width, height }, size.fontSize, [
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
  const svg = renderSvg({ x: 0, y: 0, width, height }, size.fontSize, shapes);
  return `${svg}<div class="row legend">${legendItems.join("")}</div>`;
}

/** Returns one row for each ranked runner. Names are HTML text, which wraps where SVG text cannot. */
export function renderPointsByRunnerRows(
  runnerResults: readonly RunnerResult[],
  size: ChartSize,
): string[] {
  const { width, rowHeight, rows } = buildPointsByRunnerChart(runnerResults, size);
  return rows.map(({ runnerResult, bar, pointsLabel }) => {
    const viewBox = { x: bar.x, y: 0, width: width - bar.x, height: rowHeight };
    const svg = renderSvg(viewBox, size.fontSize, [renderRect(bar), renderText(pointsLabel)]);
    const name = escapeHtml(runnerResult.runner.displayName);
    return `<div class="row bar"><span style="width:${(bar.x / width) * 100}%">${name}</span><div class="fill">${svg}</div></div>`;
  });
}
