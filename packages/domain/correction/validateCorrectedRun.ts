import { selectListed } from "../common";
import type { EventData } from "../event";
import { areRunsOverlapping, type Run, selectCountedRuns } from "../run";

export type CorrectionRefusal =
  | { reason: "notFound" | "invalidRunSec" | "futureTime" | "sessionNotRunning" }
  | { reason: "runnerAbsent" | "runnerExcused"; runnerId: string }
  | { reason: "overlap"; overlappingRun: Run };

const MAX_RUN_SEC = 24 * 3600;

export function isValidRunSec(runSec: number): boolean {
  return Number.isInteger(runSec) && runSec > 0 && runSec <= MAX_RUN_SEC;
}

/** Returns why `run` cannot replace `previousRun` (null for an added run), or null if it can. */
export function validateCorrectedRun(
  data: EventData,
  previousRun: Run | null,
  run: Run,
  now: number,
): CorrectionRefusal | null {
  const runner = selectListed(data.runners).find(({ id }) => id === run.runnerId);
  const course = selectListed(data.courses).find(({ id }) => id === run.courseId);
  if (!runner || !course) return { reason: "notFound" };

  if (run.chosenAt < 0) return { reason: "invalidRunSec" };
  // An unchanged finishedAt may exceed now by a helper's clock offset error.
  const isFinishChanged = run.finishedAt !== previousRun?.finishedAt;
  if (isFinishChanged && (run.finishedAt ?? now) > now) return { reason: "futureTime" };

  if (run.status === "void") return null;
  if (runner.attendance === "absent") return { reason: "runnerAbsent", runnerId: runner.id };
  if (run.status === "running") {
    const isResumed = previousRun?.status !== "running";
    if (isResumed && data.event.status !== "running") return { reason: "sessionNotRunning" };
    if (runner.attendance === "excused") return { reason: "runnerExcused", runnerId: runner.id };
  }

  const runnerRuns = data.runs.filter(({ runnerId }) => runnerId === run.runnerId);
  const overlappingRun = selectCountedRuns(runnerRuns).find(
    (countedRun) => countedRun.id !== run.id && areRunsOverlapping(countedRun, run),
  );
  return overlappingRun ? { reason: "overlap", overlappingRun } : null;
}
