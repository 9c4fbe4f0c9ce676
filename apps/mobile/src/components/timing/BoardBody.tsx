import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useLayout } from "../common/useLayout";
import { ActionRow } from "./ActionRow";
import { PhoneSummary, TabletSummary } from "./BoardPanes";
import { useBoardView } from "./boardContext";
import { getBoardLayout } from "./boardLayout";
import type { RunListsProps } from "./RunLists";
import { RunnerGrid } from "./RunnerGrid";
import { useHasSidePanel } from "./useHasSidePanel";

type BoardBodyProps = RunListsProps & { statusRow: ReactNode };

export function BoardBody({ statusRow, ...paneProps }: BoardBodyProps): ReactElement {
  const { width, height, fontScale } = useLayout();
  const hasSidePanel = useHasSidePanel();
  const runnerCount = useBoardView((view) => view.runners.length);
  const { padding, sidePanelWidth, grid } = useMemo(
    () => getBoardLayout({ width, height, fontScale, hasSidePanel }, runnerCount),
    [width, height, fontScale, hasSidePanel, runnerCount],
  );

  if (!hasSidePanel) {
    return (
      <View className="flex-1 gap-2 pb-2" style={{ paddingHorizontal: padding }}>
        <PhoneSummary {...paneProps} />
        <RunnerGrid grid={grid} />
        <ActionRow>{statusRow}</ActionRow>
      </View>
    );
  }
  return (
    <View className="flex-1 flex-row" style={{ padding, paddingTop: 0, gap: padding }}>
      <View className="flex-1">
        <RunnerGrid grid={grid} />
      </View>
      <View className="gap-2.5" style={{ width: sidePanelWidth }}>
        <TabletSummary {...paneProps} />
        <ActionRow>{statusRow}</ActionRow>
      </View>
    </View>
  );
}
