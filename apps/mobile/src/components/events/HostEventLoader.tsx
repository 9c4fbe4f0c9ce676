import type { HostEvent } from "@waypick/sync";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";
import { useThemeColors } from "../../theme/ThemeProvider";
import { Screen } from "../common/Screen";
import { DeletedEventView } from "./DeletedEventView";
import { UnreadableEventView } from "./UnreadableEventView";

type HostEventLoaderProps = {
  eventId: string;
  /** Renders the whole screen, `Screen` included. */
  children: (hostEvent: HostEvent) => ReactNode;
};

/** Opens an event for a teacher's screen, and stands in for that screen until it is open. */
export function HostEventLoader({ eventId, children }: HostEventLoaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { eventsStore } = useServices();
  const entry = useStore(eventsStore, (state) => state.entriesById.get(eventId));

  useEffect(() => {
    void eventsStore.getState().openEvent(eventId);
  }, [eventsStore, eventId]);

  if (!entry) return <DeletedEventView />;
  if (entry.hostEvent) return children(entry.hostEvent);
  if (entry.isUnreadable) return <UnreadableEventView entry={entry} />;
  return (
    <Screen>
      <View className="flex-1 items-center justify-center">
        <ActivityIndicator size="large" color={colors.secondary} aria-label={t("loading")} />
      </View>
    </Screen>
  );
}
