import {
  type BoardData,
  type CommandContext,
  finishTeamRuns,
  getSessionStartBlock,
  type RunChange,
  type StartRefusal,
  type StartRequest,
  startTeamRuns,
  undoRunChanges,
} from "@waypick/domain";
import type { Haptics } from "@waypick/platform";
import type { ReadonlyStore, TimingSession } from "@waypick/sync";
import { createStore } from "zustand/vanilla";

import { type BoardView, createBoardViewSelector } from "./boardView";

const DOUBLE_TAP_GUARD_MS = 1000;

type Notice = {
  reason: StartRefusal["reason"] | "runChanged" | "decisionClocksRestarted";
  runnerId?: string;
};

export type BoardUiState = {
  decidingRunnerId: string | null;
  lastAction: { changes: readonly RunChange[]; committedAt: number } | null;
  notice: (Notice & { shownAt: number }) | null;
};

export type BoardController = {
  session: TimingSession;
  uiStore: ReadonlyStore<BoardUiState>;
  selectView(data: BoardData): BoardView;
  createContext(): CommandContext;
  pressRunner(runnerId: string): void;
  cancelChoice(): void;
  startRuns(request: StartRequest): void;
  /** Commits `changes` and offers to undo them. */
  commitAction(changes: readonly RunChange[]): void;
  undoLastAction(): void;
  /** Withdraws the undo offer and closes the course choice. */
  resetUi(): void;
  showNotice(notice: Notice): void;
};

type BoardControllerOptions = {
  session: TimingSession;
  visibleRunnerIds: ReadonlySet<string> | null;
  haptics: Haptics;
  createId: () => string;
  onPressAbsentRunner: ((runnerId: string) => void) | undefined;
};

/** Turns taps into timing commands, and holds the board state that belongs to this device. */
export function createBoardController(options: BoardControllerOptions): BoardController {
  const { session, haptics, createId, onPressAbsentRunner } = options;
  const selectView = createBoardViewSelector(options.visibleRunnerIds);
  const uiStore = createStore<BoardUiState>(() => ({
    decidingRunnerId: null,
    lastAction: null,
    notice: null,
  }));
  const finishTapTimesByRunnerId = new Map<string, number>();

  function createContext(): CommandContext {
    return { now: session.getTimeMs(), deviceId: session.deviceId, createId };
  }

  function showNotice(notice: Notice): void {
    uiStore.setState({ notice: { ...notice, shownAt: session.getTimeMs() } });
  }

  async function commitChanges(changes: readonly RunChange[]): Promise<void> {
    await session.commitRunChanges(changes);
    haptics.play(changes[0]?.kind === "finish" ? "success" : "tap");
  }

  function commitAction(changes: readonly RunChange[]): void {
    void commitChanges(changes);
    uiStore.setState({ lastAction: { changes, committedAt: session.getTimeMs() }, notice: null });
  }

  function finishRuns(runId: string, context: CommandContext): void {
    const result = finishTeamRuns(session.store.getState(), runId, context);
    if (!result.isOk) return;
    for (const { run } of result.value) finishTapTimesByRunnerId.set(run.runnerId, context.now);
    commitAction(result.value);
  }

  function pressRunner(runnerId: string): void {
    const context = createContext();
    const finishTapAt = finishTapTimesByRunnerId.get(runnerId) ?? -Infinity;
    if (Math.abs(context.now - finishTapAt) < DOUBLE_TAP_GUARD_MS) return;

    const view = selectView(session.store.getState());
    const entry = view.runnersById.get(runnerId);
    const startBlock = getSessionStartBlock(view.event, context.now);
    if (entry?.activeRun) finishRuns(entry.activeRun.run.id, context);
    else if (entry?.runner.attendance !== "present") pressAbsentRunner(runnerId);
    else if (startBlock) showNotice({ reason: startBlock });
    else uiStore.setState({ decidingRunnerId: runnerId });
  }

  function pressAbsentRunner(runnerId: string): void {
    if (onPressAbsentRunner) onPressAbsentRunner(runnerId);
    else showNotice({ reason: "runnerNotPresent", runnerId });
  }

  function cancelChoice(): void {
    uiStore.setState({ decidingRunnerId: null });
  }

  function startRuns(request: StartRequest): void {
    const result = startTeamRuns(session.store.getState(), request, createContext());
    cancelChoice();
    if (result.isOk) commitAction(result.value);
    else showNotice(result.refusal);
  }

  function undoLastAction(): void {
    const { lastAction } = uiStore.getState();
    if (!lastAction) return;
    const result = undoRunChanges(session.store.getState(), lastAction.changes, createContext());
    finishTapTimesByRunnerId.clear();
    resetUi();
    if (result.isOk) void commitChanges(result.value);
    else showNotice(result.refusal);
  }

  function resetUi(): void {
    uiStore.setState({ decidingRunnerId: null, lastAction: null });
  }

  return {
    session,
    uiStore,
    selectView,
    createContext,
    pressRunner,
    cancelChoice,
    startRuns,
    commitAction,
    undoLastAction,
    resetUi,
    showNotice,
  };
}
