import { countAttendance } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { type ScreenProps, useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { NoMatchingRunners, RunnerFilterBar } from "../common/RunnerFilterBar";
import { Screen } from "../common/Screen";
import { ScreenFooter } from "../common/ScreenFooter";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";
import { useRunnerFilter } from "../common/useRunnerFilter";
import { HostEventLoader } from "../events/HostEventLoader";
import { AttendanceRow } from "./AttendanceRow";
import { useAttendance } from "./useAttendance";

const MIN_COLUMN_WIDTH = 360;
const MIN_ROW_HEIGHT = 64;

export function AttendanceScreen({ route }: ScreenProps<"Attendance">): ReactElement {
  return (
    <HostEventLoader eventId={route.params.eventId}>
      {(hostEvent) => <AttendanceList hostEvent={hostEvent} />}
    </HostEventLoader>
  );
}

function AttendanceList({ hostEvent }: { hostEvent: HostEvent }): ReactElement {
  const { t } = useTranslation(["attendance", "common"]);
  const navigation = useRootNavigation();
  const { width, height, fontScale, isTablet } = useLayout();
  const { runners, isSessionRunning, refusal, changeAttendance } = useAttendance(hostEvent);
  const filter = useRunnerFilter(runners);
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const presentCount = countAttendance(runners).present;

  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        subtitle={t("summary", { presentCount, runnerCount: runners.length })}
        help={t("help", { returnObjects: true })}
      />
      <View className={`pt-1 pb-2 ${isTablet ? "px-6" : "px-4"}`}>
        <RunnerFilterBar filter={filter} />
      </View>
      {filter.matchingRunners.length === 0 ? (
        <NoMatchingRunners filter={filter} />
      ) : (
        <FlatList
          // FlatList cannot change numColumns once mounted.
          key={columnCount}
          numColumns={columnCount}
          data={filter.matchingRunners}
          initialNumToRender={Math.ceil(height / MIN_ROW_HEIGHT)}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName={`pb-2 ${isTablet ? "px-5" : "px-3"}`}
          renderItem={({ item }) => (
            <View className="px-1 py-0.5" style={{ width: `${100 / columnCount}%` }}>
              <AttendanceRow
                runner={item}
                isSessionRunning={isSessionRunning}
                hasGroupLabel={filter.groups.length > 1}
                refusalReason={refusal?.runnerId === item.id ? refusal.reason : null}
                onChange={changeAttendance}
              />
            </View>
          )}
        />
      )}
      <ScreenFooter>
        <Button label={t("common:actions.done")} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
