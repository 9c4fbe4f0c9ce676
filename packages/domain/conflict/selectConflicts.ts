import { groupBy } from "../common";
import { areRunsOverlapping, isUndoneStart, type Run, selectCountedRuns } from "../run";
import type { Conflict, ConflictSource } from "./conflictTypes";
import type { RunConflict } from "./runConflictSchema";

const DUPLICATE_FINISH_TOLERANCE_MS = 2000;

type RunOutcome = Pick<Run, "status" | "finishedAt">;

/** Whether two versions differ too little to ask the teacher. */
export function areOutcomesEquivalent(a: RunOutcome, b: RunOutcome): boolean {
  if (a.status !== b.status) return false;
  if (a.status !== "finished") return true;
  return Math.abs((a.finishedAt ?? 0) - (b.finishedAt ?? 0)) <= DUPLICATE_FINISH_TOLERANCE_MS;
}

/** Returns a run of the same runner that the teacher voided and that overlaps `run`. */
export function findOverlappingVoidRun(runs: readonly Run[], run: Run): Run | undefined {
  return runs.find(
    (other) =>
      other.runnerId === run.runnerId &&
      other.status === "void" &&
      !isUndoneStart(other) &&
      areRunsOverlapping(other, run),
  );
}

function deriveStoredConflict(
  runs: readonly Run[],
  run: Run,
  storedConflict: RunConflict,
): Conflict | null {
  const id = `${run.id}:${storedConflict.kind}:${storedConflict.deviceId}`;
  switch (storedConflict.kind) {
    case "supersededVersion": {
      if (areOutcomesEquivalent(run, storedConflict)) return null;
      const { deviceId, status, finishedAt } = storedConflict;
      const alternativeRun = { ...run, deviceId, status, finishedAt, abandonReason: null };
      return { id, run, kind: "version", storedConflict, alternativeRun };
    }
    case "clockChange": {
      const { field, timestamp, shiftMs } = storedConflict;
      if (run.status === "void" || run[field] !== timestamp) return null;
      const shiftedRun = { ...run, [field]: timestamp + shiftMs };
      const isPlausible =
        shiftedRun.chosenAt >= 0 && shiftedRun.chosenAt < (shiftedRun.finishedAt ?? -Infinity);
      const alternativeRun = isPlausible ? shiftedRun : null;
      return { id, run, kind: "clockChange", storedConflict, alternativeRun };
    }
    case "voidRunOverlap": {
      const voidRun = run.status === "void" ? undefined : findOverlappingVoidRun(runs, run);
      return voidRun ? { id, run, kind: "voidRunOverlap", storedConflict, voidRun } : null;
    }
  }
}

function selectUncountedRunConflicts(runs: readonly Run[]): Conflict[] {
  const countedRuns = selectCountedRuns(runs);
  const countedRunSet = new Set(countedRuns);
  const uncountedRuns = runs.filter((run) => run.status !== "void" && !countedRunSet.has(run));
  if (uncountedRuns.length === 0) return [];

  const countedRunsByRunnerId = groupBy(countedRuns, (run) => run.runnerId);
  return uncountedRuns.flatMap((run): Conflict[] => {
    if (run.isAfterCutoff) return [{ id: `${run.id}:afterCutoff`, run, kind: "afterCutoff" }];
    const countedRun = countedRunsByRunnerId
      .get(run.runnerId)
      ?.find((other) => areRunsOverlapping(other, run));
    if (!countedRun) return [];
    return [{ id: `${run.id}:overlap`, run: countedRun, kind: "overlap", excludedRun: run }];
  });
}

/** Returns every open question, earliest run first. */
export function selectConflicts({ runs, recordsByRunId }: ConflictSource): Conflict[] {
  const conflicts = selectUncountedRunConflicts(runs);
  for (const record of recordsByRunId.values()) {
    for (const storedConflict of record.conflicts) {
      const conflict = deriveStoredConflict(runs, record.run, storedConflict);
      if (conflict) conflicts.push(conflict);
    }
  }
  return conflicts.sort((a, b) => a.run.chosenAt - b.run.chosenAt);
}
