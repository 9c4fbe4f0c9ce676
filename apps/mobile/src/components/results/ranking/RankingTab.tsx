import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";

import { useRootNavigation } from "../../../routes";
import { useLayout } from "../../common/useLayout";
import { RunEditorSheet, type RunEditorTarget } from "../../runEditor/RunEditorSheet";
import { RunnerPane } from "../detail/RunnerPane";
import { ResultsNotices } from "../ResultsNotices";
import type { ResultsTabProps } from "../resultsTabProps";
import { RankingList } from "./RankingList";
import { RankingTable } from "./RankingTable";
import { RankingToolbar } from "./RankingToolbar";
import { useRankingView } from "./useRankingView";

export function RankingTab({ hostEvent, results }: ResultsTabProps): ReactElement {
  const navigation = useRootNavigation();
  const { isTablet, isTwoPane, isLargeText } = useLayout();
  const view = useRankingView(results.runnerResults);
  const eventId = hostEvent.store.getState().event.id;

  // The selection is stored from the start, so that the pane stays on its runner as ranks change.
  const [selectedRunnerId, setSelectedRunnerId] = useState(view.rows[0]?.runnerId);
  const selectedResult = view.rows.find(({ runnerId }) => runnerId === selectedRunnerId);
  const paneResult = isTwoPane ? (selectedResult ?? view.rows[0]) : undefined;
  // The editor is outside the pane, so that a rotation to portrait keeps what was typed.
  const [editorTarget, setEditorTarget] = useState<RunEditorTarget | null>(null);

  const selectRunner = useCallback(
    (runnerId: string) => {
      setSelectedRunnerId(runnerId);
      if (!isTwoPane) navigation.navigate("RunnerDetail", { eventId, runnerId });
    },
    [isTwoPane, navigation, eventId],
  );

  const Ranking = isTablet && !isLargeText ? RankingTable : RankingList;
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <Ranking
          rows={view.rows}
          selectedRunnerId={paneResult?.runnerId ?? null}
          onSelect={selectRunner}
          header={
            <View className="gap-2.5 pt-1 pb-2.5">
              <ResultsNotices hostEvent={hostEvent} activeRunCount={results.activeRunCount} />
              <RankingToolbar view={view} />
            </View>
          }
        />
      </View>
      {paneResult && (
        <RunnerPane
          hostEvent={hostEvent}
          results={results}
          result={paneResult}
          onEdit={setEditorTarget}
        />
      )}
      <RunEditorSheet
        hostEvent={hostEvent}
        target={editorTarget}
        onClose={() => setEditorTarget(null)}
      />
    </View>
  );
}
