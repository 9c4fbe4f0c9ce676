import type { RunnerResult } from "@waypick/domain";

import {
  type ChartRect,
  type ChartSize,
  type ChartText,
  estimateTextWidth,
  getBaselineY,
} from "./chartText";

/** Coordinates are relative to the row's plot, so that a list can virtualise rows or a page break them. */
export type PointsByRunnerRow = {
  runnerResult: RunnerResult;
  bar: ChartRect;
  pointsLabel: ChartText;
};

export type PointsByRunnerChart = {
  /** The width to the left of each plot. The renderer sets names as ordinary text, which wraps. */
  nameWidth: number;
  plotWidth: number;
  rowHeight: number;
  rows: PointsByRunnerRow[];
};

const DEFAULT_MAX_NAME_WIDTH_RATIO = 0.45;

/** One horizontal bar for each ranked runner, in the order of `runnerResults`. */
export function buildPointsByRunnerChart(
  runnerResults: readonly RunnerResult[],
  { width, fontSize }: ChartSize,
  maxNameWidthRatio = DEFAULT_MAX_NAME_WIDTH_RATIO,
): PointsByRunnerChart {
  const rankedResults = runnerResults.filter(({ rank }) => rank !== null);
  const maxPoints = Math.max(1, ...rankedResults.map(({ totalPoints }) => totalPoints));
  const gap = fontSize * 0.7;
  const nameWidths = rankedResults.map(({ runner }) =>
    estimateTextWidth(runner.displayName, fontSize),
  );
  const nameWidth = Math.min(width * maxNameWidthRatio, Math.max(0, ...nameWidths) + 2 * gap);

  const plotWidth = width - nameWidth;
  const maxBarWidth = plotWidth - 1.5 * gap - estimateTextWidth(String(maxPoints), fontSize);
  const rowHeight = Math.round(fontSize * 2.3);
  const barHeight = fontSize * 1.3;
  const labelY = getBaselineY(rowHeight / 2, fontSize);

  const rows = rankedResults.map((runnerResult): PointsByRunnerRow => {
    const { totalPoints } = runnerResult;
    const barWidth = (totalPoints / maxPoints) * maxBarWidth;
    const labelX = totalPoints === 0 ? 0 : barWidth + gap;
    return {
      runnerResult,
      bar: { x: 0, y: (rowHeight - barHeight) / 2, width: barWidth, height: barHeight },
      pointsLabel: { text: String(totalPoints), x: labelX, y: labelY, anchor: "start" },
    };
  });
  return { nameWidth, plotWidth, rowHeight, rows };
}
