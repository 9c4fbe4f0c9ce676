import { getSessionStartBlock, type SessionStartBlock } from "@waypick/domain";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Pointer from "lucide-react-native/icons/pointer";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { TONES } from "../common/tones";
import { useLayout } from "../common/useLayout";
import { useBoardClock, useBoardView } from "./boardContext";

const STATUSES = {
  sessionNotStarted: { icon: Hourglass, tone: "neutral" },
  live: { icon: Pointer, tone: "neutral" },
  staleCount: { icon: WifiOff, tone: "warning" },
  limitReached: { icon: AlarmClock, tone: "warning" },
  sessionClosed: { icon: CircleCheck, tone: "neutral" },
} as const;

export function useSessionStartBlock(): SessionStartBlock | null {
  const event = useBoardView((view) => view.event);
  return useBoardClock((now) => getSessionStartBlock(event, now));
}

type SessionStatusProps = {
  isCountStale: boolean;
  /** A compact button for the next step. */
  children?: ReactNode;
};

export function SessionStatus({ isCountStale, children }: SessionStatusProps): ReactElement {
  const { t } = useTranslation("timing");
  const { isTablet } = useLayout();
  // The side panel shows the stale count warning above its run lists.
  const status = useSessionStartBlock() ?? (isCountStale && !isTablet ? "staleCount" : "live");
  const { fillClassName, color } = TONES[STATUSES[status].tone];
  return (
    <View
      className={`flex-1 flex-row items-center gap-2.5 rounded-button pr-1 pl-3 ${fillClassName}`}
    >
      <Icon glyph={STATUSES[status].icon} size={18} color={color} />
      <Text size="small" weight="medium" color={color} numberOfLines={2} className="flex-1">
        {t(`status.${status}`)}
      </Text>
      {children}
    </View>
  );
}
