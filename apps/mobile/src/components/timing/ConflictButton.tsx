import type { HostEvent } from "@waypick/sync";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Chip } from "../common/Chip";
import { useLayout } from "../common/useLayout";
import { useConflictCount } from "../conflicts/useConflictCount";

type ConflictButtonProps = { hostEvent: HostEvent; onPress: () => void };

/** In the header, because a banner that appears during a lesson would move the tiles. */
export function ConflictButton({ hostEvent, onPress }: ConflictButtonProps): ReactNode {
  const { t } = useTranslation("conflicts");
  const { isTablet } = useLayout();
  const count = useConflictCount(hostEvent);
  if (count === 0) return null;

  const label = t("count", { count });
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <Chip tone="warning" icon={ListChecks} label={isTablet ? label : String(count)} />
    </Pressable>
  );
}
