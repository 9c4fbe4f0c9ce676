import { hasTotals } from "@waypick/domain";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Card } from "../../common/Card";
import { Chip } from "../../common/Chip";
import { SectionLabel } from "../../common/SectionLabel";
import { Text } from "../../common/Text";
import { useLayout } from "../../common/useLayout";
import { RankBadge } from "../RankBadge";
import { ChoiceChips } from "./ChoiceChips";
import { RankingRowFrame } from "./RankingRowFrame";
import { RANKING_LIST_PROPS, type RankingProps, type RankingRowProps } from "./rankingProps";
import { useRankingRowText } from "./useRankingRowText";

/** `width` is at a font scale of 1. Columns without one share the remaining space. */
const COLUMNS = [
  { name: "rank", width: 44, className: "items-start" },
  { name: "runner", width: null, className: "flex-[4]" },
  { name: "choices", width: null, className: "flex-[5]" },
  { name: "points", width: 56, className: "items-end" },
  { name: "time", width: 72, className: "items-end" },
  { name: "index", width: 56, className: "items-end" },
  { name: "grade", width: 60, className: "items-end" },
] as const;

type ColumnName = (typeof COLUMNS)[number]["name"];

function Cells({ renderCell }: { renderCell: (name: ColumnName) => ReactNode }): ReactNode {
  const { fontScale } = useLayout();
  return COLUMNS.map(({ name, width, className }) => (
    <View key={name} className={className} style={width !== null && { width: width * fontScale }}>
      {renderCell(name)}
    </View>
  ));
}

const RankingTableRow = memo(function RankingTableRow({
  result,
  isSelected,
  onSelect,
}: RankingRowProps): ReactElement {
  const { figures, attendanceLabel, accessibilityLabel } = useRankingRowText(result);
  const cells: Record<ColumnName, ReactNode> = {
    rank: <RankBadge result={result} />,
    runner: (
      <Text weight="semibold" numberOfLines={2} className="text-left">
        {result.runner.displayName}
      </Text>
    ),
    choices: (
      <View className="flex-row items-center gap-2">
        {attendanceLabel !== null && <Chip label={attendanceLabel} />}
        <View className="flex-1">
          <ChoiceChips scoredRuns={result.scoredRuns} />
        </View>
      </View>
    ),
    points: hasTotals(result) && <Text weight="bold">{figures.points}</Text>,
    time: hasTotals(result) && <Text>{figures.time}</Text>,
    index: hasTotals(result) && <Text>{figures.index}</Text>,
    grade: (
      <Text size="heading" weight="bold">
        {figures.grade}
      </Text>
    ),
  };

  return (
    <RankingRowFrame
      label={accessibilityLabel}
      isSelected={isSelected}
      onPress={() => onSelect(result.runnerId)}
      className="mx-2 min-h-12.5 flex-row items-center gap-2 border-border border-b px-2 py-1"
    >
      <Cells renderCell={(name) => cells[name]} />
    </RankingRowFrame>
  );
});

/** The ranking for a tablet. `header` and the column headings stay in view. */
export function RankingTable({
  rows,
  header,
  selectedRunnerId,
  onSelect,
}: RankingProps): ReactElement {
  const { t } = useTranslation("results");
  return (
    <View className="flex-1 px-4 pb-3">
      {header}
      <Card className="flex-1">
        <View aria-hidden className="mx-2 flex-row gap-2 border-border border-b px-2 pt-3.5 pb-2">
          <Cells
            renderCell={(name) => <SectionLabel>{t(`ranking.columns.${name}`)}</SectionLabel>}
          />
        </View>
        <FlatList
          {...RANKING_LIST_PROPS}
          data={rows}
          renderItem={({ item }) => (
            <RankingTableRow
              result={item}
              isSelected={item.runnerId === selectedRunnerId}
              onSelect={onSelect}
            />
          )}
        />
      </Card>
    </View>
  );
}
