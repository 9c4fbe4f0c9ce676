import { foldText, type Runner } from "@waypick/domain";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, View } from "react-native";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { SegmentedControl } from "../common/SegmentedControl";
import { TextField } from "../common/TextField";
import { useLayout } from "../common/useLayout";
import type { GridLayout } from "./boardLayout";
import { splitIntoRows, TileRow } from "./TileRow";

const NO_GROUP = "";

function filterRunnerIds(
  runners: readonly Runner[],
  query: string,
  group: string | null,
): string[] {
  const terms = foldText(query).split(/\s+/);
  return runners
    .filter((runner) => group === null || (runner.group ?? NO_GROUP) === group)
    .filter((runner) => terms.every((term) => foldText(runner.displayName).includes(term)))
    .map((runner) => runner.id);
}

type SearchableRunnerGridProps = { runners: readonly Runner[]; grid: GridLayout };

/** The virtualised grid of a long list, under a search field and a group filter. */
export function SearchableRunnerGrid({ runners, grid }: SearchableRunnerGridProps): ReactElement {
  const { t } = useTranslation(["timing", "common"]);
  const { height } = useLayout();
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<string | null>(null);
  const groups = [...new Set(runners.map((runner) => runner.group ?? NO_GROUP))];
  const rows = useMemo(
    () => splitIntoRows(filterRunnerIds(runners, query, group), grid.columnCount),
    [runners, query, group, grid.columnCount],
  );
  const rowHeight = grid.minRowHeight + grid.gap;

  function clearFilters(): void {
    setQuery("");
    setGroup(null);
  }

  return (
    <View className="flex-1 gap-2">
      <View className="flex-row items-center gap-2">
        <TextField
          label={t("filter.search")}
          isLabelHidden
          placeholder={t("filter.placeholder")}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          clearButtonMode="always"
          returnKeyType="search"
          selectTextOnFocus
          className="min-w-28 flex-1"
        />
        {groups.length > 1 && (
          <ScrollView horizontal keyboardShouldPersistTaps="handled" className="max-w-[64%] grow-0">
            <SegmentedControl
              label={t("filter.groups")}
              options={[
                { value: null, label: t("common:allGroups") },
                ...groups.map((value) => ({ value, label: value || t("common:noGroup") })),
              ]}
              value={group}
              onChange={setGroup}
            />
          </ScrollView>
        )}
      </View>
      {rows.length === 0 ? (
        <EmptyState icon={SearchX} title={t("filter.noMatch")} message={t("filter.noMatchMessage")}>
          <Button variant="secondary" label={t("filter.clear")} onPress={clearFilters} />
        </EmptyState>
      ) : (
        <FlatList
          data={rows}
          renderItem={({ item }) => <TileRow runnerIds={item} grid={grid} />}
          keyExtractor={(row) => row.join()}
          getItemLayout={(_rows, index) => ({
            length: rowHeight,
            offset: rowHeight * index,
            index,
          })}
          initialNumToRender={Math.floor(height / rowHeight) - 1}
          windowSize={2}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={{ flex: 1, margin: -grid.gap / 2 }}
        />
      )}
    </View>
  );
}
