import type { Runner } from "@waypick/domain";
import { type ReactElement, useMemo } from "react";
import { FlatList, View } from "react-native";

import { NoMatchingRunners, RunnerFilterBar } from "../common/RunnerFilterBar";
import { useLayout } from "../common/useLayout";
import { useRunnerFilter } from "../common/useRunnerFilter";
import type { GridLayout } from "./boardLayout";
import { splitIntoRows, TileRow } from "./TileRow";

/** Roughly the share of the window that the rows fill. */
const GRID_HEIGHT_RATIO = 0.65;

type SearchableRunnerGridProps = { runners: readonly Runner[]; grid: GridLayout };

/** The virtualised grid of a long list, under a search field and a group filter. */
export function SearchableRunnerGrid({ runners, grid }: SearchableRunnerGridProps): ReactElement {
  const { height } = useLayout();
  const filter = useRunnerFilter(runners);
  const rows = useMemo(
    () => splitIntoRows(filter.matchingRunners, grid.columnCount),
    [filter.matchingRunners, grid.columnCount],
  );
  const rowHeight = grid.minRowHeight + grid.gap;

  return (
    <View className="flex-1 gap-2">
      <RunnerFilterBar filter={filter} />
      {rows.length === 0 ? (
        <NoMatchingRunners filter={filter} />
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
          initialNumToRender={Math.ceil((height * GRID_HEIGHT_RATIO) / rowHeight)}
          windowSize={2}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={{ flex: 1, margin: -grid.gap / 2 }}
        />
      )}
    </View>
  );
}
