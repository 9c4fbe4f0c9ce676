import { type Runner, splitIntoChunks } from "@waypick/domain";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { GridLayout } from "./boardLayout";
import { RunnerTile } from "./RunnerTile";

/** Returns the runner ids of each row. */
export function splitIntoRows(runners: readonly Runner[], columnCount: number): string[][] {
  return splitIntoChunks(
    runners.map((runner) => runner.id),
    columnCount,
  );
}

type TileRowProps = { runnerIds: readonly string[]; grid: GridLayout };

export const TileRow = memo(function TileRow({ runnerIds, grid }: TileRowProps): ReactElement {
  const { columnCount, gap, minRowHeight, maxRowHeight } = grid;
  return (
    <View
      className="flex-1 flex-row"
      style={{ minHeight: minRowHeight + gap, maxHeight: maxRowHeight + gap }}
    >
      {runnerIds.map((runnerId) => (
        <View key={runnerId} style={{ width: `${100 / columnCount}%` }}>
          <RunnerTile runnerId={runnerId} grid={grid} />
        </View>
      ))}
    </View>
  );
});
