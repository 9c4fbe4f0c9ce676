import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { useLayout } from "../../common/useLayout";
import { ResultsNotices } from "../ResultsNotices";
import type { ResultsTabProps } from "../resultsTabProps";
import { ChoiceDistributionCard } from "./ChoiceDistributionCard";
import { PointsByRunnerList } from "./PointsByRunnerList";

const TWO_PANE_PLOT_HEIGHT_RATIO = 0.52;

export function ChartsTab({ hostEvent, results }: ResultsTabProps): ReactElement {
  const { isTwoPane, height } = useLayout();
  const overview = (
    <View className="gap-2.5 pb-2.5">
      <ResultsNotices hostEvent={hostEvent} activeRunCount={results.activeRunCount} />
      <ChoiceDistributionCard
        courseResults={results.courseResults}
        plotHeight={isTwoPane ? height * TWO_PANE_PLOT_HEIGHT_RATIO : undefined}
      />
    </View>
  );

  if (!isTwoPane) {
    return <PointsByRunnerList runnerResults={results.runnerResults} header={overview} />;
  }
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <ScrollView tabIndex={0} contentContainerClassName="pt-1 pl-4">
          {overview}
        </ScrollView>
      </View>
      <View className="flex-1">
        <PointsByRunnerList runnerResults={results.runnerResults} />
      </View>
    </View>
  );
}
