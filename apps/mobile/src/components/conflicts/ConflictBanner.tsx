import type { HostEvent } from "@waypick/sync";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useRootNavigation } from "../../routes";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { useConflictCount } from "./useConflictCount";

/** Links to the list of conflicts, and renders nothing while there are none. */
export function ConflictBanner({ hostEvent }: { hostEvent: HostEvent }): ReactNode {
  const { t } = useTranslation("conflicts");
  const navigation = useRootNavigation();
  const count = useConflictCount(hostEvent);
  if (count === 0) return null;

  const eventId = hostEvent.store.getState().event.id;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Conflicts", { eventId })}
      className="min-h-11 flex-row items-center gap-3 rounded-button bg-warning-fill px-3 py-2 active:opacity-70"
    >
      <Icon glyph={ListChecks} color="warning" />
      <View className="flex-1">
        <Text weight="semibold" color="warning">
          {t("count", { count })}
        </Text>
        <Text size="small" weight="medium" color="warning">
          {t("bannerHint")}
        </Text>
      </View>
      <Icon glyph={ChevronRight} color="warning" />
    </Pressable>
  );
}
