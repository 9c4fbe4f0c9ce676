import {
  type Course,
  compareCoursesByValue,
  type RunOutcome,
  type ScoredRun,
} from "@waypick/domain";

import {
  type ChartSize,
  type ChartText,
  estimateTextWidth,
  getBaselineY,
  truncateText,
} from "./chartText";

export type ChoicePathChart = {
  width: number;
  height: number;
  /** Each level's grid line runs from `plotX` to `width`. */
  plotX: number;
  /** One for each course, the most valuable at the top. */
  levels: { courseId: string; y: number; label: ChartText; pointsLabel: ChartText }[];
  /** The `points` attribute of an SVG polyline through the markers. */
  polylinePoints: string;
  markerRadius: number;
  /** `glyphPath` is an SVG path to stroke over the marker; it shows the outcome without colour. */
  markers: { runId: string; outcome: RunOutcome; x: number; y: number; glyphPath: string }[];
};

const MAX_LABEL_WIDTH_RATIO = 0.36;
const MIN_MARKER_RADIUS = 5;
const LABEL_GAP = 6;

/** A tick, clock hands or a cross, centred on (x, y). */
function buildGlyphPath(outcome: RunOutcome, x: number, y: number, radius: number): string {
  const unit = radius * 0.42;
  switch (outcome) {
    case "withinThreshold":
      return `M${x - unit} ${y} l${unit * 0.7} ${unit * 0.7} l${unit * 1.3} ${-unit * 1.4}`;
    case "overThreshold": {
      const dialRadius = unit * 1.35;
      const halfDial = `a${dialRadius} ${dialRadius} 0 1 0`;
      const dial = `M${x} ${y - dialRadius} ${halfDial} 0 ${2 * dialRadius} ${halfDial} 0 ${-2 * dialRadius}`;
      return `${dial} M${x} ${y - unit * 0.7} V${y} l${unit * 0.55} ${unit * 0.3}`;
    }
    case "abandoned": {
      const side = unit * 1.6;
      return `M${x - side / 2} ${y - side / 2} l${side} ${side} m0 ${-side} l${-side} ${side}`;
    }
  }
}

/** Lays out one runner's runs from left to right, each at the level of its course. */
export function buildChoicePathChart(
  scoredRuns: readonly ScoredRun[],
  courses: readonly Course[],
  { width, fontSize }: ChartSize,
): ChoicePathChart {
  const sortedCourses = [...courses].sort(compareCoursesByValue);
  const getMaxWidth = (texts: string[]): number =>
    Math.max(0, ...texts.map((text) => estimateTextWidth(text, fontSize)));
  const labelWidth = Math.min(
    width * MAX_LABEL_WIDTH_RATIO,
    getMaxWidth(courses.map(({ label }) => label)),
  );
  const pointsX = labelWidth + LABEL_GAP;
  const plotX = pointsX + getMaxWidth(courses.map(({ points }) => String(points))) + LABEL_GAP;

  const levelHeight = fontSize * 2.4;
  const getLevelY = (course: Course): number => (sortedCourses.indexOf(course) + 0.5) * levelHeight;
  const columnWidth = (width - plotX) / Math.max(1, scoredRuns.length);
  const markerRadius = Math.max(MIN_MARKER_RADIUS, Math.min(fontSize, columnWidth / 2 - 1));

  const markers = scoredRuns.map(({ run, course, outcome }, index) => {
    const x = plotX + (index + 0.5) * columnWidth;
    const y = getLevelY(course);
    return { runId: run.id, outcome, x, y, glyphPath: buildGlyphPath(outcome, x, y, markerRadius) };
  });

  return {
    width,
    height: courses.length * levelHeight,
    plotX,
    levels: sortedCourses.map((course) => {
      const y = getLevelY(course);
      const position = { y: getBaselineY(y, fontSize), anchor: "start" } as const;
      return {
        courseId: course.id,
        y,
        label: { ...position, x: 0, text: truncateText(course.label, labelWidth, fontSize) },
        pointsLabel: { ...position, x: pointsX, text: String(course.points) },
      };
    }),
    polylinePoints: markers.map(({ x, y }) => `${x},${y}`).join(" "),
    markerRadius,
    markers,
  };
}
