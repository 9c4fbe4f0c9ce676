import { createFileName } from "@waypick/reports";
import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRootNavigation } from "../../routes";
import type { EventEntry } from "../../stores/eventsStore";
import { useServices } from "../../stores/servicesContext";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { useShareFile } from "../export/useShareFile";
import { DeleteEventSheet } from "./DeleteEventSheet";
import { useEventText } from "./useEventText";

export function UnreadableEventView({ entry }: { entry: EventEntry }): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const navigation = useRootNavigation();
  const { eventsStore } = useServices();
  const { name, details } = useEventText(entry.summary);
  const { status, shareFile } = useShareFile();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  async function shareRawValues(): Promise<void> {
    const rawValues = await eventsStore.getState().readRawValues(entry.id);
    await shareFile(() => ({
      fileName: createFileName([name, t("unreadable.fileName")], "json"),
      mimeType: "application/json",
      text: JSON.stringify(rawValues, null, 2),
    }));
  }

  return (
    <Screen>
      <ScreenHeader
        title={name}
        subtitle={entry.summary ? details : undefined}
        help={t("unreadable.help", { returnObjects: true })}
      />
      <EmptyState
        icon={FileExclamationPoint}
        title={t("unreadable.title")}
        message={t("unreadable.message")}
      >
        <View className="w-full max-w-90 gap-2">
          {(status === "failed" || status === "unavailable") && (
            <Banner tone="danger" message={t(`shareErrors.${status}`)} />
          )}
          <Button
            icon={Share}
            label={t("unreadable.share")}
            isBusy={status === "working"}
            onPress={shareRawValues}
          />
          <Button
            variant="danger"
            icon={Trash}
            label={t("common:actions.delete")}
            onPress={() => setIsDeleteOpen(true)}
          />
        </View>
      </EmptyState>
      {isDeleteOpen && (
        <DeleteEventSheet
          entry={entry}
          onCancel={() => setIsDeleteOpen(false)}
          onDeleted={() => navigation.popToTop()}
        />
      )}
    </Screen>
  );
}
