import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EventEntry } from "../../stores/eventsStore";
import { useServices } from "../../stores/servicesContext";
import { Banner } from "../common/Banner";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { UnsyncedHelperBanner } from "../hosting/UnsyncedHelperBanner";
import { useEventText } from "./useEventText";

type DeleteEventSheetProps = { entry: EventEntry; onCancel: () => void; onDeleted: () => void };

export function DeleteEventSheet({
  entry,
  onCancel,
  onDeleted,
}: DeleteEventSheetProps): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const { eventsStore } = useServices();
  const { name, details } = useEventText(entry.summary);

  function deleteEvent(): void {
    void eventsStore.getState().deleteEvent(entry.id);
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t("delete.title", { name })}
      subtitle={entry.summary ? details : undefined}
      message={t("delete.message")}
      confirmLabel={t("common:actions.delete")}
      isDestructive
      onConfirm={deleteEvent}
      onCancel={onCancel}
    >
      {entry.summary?.status === "running" && (
        <Banner tone="warning" message={t("delete.running")} />
      )}
      <UnsyncedHelperBanner eventId={entry.id} />
    </ConfirmSheet>
  );
}
