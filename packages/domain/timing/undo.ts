import { createRefusal, createSuccess, type Result } from "../common";
import type { BoardData } from "../event";
import { type CommandContext, createRunChange, type Run, type RunChange } from "../run";

export const UNDO_WINDOW_MS = 10_000;

export type UndoRefusal = { reason: "runChanged" };

/** Returns the stored version of the changed run, or undefined when the change is superseded. */
function findUndoableRun(runs: readonly Run[], { run: changedRun }: RunChange): Run | undefined {
  const runnerRuns = runs.filter((run) => run.runnerId === changedRun.runnerId);
  const storedRun = runnerRuns.find((run) => run.id === changedRun.id);
  if (storedRun?.lamport !== changedRun.lamport) return undefined;
  if (storedRun.deviceId !== changedRun.deviceId) return undefined;

  const hasRestarted = runnerRuns.some(
    (run) =>
      run !== storedRun &&
      run.status !== "void" &&
      run.chosenAt >= (storedRun.finishedAt ?? Infinity),
  );
  return hasRestarted ? undefined : storedRun;
}

/** False once any of the runs has changed again, or its runner has started another run. */
export function canUndoRunChanges(runs: readonly Run[], changes: readonly RunChange[]): boolean {
  return changes.every((change) => findUndoableRun(runs, change) !== undefined);
}

function getRestoredFields(previousRun: Run | null): Partial<Run> {
  if (previousRun === null) return { status: "void", finishedAt: null };
  const { status, finishedAt, abandonReason } = previousRun;
  return { status, finishedAt, abandonReason };
}

/** Reverts the changes of one start, finish, abandon or void: all of them, or none. */
export function undoRunChanges(
  data: BoardData,
  changes: readonly RunChange[],
  context: CommandContext,
): Result<RunChange[], UndoRefusal> {
  const undoChanges: RunChange[] = [];
  for (const change of changes) {
    const run = findUndoableRun(data.runs, change);
    if (!run) return createRefusal({ reason: "runChanged" });
    undoChanges.push(createRunChange("undo", run, getRestoredFields(change.previousRun), context));
  }
  return createSuccess(undoChanges);
}
