import Timer from "lucide-react-native/icons/timer";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useRootNavigation } from "../../routes";
import type { EventEntry } from "../../stores/eventsStore";
import { useServices } from "../../stores/servicesContext";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { EventCardHeader } from "./EventCardHeader";
import { LiveEventStats } from "./LiveEventStats";
import type { OpenEventSheet } from "./useEventsScreen";

type LiveEventCardProps = { entry: EventEntry; openSheet: OpenEventSheet };

export function LiveEventCard({ entry, openSheet }: LiveEventCardProps): ReactElement {
  const { t } = useTranslation("events");
  const navigation = useRootNavigation();
  const { eventsStore } = useServices();

  useEffect(() => {
    void eventsStore.getState().openEvent(entry.id);
  }, [eventsStore, entry.id]);

  return (
    <View className="overflow-hidden rounded-card border border-accent bg-running">
      <EventCardHeader entry={entry} isLive openSheet={openSheet} />
      <View className="min-h-15.5 flex-row flex-wrap items-center gap-x-6 gap-y-3 px-4 pb-4">
        {entry.hostEvent && <LiveEventStats hostEvent={entry.hostEvent} />}
        {/* Not a Button: the card is amber in both themes, so this stays near-black in both. */}
        <Pressable
          role="button"
          aria-label={t("live.timingFor", { name: entry.summary?.name })}
          onPress={() => navigation.navigate("Timing", { eventId: entry.id })}
          className="ml-auto min-h-11 flex-row items-center gap-2 rounded-button bg-on-accent px-4 py-1 active:opacity-70"
        >
          <Icon glyph={Timer} size={18} color="onBar" />
          <Text weight="semibold" color="onBar">
            {t("live.timing")}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
