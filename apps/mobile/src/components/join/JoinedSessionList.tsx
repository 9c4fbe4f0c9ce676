import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../../stores/servicesContext";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { SectionLabel } from "../common/SectionLabel";
import { JoinedSessionCard } from "./JoinedSessionCard";

/** The events that this device has joined as a helper. */
export function JoinedSessionList(): ReactNode {
  const { t } = useTranslation("join");
  const { helperClient } = useServices();
  const { sessions, unreadableEventIds } = useStore(helperClient.store);
  const [eventIdToRemove, setEventIdToRemove] = useState<string | null>(null);
  if (sessions.length === 0 && unreadableEventIds.length === 0) return null;

  return (
    <View className="gap-2">
      <SectionLabel>{t("joined.title")}</SectionLabel>
      {sessions.map((session, index) => (
        <JoinedSessionCard key={session.eventId} session={session} isActive={index === 0} />
      ))}
      {unreadableEventIds.map((eventId) => (
        <Banner
          key={eventId}
          tone="warning"
          title={t("unreadable.title")}
          message={t("unreadable.message")}
        >
          <Button
            variant="danger"
            isCompact
            label={t("unreadable.remove")}
            onPress={() => setEventIdToRemove(eventId)}
          />
        </Banner>
      ))}
      {eventIdToRemove !== null && (
        <ConfirmSheet
          title={t("unreadable.confirmTitle")}
          message={t("unreadable.confirmMessage")}
          confirmLabel={t("unreadable.confirm")}
          isDestructive
          onCancel={() => setEventIdToRemove(null)}
          onConfirm={() => {
            setEventIdToRemove(null);
            void helperClient.leaveEvent(eventIdToRemove);
          }}
        />
      )}
    </View>
  );
}
