import type { Course, ScoredRun } from "@waypick/domain";
import { buildChoicePathChart, getOutcomeKey, getOutcomeLabels } from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Polyline } from "react-native-svg";

import { useThemeColors } from "../../../theme/ThemeProvider";
import { useTextContext } from "../../export/useTextContext";
import { ChartLabel } from "./ChartLabel";
import { useChartSize } from "./useChartSize";

const MARKER_COLORS = {
  withinThreshold: "chartInTime",
  overThreshold: "danger",
  abandoned: "secondary",
} as const;

type ChoicePathChartProps = { scoredRuns: readonly ScoredRun[]; courses: readonly Course[] };

export function ChoicePathChart({ scoredRuns, courses }: ChoicePathChartProps): ReactElement {
  const { t } = useTranslation("results");
  const outcomeLabels = getOutcomeLabels(useTextContext());
  const colors = useThemeColors();
  const { size, onLayout } = useChartSize();
  const chart = buildChoicePathChart(scoredRuns, courses, size);
  const choices = scoredRuns
    .map((scoredRun) => `${scoredRun.course.label}, ${outcomeLabels[getOutcomeKey(scoredRun)]}`)
    .join(". ");

  return (
    <View accessible role="img" aria-label={t("charts.pathLabel", { choices })} onLayout={onLayout}>
      <Svg width={chart.width} height={chart.height}>
        {chart.levels.map(({ courseId, y, label, pointsLabel }) => (
          <G key={courseId}>
            <ChartLabel label={label} fontSize={size.fontSize} weight="semibold" />
            <ChartLabel label={pointsLabel} fontSize={size.fontSize} color="secondary" />
            <Line x1={chart.plotX} x2={chart.width} y1={y} y2={y} stroke={colors.muted} />
          </G>
        ))}
        <Polyline
          points={chart.polylinePoints}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={2}
        />
        {chart.markers.map(({ runId, outcome, x, y, glyphPath }) => (
          <G key={runId} stroke={colors.surface} strokeLinecap="round" strokeLinejoin="round">
            <Circle
              cx={x}
              cy={y}
              r={chart.markerRadius}
              fill={colors[MARKER_COLORS[outcome]]}
              strokeWidth={3}
            />
            <Path d={glyphPath} fill="none" strokeWidth={chart.markerRadius / 8} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
