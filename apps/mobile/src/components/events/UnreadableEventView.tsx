import FileExclamationPoint from "lucide-react-native/icons/file-exclamation-point";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePlatform } from "../../platform";
import { useRootNavigation } from "../../routes";
import type { EventEntry } from "../../stores/eventsStore";
import { useServices } from "../../stores/servicesContext";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { DeleteEventSheet } from "./DeleteEventSheet";
import { useEventText } from "./useEventText";

export function UnreadableEventView({ entry }: { entry: EventEntry }): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const navigation = useRootNavigation();
  const { fileSharing } = usePlatform();
  const { eventsStore } = useServices();
  const { name, details } = useEventText(entry.summary);
  const [hasShareError, setHasShareError] = useState(false);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  async function shareRawValues(): Promise<void> {
    setHasShareError(false);
    try {
      await fileSharing.shareTextFile({
        fileName: `waypick-${entry.id}.json`,
        mimeType: "application/json",
        text: JSON.stringify(await eventsStore.getState().readRawValues(entry.id), null, 2),
      });
    } catch {
      setHasShareError(true);
    }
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
          {hasShareError && <Banner tone="danger" message={t("unreadable.shareFailed")} />}
          <Button icon={Share} label={t("unreadable.share")} onPress={shareRawValues} />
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
