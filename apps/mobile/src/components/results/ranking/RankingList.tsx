import { hasTotals } from "@waypick/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Chip } from "../../common/Chip";
import { Text } from "../../common/Text";
import { useLayout } from "../../common/useLayout";
import { CardListItem } from "../CardListItem";
import { RankBadge } from "../RankBadge";
import { RankingRowFrame } from "./RankingRowFrame";
import { RANKING_LIST_PROPS, type RankingProps, type RankingRowProps } from "./rankingProps";
import { useRankingRowText } from "./useRankingRowText";

const RankingListRow = memo(function RankingListRow({
  result,
  isSelected,
  onSelect,
}: RankingRowProps): ReactElement {
  const { t } = useTranslation("results");
  const { figures, attendanceLabel, accessibilityLabel } = useRankingRowText(result);
  const { isLargeText } = useLayout();
  const summary = hasTotals(result) && (
    <Text size="small" color="secondary">
      {t("ranking.summary", figures)}
    </Text>
  );
  return (
    <RankingRowFrame
      label={accessibilityLabel}
      isSelected={isSelected}
      onPress={() => onSelect(result.runnerId)}
      className="min-h-14.5 justify-center py-2 pr-3.5 pl-2.5"
    >
      <View className="flex-row items-center gap-2.5">
        <RankBadge result={result} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2} className="text-left">
            {result.runner.displayName}
          </Text>
          {!isLargeText && summary}
        </View>
        {attendanceLabel === null ? (
          <Text size="title" weight="bold">
            {figures.grade}
          </Text>
        ) : (
          <Chip label={attendanceLabel} />
        )}
      </View>
      {isLargeText && summary}
    </RankingRowFrame>
  );
});

/** The ranking for a phone or for large text. `header` scrolls with the rows. */
export function RankingList({
  rows,
  header,
  selectedRunnerId,
  onSelect,
}: RankingProps): ReactElement {
  const { t } = useTranslation("results");
  return (
    <FlatList
      {...RANKING_LIST_PROPS}
      data={rows}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Text size="small" color="secondary" className="px-4 pt-3 text-center">
          {t("ranking.hint")}
        </Text>
      }
      contentContainerClassName="px-4 pb-3"
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {index > 0 && <View className="mx-2.5 h-px bg-border" />}
          <RankingListRow
            result={item}
            isSelected={item.runnerId === selectedRunnerId}
            onSelect={onSelect}
          />
        </CardListItem>
      )}
    />
  );
}
