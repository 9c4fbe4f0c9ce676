import { restartDecisionClocks } from "@waypick/domain";
import type { HostEvent } from "@waypick/sync";
import ClockPlus from "lucide-react-native/icons/clock-plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Square from "lucide-react-native/icons/square";
import TimerReset from "lucide-react-native/icons/timer-reset";
import Trophy from "lucide-react-native/icons/trophy";
import UserCheck from "lucide-react-native/icons/user-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { useLayout } from "../common/useLayout";
import { BoardMenu } from "./BoardMenu";
import { useBoard, useBoardView } from "./boardContext";
import type { TeacherActions } from "./useTeacherActions";

type TeacherMenuProps = { hostEvent: HostEvent; actions: TeacherActions };

/** The session's actions. On a tablet, ending or reopening it is a button beside the menu. */
export function TeacherMenu({ hostEvent, actions }: TeacherMenuProps): ReactElement {
  const { t } = useTranslation("timing");
  const { showNotice } = useBoard();
  const { isTablet } = useLayout();
  const { status, sessionLimitSec } = useBoardView((view) => view.event);
  const isRunning = status === "running";

  function restartClocks(): void {
    const data = hostEvent.store.getState();
    void hostEvent.commitConfig(restartDecisionClocks(data, hostEvent.getTimeMs()));
    showNotice({ reason: "decisionClocksRestarted" });
  }

  const lifecycleItem = isRunning
    ? {
        label: t("session.end"),
        icon: Square,
        onPress: () => actions.openSheet({ type: "endSession" }),
      }
    : { label: t("session.reopen"), icon: RotateCcw, onPress: actions.resumeTiming };
  const hasStarted = isRunning || status === "closed";

  const items = [
    isRunning && {
      key: "restartClocks",
      label: t("menu.restartClocks"),
      description: t("menu.restartClocksDescription"),
      icon: TimerReset,
      onPress: restartClocks,
    },
    isRunning &&
      sessionLimitSec !== null && {
        key: "extendLimit",
        label: t("extendLimit.title"),
        icon: ClockPlus,
        onPress: () => actions.openSheet({ type: "extendLimit" }),
      },
    {
      key: "attendance",
      label: t("menu.attendance"),
      icon: UserCheck,
      onPress: () => actions.openScreen("Attendance"),
    },
    hasStarted && {
      key: "results",
      label: t("session.results"),
      icon: Trophy,
      onPress: () => actions.openScreen("Results"),
    },
    hasStarted && !isTablet && { key: "lifecycle", ...lifecycleItem },
  ];

  return (
    <>
      <BoardMenu items={items.filter((item) => item !== false)} />
      {hasStarted && isTablet && <Button variant="secondary" isCompact {...lifecycleItem} />}
    </>
  );
}
