import type { TimingSession } from "@waypick/sync";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { usePlatform } from "../../platform";
import { useServices } from "../../stores/servicesContext";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { useLayout } from "../common/useLayout";
import { useWakeLock } from "../common/useWakeLock";
import { BoardBody } from "./BoardBody";
import { BoardMenu, type BoardMenuItem } from "./BoardMenu";
import { BoardContext } from "./boardContext";
import { createBoardController } from "./boardController";
import { SessionStatus } from "./SessionStatus";
import { ThresholdAlarm } from "./ThresholdAlarm";

/** The callbacks must keep their identity. The nodes can use the board's context. */
type TeacherControls = {
  onEditRun: (runId: string) => void;
  onPressAbsentRunner: (runnerId: string) => void;
  headerActions: ReactNode;
  statusRow: ReactNode;
};

type TimingBoardProps = {
  session: TimingSession;
  /** Null shows every runner. A new set resets Undo and the course choice. */
  visibleRunnerIds?: ReadonlySet<string> | null;
  syncChip?: ReactNode;
  /** Shown above the tiles. */
  banner?: ReactNode;
  menuItems?: readonly BoardMenuItem[];
  /** Whether a device is offline, so that starts and finishes may be missing. */
  isCountStale?: boolean;
  /** Omitted on a helper's device. */
  teacher?: TeacherControls;
  /** Sheets, which need the board's `Screen` as an ancestor. */
  children?: ReactNode;
};

/** The whole timing screen, for the teacher and for a helper. */
export function TimingBoard({
  session,
  visibleRunnerIds = null,
  syncChip,
  banner,
  menuItems = [],
  isCountStale = false,
  teacher,
  children,
}: TimingBoardProps): ReactElement {
  const { t } = useTranslation(["timing", "common"]);
  const { haptics } = usePlatform();
  const { createId } = useServices();
  const { isTablet } = useLayout();
  const event = useStore(session.store, (data) => data.event);
  useWakeLock(event.status !== "closed");

  const onPressAbsentRunner = teacher?.onPressAbsentRunner;
  const controller = useMemo(
    () =>
      createBoardController({ session, visibleRunnerIds, haptics, createId, onPressAbsentRunner }),
    [session, visibleRunnerIds, haptics, createId, onPressAbsentRunner],
  );

  return (
    <BoardContext value={controller}>
      <Screen>
        <ScreenHeader
          title={event.name}
          isTitleCompact={!isTablet}
          subtitle={isTablet ? t(`common:activity.${event.activity}`) : undefined}
          help={t(teacher ? "help" : "helperHelp", { returnObjects: true })}
          actions={
            <>
              {syncChip}
              <BoardMenu items={menuItems} />
              {teacher?.headerActions}
            </>
          }
        />
        {banner ? <View className="px-2.5 pb-2">{banner}</View> : null}
        <BoardBody
          isCountStale={isCountStale}
          onEditRun={teacher?.onEditRun}
          statusRow={teacher?.statusRow ?? <SessionStatus isCountStale={isCountStale} />}
        />
        <ThresholdAlarm />
        {children}
      </Screen>
    </BoardContext>
  );
}
