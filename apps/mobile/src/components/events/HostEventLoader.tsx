import type { HostEvent } from "@waypick/sync";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import type { EventEntry } from "../../stores/eventsStore";
import { useServices } from "../../stores/servicesContext";
import { useThemeColors } from "../../theme/ThemeProvider";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { UnreadableEventView } from "./UnreadableEventView";
import { useEventText } from "./useEventText";

type HostEventLoaderProps = {
  eventId: string;
  /** Renders the whole screen, `Screen` included. */
  children: (hostEvent: HostEvent) => ReactNode;
};

function LoadingEventView({ entry }: { entry: EventEntry }): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const colors = useThemeColors();
  const { name, details } = useEventText(entry.summary);
  return (
    <Screen>
      <ScreenHeader title={name} subtitle={details} help={t("help", { returnObjects: true })} />
      <View className="flex-1 items-center justify-center">
        <ActivityIndicator size="large" color={colors.secondary} aria-label={t("common:loading")} />
      </View>
    </Screen>
  );
}

/** Opens an event for a teacher's screen, and replaces that screen until it is open. */
export function HostEventLoader({ eventId, children }: HostEventLoaderProps): ReactNode {
  const { eventsStore } = useServices();
  const entry = useStore(eventsStore, (state) => state.entriesById.get(eventId));

  useEffect(() => {
    void eventsStore.getState().openEvent(eventId);
  }, [eventsStore, eventId]);

  // Only the events list and UnreadableEventView delete an event, and the latter then closes.
  if (!entry) return null;
  if (entry.hostEvent) return children(entry.hostEvent);
  return entry.isUnreadable ? (
    <UnreadableEventView entry={entry} />
  ) : (
    <LoadingEventView entry={entry} />
  );
}
