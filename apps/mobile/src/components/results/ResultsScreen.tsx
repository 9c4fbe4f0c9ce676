import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { RunnerResult } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Route from "lucide-react-native/icons/route";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../routes";
import { Screen } from "../common/Screen";
import { createTabOptions, TAB_NAVIGATOR_PROPS } from "../common/TabBar";
import { HostEventLoader } from "../events/HostEventLoader";
import { ChartsTab } from "./charts/ChartsTab";
import { CoursesTab } from "./courses/CoursesTab";
import { NoResults } from "./NoResults";
import { ResultsHeader, type ResultsTabName } from "./ResultsHeader";
import { RankingTab } from "./ranking/RankingTab";
import { useResults } from "./useResults";

const Tabs = createBottomTabNavigator<Record<ResultsTabName, undefined>>();

const TABS = [
  { name: "ranking", icon: Trophy, Content: RankingTab },
  { name: "courses", icon: Route, Content: CoursesTab },
  { name: "charts", icon: ChartColumn, Content: ChartsTab },
] as const;

/** A void run is enough to show the ranking, because it is restored from its runner's detail. */
function hasEndedRun({ scoredRuns, unscoredRuns }: RunnerResult): boolean {
  return scoredRuns.length > 0 || unscoredRuns.some(({ runSec }) => runSec !== null);
}

function ResultsTabs({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const { t } = useTranslation("results");
  const { event, results } = useResults(hostEvent);
  const hasResults = results.runnerResults.some(hasEndedRun);
  const tabProps = { hostEvent, results };

  return (
    <Screen hasTabBar>
      <Tabs.Navigator
        {...TAB_NAVIGATOR_PROPS}
        layout={({ state, children }) => (
          <>
            <ResultsHeader
              event={event}
              presentRunnerCount={results.presentRunnerCount}
              tabName={TABS[state.index]?.name ?? "ranking"}
              canExport={hasResults}
            />
            {children}
          </>
        )}
      >
        {TABS.map(({ name, icon, Content }) => (
          <Tabs.Screen key={name} name={name} options={createTabOptions(t(`tabs.${name}`), icon)}>
            {() => (hasResults ? <Content {...tabProps} /> : <NoResults {...tabProps} />)}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </Screen>
  );
}

export function ResultsScreen({ route }: ScreenProps<"Results">): ReactElement {
  return (
    <HostEventLoader eventId={route.params.eventId}>
      {(hostEvent) => <ResultsTabs hostEvent={hostEvent} />}
    </HostEventLoader>
  );
}
