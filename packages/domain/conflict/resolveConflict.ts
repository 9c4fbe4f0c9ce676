import { type CommandContext, createRunChange, type Run } from "../run";
import type { Conflict, ConflictAnswer, ConflictRecord, ConflictSource } from "./conflictTypes";

type Context = Pick<CommandContext, "now" | "deviceId">;

function overrideRun(run: Run, fields: Partial<Run>, context: Context): Run {
  return createRunChange("override", run, fields, context).run;
}

function voidRun(run: Run, endAt: number, context: Context): Run {
  const finishedAt = run.finishedAt ?? Math.max(run.chosenAt, endAt);
  return overrideRun(run, { status: "void", finishedAt }, context);
}

function getAnsweredRun(conflict: Conflict, answer: ConflictAnswer, context: Context): Run {
  const { run } = conflict;
  const isKept = answer === "keep";
  switch (conflict.kind) {
    case "version":
    case "clockChange":
      if (isKept || conflict.alternativeRun === null) return run;
      return overrideRun(run, conflict.alternativeRun, context);
    case "voidRunOverlap":
      return isKept ? run : voidRun(run, context.now, context);
    case "overlap": {
      const keptRun = isKept ? run : conflict.excludedRun;
      const duplicateRun = isKept ? conflict.excludedRun : run;
      // Ending an active duplicate with the kept run leaves the runner's decision clock as it is.
      return voidRun(duplicateRun, keptRun.finishedAt ?? context.now, context);
    }
    case "afterCutoff":
      if (isKept) return voidRun(run, context.now, context);
      return overrideRun(run, { isAfterCutoff: false }, context);
  }
}

/** Whether `answer` can be offered. Voiding an active run would hide a runner who is still out. */
export function isAnswerAvailable(conflict: Conflict, answer: ConflictAnswer): boolean {
  if (conflict.kind === "clockChange") return answer === "keep" || conflict.alternativeRun !== null;
  if (conflict.kind === "afterCutoff")
    return answer === "replace" || conflict.run.status !== "running";
  return true;
}

/** Returns the one run that the answer affects, with the stored conflicts that remain on it. */
export function resolveConflict(
  { recordsByRunId }: ConflictSource,
  { conflict, answer }: { conflict: Conflict; answer: ConflictAnswer },
  context: Context,
): ConflictRecord {
  const run = getAnsweredRun(conflict, answer, context);
  const answeredConflict = "storedConflict" in conflict ? conflict.storedConflict : null;
  const isFinishReplaced = run.finishedAt !== recordsByRunId.get(run.id)?.run.finishedAt;
  const conflicts = (recordsByRunId.get(run.id)?.conflicts ?? []).filter(
    (other) =>
      other !== answeredConflict && !(isFinishReplaced && other.kind === "duplicateFinish"),
  );
  return { run, conflicts };
}
