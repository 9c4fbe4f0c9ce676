import { formatCalendarDate } from "@waypick/i18n";
import type { HelperSession } from "@waypick/sync";
import Timer from "lucide-react-native/icons/timer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { type ScreenProps, useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { Screen } from "../common/Screen";
import { ScreenFooter } from "../common/ScreenFooter";
import { ScreenHeader } from "../common/ScreenHeader";
import { Text } from "../common/Text";
import { useLayout } from "../common/useLayout";
import { EventSummaryCard } from "./EventSummaryCard";
import { GroupPicker } from "./GroupPicker";
import { HelperSessionLoader } from "./HelperSessionLoader";
import { RunnerCheckbox } from "./RunnerCheckbox";
import { useRunnerSelection } from "./useRunnerSelection";

export function HelperSummaryScreen({ route }: ScreenProps<"HelperSummary">): ReactElement {
  return (
    <HelperSessionLoader eventId={route.params.eventId}>
      {(session) => <HelperSummary session={session} />}
    </HelperSessionLoader>
  );
}

function HelperSummary({ session }: { session: HelperSession }): ReactElement {
  const { t, i18n } = useTranslation(["join", "common"]);
  const navigation = useRootNavigation();
  const { isTablet, isTwoPane, isLargeText } = useLayout();
  const event = useStore(session.store, (state) => state.event);
  const { runners, selection, selectedCount, setSelection, onToggleRunner, saveSelection } =
    useRunnerSelection(session);
  const isSelectionEmpty = selection !== null && selectedCount === 0;
  const columnCount = (isTablet ? 3 : 2) - (isLargeText ? 1 : 0);

  const summaryCard = <EventSummaryCard session={session} runnerCount={runners.length} />;
  const listHeader = (
    <View className="gap-3 px-1 pb-2">
      {!isTwoPane && summaryCard}
      <View className="pt-2">
        <Text role="heading" size="heading" weight="semibold">
          {t("summary.selectionTitle")}
        </Text>
        <Text size="small" color="secondary" aria-live="polite">
          {runners.length === 0
            ? t("summary.noRunners")
            : t("summary.selectionCount", { selectedCount, runnerCount: runners.length })}
        </Text>
      </View>
      <GroupPicker runners={runners} selection={selection} onChange={setSelection} />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title={event.name}
        subtitle={`${formatCalendarDate(event.date, i18n)} · ${t(`common:activity.${event.activity}`)}`}
        help={t("summary.help", { returnObjects: true })}
      />
      <View
        className={`flex-1 flex-row ${isTwoPane ? "w-full max-w-[1180px] self-center pl-6 pr-2" : ""}`}
      >
        {isTwoPane && (
          <View className="w-2/5">
            <ScrollView tabIndex={0}>{summaryCard}</ScrollView>
          </View>
        )}
        <FlatList
          className="flex-1"
          // FlatList cannot change numColumns while it is mounted.
          key={columnCount}
          numColumns={columnCount}
          data={runners}
          extraData={selection}
          contentContainerClassName="w-full max-w-[720px] self-center px-3 pb-2"
          ListHeaderComponent={listHeader}
          renderItem={({ item: runner }) => (
            <View className="p-1" style={{ width: `${100 / columnCount}%` }}>
              <RunnerCheckbox
                runner={runner}
                isSelected={selection?.has(runner.id) ?? true}
                onToggle={onToggleRunner}
              />
            </View>
          )}
        />
      </View>
      <ScreenFooter>
        <Button
          icon={isSelectionEmpty ? undefined : Timer}
          label={t(isSelectionEmpty ? "summary.selectionEmpty" : "summary.openTiming")}
          isDisabled={isSelectionEmpty}
          onPress={() => {
            saveSelection();
            navigation.popTo("HelperTiming", { eventId: event.id });
          }}
        />
      </ScreenFooter>
    </Screen>
  );
}
