import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import type { EventEntry } from "../../stores/eventsStore";
import { Card } from "../common/Card";
import { SectionLabel } from "../common/SectionLabel";
import { useLayout } from "../common/useLayout";
import { JoinedSessionList } from "../join/JoinedSessionList";
import { EventCardHeader } from "./EventCardHeader";
import type { EventListRow } from "./eventListRows";
import { LiveEventCard } from "./LiveEventCard";
import { SwipeableEvent } from "./SwipeableEvent";
import type { OpenEventSheet } from "./useEventsScreen";
import type { SetOpenSwipeable } from "./useOpenSwipeable";

type EventCallbacks = { openSheet: OpenEventSheet; setOpenSwipeable: SetOpenSwipeable };

type EventListProps = EventCallbacks & {
  rows: EventListRow[];
  columnCount: number;
  hasJoinedSessions: boolean;
};

type EventCardProps = EventCallbacks & { entry: EventEntry; isLive: boolean };

const EventCard = memo(function EventCard({
  entry,
  isLive,
  openSheet,
  setOpenSwipeable,
}: EventCardProps): ReactElement {
  return (
    <SwipeableEvent entry={entry} openSheet={openSheet} setOpenSwipeable={setOpenSwipeable}>
      {isLive ? (
        <LiveEventCard entry={entry} openSheet={openSheet} />
      ) : (
        <Card className="grow justify-center">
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
  ...callbacks
}: EventListProps): ReactElement {
  const { t } = useTranslation("events");
  const { isTablet } = useLayout();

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
            <EventCard entry={item.entry} isLive {...callbacks} />
          </View>
        );
      case "events":
        return (
          <View className="flex-row gap-2.5 pb-2.5">
            {item.entries.map((entry) => (
              <View key={entry.id} className="flex-1">
                <EventCard entry={entry} isLive={false} {...callbacks} />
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
      initialNumToRender={8}
      windowSize={5}
      onScrollBeginDrag={() => callbacks.setOpenSwipeable(null)}
      contentContainerClassName={`pb-2 ${isTablet ? "px-6" : "px-4"}`}
    />
  );
}
