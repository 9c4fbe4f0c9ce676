import { formatCalendarDate } from "@waypick/i18n";
import type { HelperSession } from "@waypick/sync";
import Tablet from "lucide-react-native/icons/tablet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { useRootNavigation } from "../../routes";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { HelperSyncChip } from "./HelperSyncChip";

type JoinedSessionCardProps = { session: HelperSession; isActive: boolean };

export function JoinedSessionCard({ session, isActive }: JoinedSessionCardProps): ReactElement {
  const { t, i18n } = useTranslation("join");
  const navigation = useRootNavigation();
  const event = useStore(session.store, (state) => state.event);
  const hasPendingUpserts = useStore(session.store, (state) => state.pendingCount > 0);
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => navigation.navigate("HelperTiming", { eventId: event.id })}
        className="flex-row items-center gap-3 p-3.5 active:opacity-60"
      >
        <View className="h-11 w-11 items-center justify-center rounded-tile bg-background">
          <Icon glyph={Tablet} size={22} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text size="heading" weight="semibold" numberOfLines={2}>
            {event.name}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text size="small" color="secondary">
              {t("joined.subtitle", { date: formatCalendarDate(event.date, i18n) })}
            </Text>
            {(isActive || hasPendingUpserts) && <HelperSyncChip session={session} />}
          </View>
        </View>
      </Pressable>
    </Card>
  );
}
