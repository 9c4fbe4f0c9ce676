import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../common/Button";
import { GroupFilterControl } from "../../common/GroupFilterControl";
import { SectionLabel } from "../../common/SectionLabel";
import { SegmentedControl } from "../../common/SegmentedControl";
import { Sheet } from "../../common/Sheet";
import { Text } from "../../common/Text";
import type { RankingView } from "./useRankingView";

const SORT_ORDERS = ["rank", "list"] as const;

type RankingOptionsSheetProps = { view: RankingView; onClose: () => void };

export function RankingOptionsSheet({ view, onClose }: RankingOptionsSheetProps): ReactElement {
  const { t } = useTranslation(["results", "common"]);
  return (
    <Sheet
      title={t("options.title")}
      onClose={onClose}
      footer={<Button label={t("common:actions.done")} onPress={onClose} />}
    >
      <View className="gap-2">
        <SectionLabel>{t("options.sort")}</SectionLabel>
        <SegmentedControl
          label={t("options.sort")}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`options.sortOrder.${value}`) }))}
          value={view.sortOrder}
          onChange={view.setSortOrder}
        />
      </View>
      {view.filter.groups.length > 1 && (
        <View className="gap-2">
          <SectionLabel>{t("options.group")}</SectionLabel>
          <GroupFilterControl label={t("options.group")} filter={view.filter} />
          <Text size="small" color="secondary">
            {t("options.groupHint")}
          </Text>
        </View>
      )}
    </Sheet>
  );
}
