import { canUndoRunChanges, UNDO_WINDOW_MS } from "@waypick/domain";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "../common/useLayout";
import { useBoardClock, useBoardUi, useBoardView } from "./boardContext";
import { NoticeToast } from "./NoticeToast";
import { UndoBar } from "./UndoBar";

/** A row of fixed height, so that tiles stay put. Undo replaces `children` while it is offered. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useLayout();
  const lastAction = useBoardUi((state) => state.lastAction);
  const isExpired = useBoardClock(
    (now) => lastAction === null || now >= lastAction.committedAt + UNDO_WINDOW_MS,
  );
  const canUndo = useBoardView(
    (view) => lastAction !== null && !isExpired && canUndoRunChanges(view.runs, lastAction.changes),
  );
  const height = 16 + 36 * Math.max(1, fontScale);
  return (
    <View className="justify-center" style={{ height }}>
      {lastAction && canUndo ? <UndoBar {...lastAction} /> : children}
      <NoticeToast bottom={height + 8} />
    </View>
  );
}
