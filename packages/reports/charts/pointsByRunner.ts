import type { RunnerResult } from "@waypick/domain";

import {
  type ChartRect,
  type ChartSize,
  type ChartText,
  estimateTextWidth,
  getBaselineY,
  truncateText,
} from "./chartText";

/** Coordinates are relative to the row, so that a list can virtualise rows or a page break them. */
export type PointsByRunnerRow = {
  runnerResult: RunnerResult;
  nameLabel: ChartText;
  bar: ChartRect;
  pointsLabel: ChartText;
};

export type PointsByRunnerChart = { width: number; rowHeight: number; rows: PointsByRunnerRow[] };

const MAX_NAME_WIDTH_RATIO = 0.42;

/** One horizontal bar for each ranked runner, in the order of `runnerResults`. */
export function buildPointsByRunnerChart(
  runnerResults: readonly RunnerResult[],
  { width, fontSize }: ChartSize,
): PointsByRunnerChart {
  const rankedResults = runnerResults.filter(({ rank }) => rank !== null);
  const maxPoints = Math.max(1, ...rankedResults.map(({ totalPoints }) => totalPoints));
  const nameWidths = rankedResults.map(({ runner }) =>
    estimateTextWidth(runner.displayName, fontSize),
  );
  const nameWidth = Math.min(width * MAX_NAME_WIDTH_RATIO, Math.max(0, ...nameWidths));

  const gap = fontSize * 0.7;
  const barX = nameWidth + gap;
  const maxBarWidth = width - barX - 1.5 * gap - estimateTextWidth(String(maxPoints), fontSize);
  const rowHeight = Math.round(fontSize * 2.3);
  const barHeight = fontSize * 1.3;
  const position = { y: getBaselineY(rowHeight / 2, fontSize), anchor: "start" } as const;

  const rows = rankedResults.map((runnerResult) => {
    const { runner, totalPoints } = runnerResult;
    const barWidth = (totalPoints / maxPoints) * maxBarWidth;
    const pointsX = totalPoints === 0 ? barX : barX + barWidth + gap;
    return {
      runnerResult,
      nameLabel: { ...position, x: 0, text: truncateText(runner.displayName, nameWidth, fontSize) },
      bar: { x: barX, y: (rowHeight - barHeight) / 2, width: barWidth, height: barHeight },
      pointsLabel: { ...position, x: pointsX, text: String(totalPoints) },
    };
  });
  return { width, rowHeight, rows };
}
