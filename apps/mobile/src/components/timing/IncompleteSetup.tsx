import type { Event } from "@waypick/domain";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useRootNavigation } from "../../routes";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";

export function IncompleteSetup({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation("timing");
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={event.name} help={t("help", { returnObjects: true })} />
      <EmptyState
        icon={ClipboardList}
        title={t("incomplete.title")}
        message={t("incomplete.message")}
      >
        <Button
          label={t("incomplete.action")}
          onPress={() => navigation.navigate("Setup", { eventId: event.id })}
        />
      </EmptyState>
    </Screen>
  );
}
