import type { RunnerResult } from "@waypick/domain";
import {
  buildPointsByRunnerChart,
  type PointsByRunnerChart,
  type PointsByRunnerRow,
} from "@waypick/reports";
import { memo, type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useThemeColors } from "../../../theme/ThemeProvider";
import { Text } from "../../common/Text";
import { useLayout } from "../../common/useLayout";
import { CardListItem } from "../CardListItem";
import { CardTitle } from "../CardTitle";
import { ChartLabel } from "./ChartLabel";
import { useChartSize } from "./useChartSize";

/** The card's padding and border, on both sides. */
const CARD_INSET = 34;

type PointsBarProps = { row: PointsByRunnerRow; chart: PointsByRunnerChart; fontSize: number };

const PointsBar = memo(function PointsBar({ row, chart, fontSize }: PointsBarProps): ReactElement {
  const { t } = useTranslation();
  const { runner, totalPoints } = row.runnerResult;
  const label = `${runner.displayName}, ${t("pointCount", { count: totalPoints })}`;
  const isNameAboveBar = chart.nameWidth === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`px-4 ${isNameAboveBar ? "flex-col" : "flex-row items-center"}`}
    >
      {/* Not SVG text: Android draws that glyph by glyph, which garbles Arabic or Hebrew. */}
      <Text
        size="small"
        numberOfLines={2}
        className={isNameAboveBar ? "" : "min-w-0 flex-1 py-0.5 pr-2"}
      >
        {runner.displayName}
      </Text>
      <Svg width={chart.plotWidth} height={chart.rowHeight}>
        <Rect {...row.bar} rx={4} fill={useThemeColors().accent} />
        <ChartLabel label={row.pointsLabel} fontSize={fontSize} weight="bold" />
      </Svg>
    </View>
  );
});

type PointsByRunnerListProps = {
  runnerResults: readonly RunnerResult[];
  /** Scrolls with the chart, above its card. */
  header?: ReactNode;
};

/** One SVG for each runner, so that the list can be virtualised. */
export function PointsByRunnerList({
  runnerResults,
  header,
}: PointsByRunnerListProps): ReactElement {
  const { t } = useTranslation("results");
  const { size, onLayout } = useChartSize(CARD_INSET);
  const maxNameWidthRatio = useLayout().isLargeText ? 0 : undefined;
  const chart = useMemo(
    () => buildPointsByRunnerChart(runnerResults, size, maxNameWidthRatio),
    [runnerResults, size, maxNameWidthRatio],
  );

  return (
    <FlatList
      tabIndex={0}
      data={chart.rows}
      initialNumToRender={20}
      keyExtractor={({ runnerResult }) => runnerResult.runnerId}
      contentContainerClassName="px-4 pt-1 pb-3"
      ListHeaderComponent={
        <View onLayout={onLayout}>
          {header}
          <CardListItem isFirst isLast={false}>
            <View className="px-4 pt-4 pb-1.5">
              <CardTitle>{t("charts.pointsByRunner")}</CardTitle>
            </View>
          </CardListItem>
        </View>
      }
      renderItem={({ item }) => (
        <CardListItem isFirst={false} isLast={false}>
          <PointsBar row={item} chart={chart} fontSize={size.fontSize} />
        </CardListItem>
      )}
      ListFooterComponent={
        <CardListItem isFirst={false} isLast>
          <View className="h-4" />
        </CardListItem>
      }
    />
  );
}
