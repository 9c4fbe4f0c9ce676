import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useTickValue } from "../common/useTickValue";
import type { BoardController, BoardUiState } from "./boardController";
import type { BoardView } from "./boardView";

export const BoardContext = createContext<BoardController | null>(null);

export function useBoard(): BoardController {
  const controller = useContext(BoardContext);
  if (controller === null) throw new Error("useBoard requires a BoardContext provider");
  return controller;
}

/** Re-renders the caller only when the selection is no longer shallowly equal. */
export function useBoardView<TSelection>(select: (view: BoardView) => TSelection): TSelection {
  const { session, selectView } = useBoard();
  return useStore(
    session.store,
    useShallow((data) => select(selectView(data))),
  );
}

export function useBoardUi<TSelection>(select: (state: BoardUiState) => TSelection): TSelection {
  return useStore(useBoard().uiStore, select);
}

/** `useTickValue` with the session's clock. */
export function useBoardClock<TValue extends string | number | boolean | null>(
  getValue: (now: number) => TValue,
): TValue {
  const { session } = useBoard();
  return useTickValue(() => getValue(session.getTimeMs()));
}
