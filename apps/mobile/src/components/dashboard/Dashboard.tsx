import { getMissingRequirements, selectListed } from "@waypick/domain";
import { formatCalendarDate } from "@waypick/i18n";
import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";
import { ConflictBanner } from "../conflicts/ConflictBanner";
import { HostingSection } from "../hosting/HostingSection";
import { CourseSummaryCard } from "./CourseSummaryCard";
import { DashboardFooter } from "./DashboardFooter";
import { MissingSetupBanner } from "./MissingSetupBanner";
import { RunnerSummaryCard } from "./RunnerSummaryCard";
import { StatusCard } from "./StatusCard";

export function Dashboard({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const { t, i18n } = useTranslation(["dashboard", "common"]);
  const { isTablet } = useLayout();
  // Selecting the config alone keeps this screen from re-rendering under the board on each tap.
  const config = useStore(
    hostEvent.store,
    useShallow(({ event, runners, courses }) => ({ event, runners, courses })),
  );
  const { event } = config;
  const runners = selectListed(config.runners);
  const missingRequirements = getMissingRequirements(config);

  const mainColumn = (
    <>
      <StatusCard hostEvent={hostEvent} config={config} />
      <MissingSetupBanner eventId={event.id} missingRequirements={missingRequirements} />
      <ConflictBanner hostEvent={hostEvent} />
      <HostingSection hostEvent={hostEvent} />
    </>
  );
  const courseSummary = <CourseSummaryCard courses={selectListed(config.courses)} />;

  return (
    <Screen>
      <ScreenHeader
        title={event.name}
        subtitle={`${formatCalendarDate(event.date, i18n)} · ${t(`common:activity.${event.activity}`)}`}
        help={t("help", { returnObjects: true })}
      />
      <ScrollView>
        {isTablet ? (
          <View className="w-full max-w-[1120px] gap-4 self-center px-6 pb-4">
            <View className="flex-row gap-4">
              <View className="flex-1 gap-3">{mainColumn}</View>
              <View className="flex-1">{courseSummary}</View>
            </View>
            {runners.length > 0 && <RunnerSummaryCard runners={runners} />}
          </View>
        ) : (
          <View className="gap-3 px-4 pb-4">
            {mainColumn}
            {courseSummary}
          </View>
        )}
      </ScrollView>
      <DashboardFooter event={event} isSetupComplete={missingRequirements.length === 0} />
    </Screen>
  );
}
