import Users from "lucide-react-native/icons/users";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { EmptyState } from "../common/EmptyState";
import { useBoardView } from "./boardContext";
import { type GridLayout, MAX_UNSCROLLED_RUNNER_COUNT } from "./boardLayout";
import { SearchableRunnerGrid } from "./SearchableRunnerGrid";
import { splitIntoRows, TileRow } from "./TileRow";

export const RunnerGrid = memo(function RunnerGrid({ grid }: { grid: GridLayout }): ReactElement {
  const { t } = useTranslation("timing");
  const runners = useBoardView((view) => view.runners.map((entry) => entry.runner));
  if (runners.length === 0) {
    return <EmptyState icon={Users} title={t("empty.title")} message={t("empty.message")} />;
  }
  if (runners.length > MAX_UNSCROLLED_RUNNER_COUNT) {
    return <SearchableRunnerGrid runners={runners} grid={grid} />;
  }

  return (
    // Scrolls only under large text or on a very small screen.
    <ScrollView
      alwaysBounceVertical={false}
      style={{ flex: 1, margin: -grid.gap / 2 }}
      contentContainerClassName="grow"
    >
      {splitIntoRows(runners, grid.columnCount).map((row) => (
        <TileRow key={row[0]} runnerIds={row} grid={grid} />
      ))}
    </ScrollView>
  );
});
