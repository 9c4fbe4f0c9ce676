import { type ReactElement, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useLayout } from "../common/useLayout";
import { ActionRow } from "./ActionRow";
import { PhoneCourseChoice, PhoneSummary, TabletSummary } from "./BoardPanes";
import { useBoardView } from "./boardContext";
import { getBoardLayout } from "./boardLayout";
import type { RunListsProps } from "./RunLists";
import { RunnerGrid } from "./RunnerGrid";

type BoardBodyProps = RunListsProps & { statusRow: ReactNode };

export function BoardBody({ statusRow, ...paneProps }: BoardBodyProps): ReactElement {
  const { width, height, fontScale, isTablet, isPhoneLandscape } = useLayout();
  const runnerCount = useBoardView((view) => view.runners.length);
  const { padding, sidePanelWidth, grid } = useMemo(
    () => getBoardLayout({ width, height, fontScale, isTablet }, runnerCount),
    [width, height, fontScale, isTablet, runnerCount],
  );

  if (!isTablet) {
    const summary = <PhoneSummary {...paneProps} />;
    return (
      <View className="flex-1 gap-2 pb-2" style={{ paddingHorizontal: padding }}>
        {!isPhoneLandscape && summary}
        <RunnerGrid grid={grid} />
        <View className="flex-row items-center gap-2">
          {isPhoneLandscape && <View className="flex-1">{summary}</View>}
          <View className="flex-1">
            <ActionRow>{statusRow}</ActionRow>
          </View>
        </View>
        <PhoneCourseChoice />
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
