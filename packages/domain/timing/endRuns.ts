import { createRefusal, createSuccess, type Result } from "../common";
import type { BoardData } from "../event";
import {
  type AbandonReason,
  type CommandContext,
  createRunChange,
  type Run,
  type RunChange,
  type RunScope,
  selectPartnerRuns,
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

/** Finishes, abandons or voids `runId` and, with the `team` scope, its partners' active runs. */
export function endRun(
  data: BoardData,
  { runId, ending, scope = "runner" }: { runId: string; ending: RunEnding; scope?: RunScope },
  context: CommandContext,
): EndRunResult {
  const run = data.runs.find(({ id }) => id === runId);
  if (run?.status !== "running") return createRefusal({ reason: "runNotActive" });

  const partnerRuns = scope === "team" ? selectPartnerRuns(data.runs, run) : [];
  return createSuccess(
    [run, ...partnerRuns]
      .filter(({ status }) => status === "running")
      .map((activeRun) => createEndChange(activeRun, ending, context)),
  );
}

export function finishTeamRuns(
  data: BoardData,
  runId: string,
  context: CommandContext,
): EndRunResult {
  return endRun(data, { runId, ending: "finished", scope: "team" }, context);
}
