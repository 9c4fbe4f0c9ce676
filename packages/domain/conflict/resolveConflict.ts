import { type CommandContext, createRunChange, type Run } from "../run";
import type { Conflict, ConflictAnswer, ConflictRecord, ConflictSource } from "./conflictTypes";
import type { RunConflict } from "./runConflictSchema";
import { areOutcomesEquivalent } from "./selectConflicts";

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

/**
 * Returns the stored conflicts that outlive a teacher's override of `run`. A version equivalent to
 * `run` was never a question, and the override must not turn it into one.
 */
export function getConflictsAfterOverride({ run, conflicts }: ConflictRecord): RunConflict[] {
  return conflicts.filter(
    (conflict) => conflict.kind !== "supersededVersion" || !areOutcomesEquivalent(run, conflict),
  );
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
  const record = recordsByRunId.get(run.id) ?? { run, conflicts: [] };
  const conflicts = run === record.run ? record.conflicts : getConflictsAfterOverride(record);
  return { run, conflicts: conflicts.filter((other) => other !== answeredConflict) };
}

/** Returns `previousRecord` as a version that is newer than `answeredRun`. */
export function undoConflictAnswer<TRecord extends ConflictRecord>(
  previousRecord: TRecord,
  answeredRun: Run,
  context: Context,
): TRecord {
  if (answeredRun === previousRecord.run) return previousRecord;
  return { ...previousRecord, run: overrideRun(answeredRun, previousRecord.run, context) };
}
