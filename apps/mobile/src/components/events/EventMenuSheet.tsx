import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRootNavigation } from "../../routes";
import type { EventEntry } from "../../stores/eventsStore";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { Sheet } from "../common/Sheet";
import type { OpenEventSheet } from "./useEventsScreen";
import { useEventText } from "./useEventText";

type EventMenuSheetProps = { entry: EventEntry; openSheet: OpenEventSheet; onClose: () => void };

export function EventMenuSheet({ entry, openSheet, onClose }: EventMenuSheetProps): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const navigation = useRootNavigation();
  const { name, details } = useEventText(entry.summary);

  function openTemplateSetup(): void {
    onClose();
    navigation.navigate("Setup", { templateEventId: entry.id });
  }

  return (
    <Sheet
      title={name}
      subtitle={details}
      onClose={onClose}
      // The footer also keeps the Delete row away from where the next sheet confirms it.
      footer={<Button variant="secondary" label={t("common:actions.close")} onPress={onClose} />}
    >
      <View>
        {!entry.isUnreadable && (
          <>
            <ListRow
              hasDivider
              icon={Copy}
              title={t("menu.duplicate")}
              subtitle={t("menu.duplicateHint")}
              onPress={() => openSheet("duplicate", entry)}
            />
            <ListRow
              hasDivider
              icon={Users}
              title={t("menu.template")}
              subtitle={t("menu.templateHint")}
              onPress={openTemplateSetup}
            />
          </>
        )}
        <ListRow
          hasDivider
          isDestructive
          icon={Trash}
          title={t("common:actions.delete")}
          onPress={() => openSheet("delete", entry)}
        />
      </View>
    </Sheet>
  );
}
