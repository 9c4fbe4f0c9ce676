import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { EventEntry } from "../../stores/eventsStore";
import { Card } from "../common/Card";
import { SectionLabel } from "../common/SectionLabel";
import { JoinedSessionList } from "../join/JoinedSessionList";
import { EventCardHeader } from "./EventCardHeader";
import type { EventListRow } from "./eventListRows";
import { LiveEventCard } from "./LiveEventCard";
import { SwipeableEvent } from "./SwipeableEvent";
import type { OpenEventSheet } from "./useEventsScreen";

type EventListProps = {
  rows: EventListRow[];
  columnCount: number;
  hasJoinedSessions: boolean;
  openSheet: OpenEventSheet;
};

type EventCardProps = { entry: EventEntry; isLive: boolean; openSheet: OpenEventSheet };

const EventCard = memo(function EventCard({ entry, isLive, openSheet }: EventCardProps) {
  return (
    <SwipeableEvent entry={entry} openSheet={openSheet}>
      {isLive ? (
        <LiveEventCard entry={entry} openSheet={openSheet} />
      ) : (
        <Card>
          <EventCardHeader entry={entry} openSheet={openSheet} />
        </Card>
      )}
    </SwipeableEvent>
  );
});

export function EventList({
  rows,
  columnCount,
  hasJoinedSessions,
  openSheet,
}: EventListProps): ReactElement {
  const { t } = useTranslation("events");

  function renderRow({ item, index }: { item: EventListRow; index: number }): ReactElement {
    switch (item.type) {
      case "header":
        return (
          <View role="heading" accessible className={index === 0 ? "pb-2" : "pt-3 pb-2"}>
            <SectionLabel>{t(`sections.${item.key}`)}</SectionLabel>
          </View>
        );
      case "live":
        return (
          <View className="pb-2.5">
            <EventCard entry={item.entry} isLive openSheet={openSheet} />
          </View>
        );
      case "events":
        return (
          <View className="flex-row gap-2.5 pb-2.5">
            {item.entries.map((entry) => (
              <View key={entry.id} className="flex-1">
                <EventCard entry={entry} isLive={false} openSheet={openSheet} />
              </View>
            ))}
            {item.entries.length < columnCount && <View className="flex-1" />}
          </View>
        );
    }
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        hasJoinedSessions ? (
          <View className="pb-5">
            <JoinedSessionList />
          </View>
        ) : null
      }
      windowSize={5}
      contentContainerClassName={`w-full self-center px-4 pb-2 ${columnCount > 1 ? "max-w-[1080px]" : "max-w-[720px]"}`}
    />
  );
}
