import { type Runner, selectListed } from "@waypick/domain";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, View } from "react-native";

import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { NoMatchingRunners, RunnerFilterBar } from "../common/RunnerFilterBar";
import { SectionLabel } from "../common/SectionLabel";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { useRunnerFilter } from "../common/useRunnerFilter";

export function RunnerField({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("runEditor");
  return (
    <View className="gap-2">
      <SectionLabel>{t("form.runner")}</SectionLabel>
      <Pressable
        role="button"
        aria-label={t("form.runnerLabel", { name })}
        onPress={onPress}
        className="min-h-13 flex-row items-center gap-2 rounded-button border border-border-strong px-3 py-1 active:opacity-60"
      >
        <Text className="flex-1">{name}</Text>
        <Icon glyph={ChevronDown} color="secondary" />
      </Pressable>
    </View>
  );
}

type RunnerPickerSheetProps = {
  runners: readonly Runner[];
  selectedRunnerId: string;
  onSelect: (runnerId: string) => void;
  onClose: () => void;
};

export function RunnerPickerSheet({
  runners,
  selectedRunnerId,
  onSelect,
  onClose,
}: RunnerPickerSheetProps): ReactElement {
  const { t } = useTranslation(["runEditor", "common"]);
  const candidates = useMemo(
    () => selectListed(runners).filter((runner) => runner.attendance !== "absent"),
    [runners],
  );
  const filter = useRunnerFilter(candidates);

  return (
    <Sheet
      title={t("form.pickRunner")}
      onClose={onClose}
      isScrollable={false}
      footer={<Button variant="secondary" label={t("common:actions.cancel")} onPress={onClose} />}
    >
      <RunnerFilterBar filter={filter} />
      <View className="h-96 shrink pt-2">
        {filter.matchingRunners.length === 0 ? (
          <NoMatchingRunners filter={filter} />
        ) : (
          <FlatList
            data={filter.matchingRunners}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item, index }) => (
              <ListRow
                title={item.displayName}
                subtitle={(filter.groups.length > 1 && item.group) || undefined}
                hasDivider={index > 0}
                trailing={item.id === selectedRunnerId && <Icon glyph={Check} />}
                onPress={() => onSelect(item.id)}
              />
            )}
          />
        )}
      </View>
    </Sheet>
  );
}
