import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import Wifi from "lucide-react-native/icons/wifi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Logo } from "../common/Logo";
import { Screen } from "../common/Screen";
import { ScreenFooter } from "../common/ScreenFooter";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";
import { useJoinedSessionCount } from "../join/useHelperSession";
import { DeleteEventSheet } from "./DeleteEventSheet";
import { EmptyIllustration } from "./EmptyIllustration";
import { EventList } from "./EventList";
import { EventMenuSheet } from "./EventMenuSheet";
import { useEventsScreen } from "./useEventsScreen";

export function EventsScreen(): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const navigation = useRootNavigation();
  const { isTablet, isSmallPhone } = useLayout();
  const { rows, columnCount, sheet, openSheet, setOpenSwipeable, closeSheet, duplicateEvent } =
    useEventsScreen();
  const hasJoinedSessions = useJoinedSessionCount() > 0;
  const isEmpty = rows.length === 0 && !hasJoinedSessions;
  const openSetup = (): void => navigation.navigate("Setup", {});

  return (
    <Screen>
      <ScreenHeader
        title={t("common:appName")}
        isTitleLarge
        help={t("help", { returnObjects: true })}
        leading={
          <View className="pl-2">
            <Logo size={34} />
          </View>
        }
        actions={
          <IconButton
            icon={Settings}
            label={t("settings")}
            onPress={() => navigation.navigate("Settings")}
          />
        }
      />

      {isEmpty ? (
        <EmptyState
          illustration={<EmptyIllustration width={isTablet ? 380 : 276} />}
          title={t("empty.title")}
          message={t("empty.message")}
        >
          <Button label={t("empty.create")} className="min-w-32" onPress={openSetup} />
        </EmptyState>
      ) : (
        <EventList
          rows={rows}
          columnCount={columnCount}
          hasJoinedSessions={hasJoinedSessions}
          setOpenSwipeable={setOpenSwipeable}
          openSheet={openSheet}
        />
      )}

      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isSmallPhone ? undefined : Wifi}
            label={t("joinSession")}
            onPress={() => navigation.navigate("Join", {})}
          />
          <Button
            variant={isEmpty ? "secondary" : "primary"}
            icon={isSmallPhone ? undefined : Plus}
            label={t("newEvent")}
            onPress={openSetup}
          />
        </ButtonRow>
      </ScreenFooter>

      {sheet?.type === "menu" && (
        <EventMenuSheet entry={sheet.entry} openSheet={openSheet} onClose={closeSheet} />
      )}
      {sheet?.type === "duplicate" && (
        <ConfirmSheet
          title={t("duplicate.title", { name: sheet.entry.summary?.name })}
          message={t("duplicate.message")}
          confirmLabel={t("menu.duplicate")}
          onConfirm={() => duplicateEvent(sheet.entry.id)}
          onCancel={closeSheet}
        />
      )}
      {sheet?.type === "delete" && (
        <DeleteEventSheet entry={sheet.entry} onCancel={closeSheet} onDeleted={closeSheet} />
      )}
    </Screen>
  );
}
