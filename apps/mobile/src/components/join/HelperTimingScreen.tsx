import type { HelperSession } from "@waypick/sync";
import LogOut from "lucide-react-native/icons/log-out";
import Users from "lucide-react-native/icons/users";
import Wifi from "lucide-react-native/icons/wifi";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useStore } from "zustand";

import { type ScreenProps, useRootNavigation } from "../../routes";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { TimingBoard } from "../timing/TimingBoard";
import { ConnectionSheet } from "./ConnectionSheet";
import { HelperSessionLoader } from "./HelperSessionLoader";
import { HelperSyncChip } from "./HelperSyncChip";
import { LeaveSessionSheet } from "./LeaveSessionSheet";

export function HelperTimingScreen({ route }: ScreenProps<"HelperTiming">): ReactElement {
  return (
    <HelperSessionLoader eventId={route.params.eventId}>
      {(session) => <HelperTiming session={session} />}
    </HelperSessionLoader>
  );
}

function HelperTiming({ session }: { session: HelperSession }): ReactElement {
  const { t } = useTranslation("join");
  const navigation = useRootNavigation();
  const status = useStore(session.store, (state) => state.connectionStatus);
  const visibleRunnerIds = useStore(session.store, (state) => state.visibleRunnerIds);
  const [openSheet, setOpenSheet] = useState<"connection" | "leave" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openConnectionSheet = (): void => setOpenSheet("connection");
  const openLeaveSheet = (): void => setOpenSheet("leave");

  return (
    <TimingBoard
      session={session}
      visibleRunnerIds={visibleRunnerIds}
      isCountStale={status !== "online"}
      syncChip={
        <Pressable
          role="button"
          accessibilityHint={t("connection.open")}
          onPress={openConnectionSheet}
          className="min-h-11 justify-center active:opacity-60"
        >
          <HelperSyncChip session={session} />
        </Pressable>
      }
      // Being offline gets no banner: it is routine in a park, and a banner moves the tiles.
      banner={
        (status === "invalidToken" || status === "versionMismatch") && (
          <Banner tone="danger" message={t(`connection.status.${status}`)}>
            <Button
              variant="secondary"
              isCompact
              className="min-w-32 self-end"
              label={t("connection.options")}
              onPress={openConnectionSheet}
            />
          </Banner>
        )
      }
      menuItems={[
        {
          key: "runners",
          label: t("menu.chooseRunners"),
          icon: Users,
          onPress: () => navigation.navigate("HelperSummary", { eventId: session.eventId }),
        },
        {
          key: "connection",
          label: t("menu.connection"),
          icon: Wifi,
          onPress: openConnectionSheet,
        },
        { key: "leave", label: t("menu.leave"), icon: LogOut, onPress: openLeaveSheet },
      ]}
    >
      {openSheet === "connection" && (
        <ConnectionSheet session={session} onClose={closeSheet} onLeave={openLeaveSheet} />
      )}
      {openSheet === "leave" && <LeaveSessionSheet session={session} onClose={closeSheet} />}
    </TimingBoard>
  );
}
