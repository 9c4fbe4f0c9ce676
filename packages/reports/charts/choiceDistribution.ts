import { type CourseResult, RUN_OUTCOMES, type RunOutcome } from "@waypick/domain";

import {
  type ChartRect,
  type ChartSize,
  type ChartText,
  estimateTextWidth,
  getBaselineY,
} from "./chartText";

type DistributionBar = {
  courseId: string;
  label: ChartText;
  /** A rectangle behind `label`, in the column layout only. */
  labelBadge: ChartRect | null;
  countLabel: ChartText;
  /** One for each outcome that occurred. */
  segments: (ChartRect & { outcome: RunOutcome })[];
};

export type ChoiceDistributionChart = { width: number; height: number; bars: DistributionBar[] };

/** A segment's position along its bar, from the bar's base. */
type Span = { outcome: RunOutcome; offset: number; length: number };

const SEGMENT_GAP = 2;
const DEFAULT_PLOT_HEIGHT = 160;
const MAX_COLUMN_WIDTH = 64;

function stackOutcomes({ outcomeCounts }: CourseResult, lengthPerAttempt: number): Span[] {
  const spans: Span[] = [];
  let offset = 0;
  for (const outcome of RUN_OUTCOMES) {
    const length = outcomeCounts[outcome] * lengthPerAttempt;
    if (length === 0) continue;
    const gap = spans.length === 0 ? 0 : Math.min(SEGMENT_GAP, length / 3);
    spans.push({ outcome, offset: offset + gap, length: length - gap });
    offset += length;
  }
  return spans;
}

function getMaxAttemptCount(courseResults: readonly CourseResult[]): number {
  return Math.max(1, ...courseResults.map(({ attemptCount }) => attemptCount));
}

function getBadgeWidth(label: string, fontSize: number): number {
  return Math.max(fontSize * 2, estimateTextWidth(label, fontSize) + fontSize);
}

function buildColumnChart(
  courseResults: readonly CourseResult[],
  { width, fontSize }: ChartSize,
  plotHeight: number,
): ChoiceDistributionChart {
  const slotWidth = width / courseResults.length;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * 0.78);
  const lengthPerAttempt = plotHeight / getMaxAttemptCount(courseResults);
  const baseY = fontSize * 1.5 + plotHeight;
  const badgeY = baseY + fontSize / 2;
  const badgeHeight = fontSize * 2;

  const bars = courseResults.map((result, index): DistributionBar => {
    const x = (index + 0.5) * slotWidth;
    const badgeWidth = getBadgeWidth(result.course.label, fontSize);
    const labelY = getBaselineY(badgeY + badgeHeight / 2, fontSize);
    const countY = baseY - result.attemptCount * lengthPerAttempt - fontSize / 2;
    return {
      courseId: result.courseId,
      label: { text: result.course.label, x, y: labelY, anchor: "middle" },
      labelBadge: { x: x - badgeWidth / 2, y: badgeY, width: badgeWidth, height: badgeHeight },
      countLabel: { text: String(result.attemptCount), x, y: countY, anchor: "middle" },
      segments: stackOutcomes(result, lengthPerAttempt).map(({ outcome, offset, length }) => ({
        outcome,
        x: x - columnWidth / 2,
        y: baseY - offset - length,
        width: columnWidth,
        height: length,
      })),
    };
  });
  return { width, height: badgeY + badgeHeight, bars };
}

function buildRowChart(
  courseResults: readonly CourseResult[],
  { width, fontSize }: ChartSize,
): ChoiceDistributionChart {
  const maxAttemptCount = getMaxAttemptCount(courseResults);
  const countWidth = estimateTextWidth(String(maxAttemptCount), fontSize) + fontSize;
  const lengthPerAttempt = (width - countWidth) / maxAttemptCount;
  const rowHeight = fontSize * 3.4;
  const barHeight = fontSize * 1.2;

  const bars = courseResults.map((result, index): DistributionBar => {
    const labelY = index * rowHeight + fontSize;
    const barY = labelY + fontSize / 2;
    return {
      courseId: result.courseId,
      label: { text: result.course.label, x: 0, y: labelY, anchor: "start" },
      labelBadge: null,
      countLabel: {
        text: String(result.attemptCount),
        x: result.attemptCount === 0 ? 0 : result.attemptCount * lengthPerAttempt + fontSize / 2,
        y: getBaselineY(barY + barHeight / 2, fontSize),
        anchor: "start",
      },
      segments: stackOutcomes(result, lengthPerAttempt).map(({ outcome, offset, length }) => ({
        outcome,
        x: offset,
        y: barY,
        width: length,
        height: barHeight,
      })),
    };
  });
  return { width, height: courseResults.length * rowHeight, bars };
}

/** One bar for each course, stacked by outcome: columns if every label fits below its own. */
export function buildChoiceDistributionChart(
  courseResults: readonly CourseResult[],
  size: ChartSize,
  plotHeight = DEFAULT_PLOT_HEIGHT,
): ChoiceDistributionChart {
  const slotWidth = size.width / courseResults.length;
  const doLabelsFit = courseResults.every(
    ({ course }) => getBadgeWidth(course.label, size.fontSize) < slotWidth,
  );
  return doLabelsFit
    ? buildColumnChart(courseResults, size, plotHeight)
    : buildRowChart(courseResults, size);
}
