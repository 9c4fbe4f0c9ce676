import type { CourseResult } from "@waypick/domain";
import { buildChoiceDistributionChart } from "@waypick/reports";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { useThemeColors } from "../../../theme/ThemeProvider";
import { Card } from "../../common/Card";
import { CardTitle } from "../CardTitle";
import { ChartLabel } from "./ChartLabel";
import { OutcomeLegend } from "./OutcomeLegend";
import { OUTCOME_COLORS } from "./outcomeColors";
import { useChartSize } from "./useChartSize";

type ChoiceDistributionCardProps = { courseResults: readonly CourseResult[]; plotHeight?: number };

export function ChoiceDistributionCard({
  courseResults,
  plotHeight,
}: ChoiceDistributionCardProps): ReactElement {
  const { t } = useTranslation("results");
  const colors = useThemeColors();
  const { size, onLayout } = useChartSize();
  const chart = buildChoiceDistributionChart(courseResults, size, plotHeight);
  const textEquivalent = courseResults
    .map(({ course, outcomeCounts }) =>
      t("charts.distributionLabel", { label: course.label, ...outcomeCounts }),
    )
    .join(" ");

  return (
    <Card className="gap-3 p-4">
      <CardTitle>{t("charts.choices")}</CardTitle>
      <View accessible role="img" aria-label={textEquivalent} onLayout={onLayout}>
        <Svg width={chart.width} height={chart.height}>
          {chart.bars.map(({ courseId, label, labelBadge, countLabel, segments }) => (
            <G key={courseId}>
              {segments.map(({ outcome, ...rect }) => (
                <Rect key={outcome} {...rect} rx={4} fill={colors[OUTCOME_COLORS[outcome]]} />
              ))}
              <ChartLabel label={countLabel} fontSize={size.fontSize} weight="bold" />
              {labelBadge && <Rect {...labelBadge} rx={8} fill={colors.primary} />}
              <ChartLabel
                label={label}
                fontSize={size.fontSize}
                weight="semibold"
                color={labelBadge ? "onPrimary" : "foreground"}
              />
            </G>
          ))}
        </Svg>
      </View>
      <OutcomeLegend />
    </Card>
  );
}
