import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { SectionLabel } from "../common/SectionLabel";

type ListToolbarProps = {
  label: string;
  rowCount: number;
  isReordering: boolean;
  onReorderingChange: (isReordering: boolean) => void;
  onSort?: () => void;
};

export function ListToolbar({
  label,
  rowCount,
  isReordering,
  onReorderingChange,
  onSort,
}: ListToolbarProps): ReactElement {
  const { t } = useTranslation(["setup", "common"]);
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <View className="min-h-11 justify-center">
        <SectionLabel>{label}</SectionLabel>
      </View>
      <View className="-mx-3.5 flex-row flex-wrap">
        {isReordering && onSort && (
          <Button
            isCompact
            variant="plain"
            icon={ArrowDownAZ}
            label={t("reorder.sort")}
            accessibilityLabel={t("reorder.sortLabel")}
            onPress={onSort}
          />
        )}
        {(isReordering || rowCount > 1) && (
          <Button
            isCompact
            variant="plain"
            icon={isReordering ? Check : ArrowUpDown}
            label={isReordering ? t("common:actions.done") : t("reorder.start")}
            onPress={() => onReorderingChange(!isReordering)}
          />
        )}
      </View>
    </View>
  );
}
