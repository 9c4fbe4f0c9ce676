import { type EventSummary, MAX_BACKUP_MEGABYTES } from "@waypick/storage";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { CheckboxRow } from "../common/CheckboxRow";
import { IconButton } from "../common/IconButton";
import { Sheet } from "../common/Sheet";
import { useEventText } from "../events/useEventText";
import { useBackup } from "./useBackup";

type EventCheckboxProps = { summary: EventSummary; isChecked: boolean; onToggle: () => void };

function EventCheckbox({ summary, ...checkboxProps }: EventCheckboxProps): ReactElement {
  const { name, details } = useEventText(summary);
  return <CheckboxRow title={name} subtitle={details} hasDivider {...checkboxProps} />;
}

export function BackupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["settings", "events", "common"]);
  const backup = useBackup();
  const { summaries, excludedIds, selectedCount, refusal, shareStatus } = backup;

  const footer = (
    <>
      {refusal && (
        <Banner
          tone="danger"
          message={
            refusal.reason === "tooLarge"
              ? t("backup.errors.tooLarge", { maxMegabytes: MAX_BACKUP_MEGABYTES })
              : t("backup.errors.invalidEvent", { eventName: refusal.eventName })
          }
        />
      )}
      {(shareStatus === "failed" || shareStatus === "unavailable") && (
        <Banner tone="danger" message={t(`events:shareErrors.${shareStatus}`)} />
      )}
      <Button
        icon={Share}
        label={
          selectedCount > 0 ? t("backup.share", { count: selectedCount }) : t("backup.chooseOne")
        }
        isDisabled={selectedCount === 0}
        isBusy={backup.isWorking}
        onPress={backup.shareBackup}
      />
    </>
  );

  return (
    <Sheet
      title={t("backup.title")}
      subtitle={t("backup.subtitle")}
      onClose={onClose}
      isScrollable={false}
      headerActions={<IconButton icon={X} label={t("common:actions.close")} onPress={onClose} />}
      footer={footer}
    >
      <FlatList
        data={summaries}
        extraData={excludedIds}
        ListHeaderComponent={
          <CheckboxRow
            title={t("backup.all")}
            isChecked={selectedCount === summaries.length}
            onToggle={backup.toggleAll}
          />
        }
        renderItem={({ item }) => (
          <EventCheckbox
            summary={item}
            isChecked={!excludedIds.has(item.id)}
            onToggle={() => backup.toggleEvent(item.id)}
          />
        )}
      />
    </Sheet>
  );
}
