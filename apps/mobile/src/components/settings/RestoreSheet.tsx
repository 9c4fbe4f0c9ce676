import { createEventSummary, type RestoreItem } from "@waypick/storage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Chip } from "../common/Chip";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";
import { useLayout } from "../common/useLayout";
import { useEventText } from "../events/useEventText";

const ACTION_TONES = { add: "success", copy: "warning", skip: "neutral" } as const;

type RestoreSheetProps = {
  fileName: string;
  items: RestoreItem[];
  isWriting: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

function RestoreRow({ item }: { item: RestoreItem }): ReactElement {
  const { t } = useTranslation("settings");
  const { name, details } = useEventText(createEventSummary(item.snapshot.config));
  const actionText = t(`restore.actions.${item.action}`);
  if (useLayout().isLargeText) {
    return <ListRow hasDivider title={name} subtitle={`${details}\n${actionText}`} />;
  }
  const chip = <Chip tone={ACTION_TONES[item.action]} label={actionText} />;
  return <ListRow hasDivider title={name} subtitle={details} trailing={chip} />;
}

export function RestoreSheet({
  fileName,
  items,
  isWriting,
  onConfirm,
  onCancel,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const newItems = items.filter((item) => item.action !== "skip");
  const skippedItems = items.filter((item) => item.action === "skip");
  const hasCopy = newItems.some((item) => item.action === "copy");

  const footer =
    newItems.length === 0 ? (
      <Button variant="secondary" label={t("common:actions.close")} onPress={onCancel} />
    ) : (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("common:actions.cancel")}
          isDisabled={isWriting}
          onPress={onCancel}
        />
        <Button
          label={t("restore.confirm", { count: newItems.length })}
          isBusy={isWriting}
          onPress={onConfirm}
        />
      </ButtonRow>
    );

  return (
    <Sheet
      title={t("restore.title")}
      subtitle={fileName}
      onClose={onCancel}
      isScrollable={false}
      footer={footer}
    >
      <FlatList
        tabIndex={0}
        data={[...newItems, ...skippedItems]}
        keyExtractor={(item) => item.snapshot.config.event.id}
        ListHeaderComponent={
          <View className="pb-3">
            {newItems.length === 0 && <Banner tone="success" message={t("restore.nothingToAdd")} />}
            {hasCopy && <Banner tone="neutral" message={t("restore.copyNote")} />}
          </View>
        }
        renderItem={({ item }) => <RestoreRow item={item} />}
      />
    </Sheet>
  );
}
