import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { GroupFilterControl } from "./GroupFilterControl";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";
import type { RunnerFilter } from "./useRunnerFilter";

export function RunnerFilterBar({ filter }: { filter: RunnerFilter }): ReactElement {
  const { t } = useTranslation("timing");
  return (
    <View className="flex-row items-center gap-2">
      <TextField
        label={t("filter.search")}
        isLabelHidden
        placeholder={t("filter.placeholder")}
        value={filter.query}
        onChangeText={filter.setQuery}
        autoCorrect={false}
        returnKeyType="search"
        selectTextOnFocus
        className="min-w-28 flex-1"
      />
      {filter.query !== "" && (
        <IconButton icon={X} label={t("filter.clearSearch")} onPress={() => filter.setQuery("")} />
      )}
      {filter.groups.length > 1 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" className="max-w-[64%] grow-0">
          <GroupFilterControl label={t("filter.groups")} filter={filter} />
        </ScrollView>
      )}
    </View>
  );
}

export function NoMatchingRunners({ filter }: { filter: RunnerFilter }): ReactElement {
  const { t } = useTranslation("timing");
  return (
    <EmptyState icon={SearchX} title={t("filter.noMatch")} message={t("filter.noMatchMessage")}>
      <Button variant="secondary" label={t("filter.clear")} onPress={filter.clearFilter} />
    </EmptyState>
  );
}
