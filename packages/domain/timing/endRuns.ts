import { createRefusal, createSuccess, type Result } from "../common";
import type { BoardData } from "../event";
import {
  type AbandonReason,
  type CommandContext,
  createRunChange,
  type Run,
  type RunChange,
} from "../run";

/** How an active run ends. Every outcome but `finished` is a teacher's override. */
export type RunEnding = "finished" | AbandonReason | "void";

export type EndRunRefusal = { reason: "runNotActive" };

type EndRunResult = Result<RunChange[], EndRunRefusal>;

export function createEndChange(run: Run, ending: RunEnding, context: CommandContext): RunChange {
  // The device that recorded the start can be slightly ahead of this one.
  const finishedAt = Math.max(context.now, run.chosenAt);
  switch (ending) {
    case "finished":
      return createRunChange("finish", run, { status: "finished", finishedAt }, context);
    case "void":
      return createRunChange("override", run, { status: "void", finishedAt }, context);
    case "retired":
    case "mispunch":
      return createRunChange(
        "override",
        run,
        { status: "abandoned", abandonReason: ending, finishedAt },
        context,
      );
  }
}

function findRunningRun(data: BoardData, runId: string): Run | undefined {
  return data.runs.find((run) => run.id === runId && run.status === "running");
}

/** Finishes `runId` and every run of its team that is still running. */
export function finishTeamRuns(
  data: BoardData,
  runId: string,
  context: CommandContext,
): EndRunResult {
  const run = findRunningRun(data, runId);
  if (!run) return createRefusal({ reason: "runNotActive" });

  const partnerRuns = data.runs.filter(
    (other) =>
      run.teamId !== null &&
      other.teamId === run.teamId &&
      other.id !== run.id &&
      other.status === "running",
  );
  return createSuccess(
    [run, ...partnerRuns].map((teamRun) => createEndChange(teamRun, "finished", context)),
  );
}

/** Finishes, abandons or voids one run. Its partners keep running. */
export function endRun(
  data: BoardData,
  { runId, ending }: { runId: string; ending: RunEnding },
  context: CommandContext,
): EndRunResult {
  const run = findRunningRun(data, runId);
  if (!run) return createRefusal({ reason: "runNotActive" });
  return createSuccess([createEndChange(run, ending, context)]);
}
