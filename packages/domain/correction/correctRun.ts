import { createRefusal, createSuccess, getElapsedSec, type Result } from "../common";
import type { EventData } from "../event";
import {
  type CommandContext,
  createRunChange,
  isUndoneStart,
  type Run,
  type RunChange,
  type RunScope,
  selectPartnerRuns,
} from "../run";
import { type EditorOutcome, getEditorOutcome, getStatusFields } from "./runStatusFields";
import {
  type CorrectionRefusal,
  isValidRunSec,
  validateCorrectedRun,
} from "./validateCorrectedRun";

/** The fields to change. An omitted field keeps its value. */
export type RunCorrection = {
  courseId?: string;
  runnerId?: string;
  outcome?: EditorOutcome;
  runSec?: number;
  /** The timestamp that `runSec` moves; `finish` by default. An active run can move only `start`. */
  movedEndpoint?: "start" | "finish";
};

export type CorrectionRequest = {
  runId: string;
  correction: RunCorrection;
  scope: RunScope;
};

function getInterval(
  run: Run,
  { outcome = getEditorOutcome(run), runSec, movedEndpoint }: RunCorrection,
  now: number,
): Pick<Run, "chosenAt" | "finishedAt"> {
  const finishedAt = outcome === "running" ? null : (run.finishedAt ?? now);
  const endAt = finishedAt ?? now;
  if (runSec === undefined || runSec === getElapsedSec(run.chosenAt, endAt)) {
    return { chosenAt: Math.min(run.chosenAt, endAt), finishedAt };
  }
  if (finishedAt === null || movedEndpoint === "start") {
    return { chosenAt: endAt - runSec * 1000, finishedAt };
  }
  return { chosenAt: run.chosenAt, finishedAt: run.chosenAt + runSec * 1000 };
}

/** Returns `run` with `correction` applied, without validation or a new version. */
function applyCorrection(run: Run, correction: RunCorrection, now: number): Run {
  const { courseId = run.courseId, runnerId = run.runnerId, outcome } = correction;
  const interval = getInterval(run, correction, now);
  const isDecisionMeasured =
    runnerId === run.runnerId && (run.decisionStartAt ?? 0) <= interval.chosenAt;
  return {
    ...run,
    ...interval,
    ...(outcome && getStatusFields(outcome)),
    courseId,
    runnerId,
    decisionStartAt: isDecisionMeasured ? run.decisionStartAt : null,
  };
}

/**
 * A partner follows the course. Outcome and time apply only to a partner whose outcome equals the
 * edited run's, so that one who retired or was voided alone stays so.
 */
function getPartnerCorrection(run: Run, partnerRun: Run, correction: RunCorrection): RunCorrection {
  if (getEditorOutcome(partnerRun) !== getEditorOutcome(run)) {
    return { courseId: correction.courseId };
  }
  return { ...correction, runnerId: undefined };
}

const CORRECTABLE_FIELDS = [
  "courseId",
  "runnerId",
  "chosenAt",
  "finishedAt",
  "status",
  "abandonReason",
] as const;

/** Returns one change for each run that differs, or the first refusal with no change at all. */
export function correctRun(
  data: EventData,
  { runId, correction, scope }: CorrectionRequest,
  context: Pick<CommandContext, "now" | "deviceId">,
): Result<RunChange[], CorrectionRefusal> {
  const editedRun = data.runs.find(({ id }) => id === runId);
  if (!editedRun || isUndoneStart(editedRun)) return createRefusal({ reason: "notFound" });
  if (correction.runSec !== undefined && !isValidRunSec(correction.runSec)) {
    return createRefusal({ reason: "invalidRunSec" });
  }

  const partnerRuns = scope === "team" ? selectPartnerRuns(data.runs, editedRun) : [];
  const changes: RunChange[] = [];
  for (const previousRun of [editedRun, ...partnerRuns]) {
    const runCorrection =
      previousRun === editedRun
        ? correction
        : getPartnerCorrection(editedRun, previousRun, correction);
    const run = applyCorrection(previousRun, runCorrection, context.now);
    if (CORRECTABLE_FIELDS.every((field) => run[field] === previousRun[field])) continue;

    const refusal = validateCorrectedRun(data, previousRun, run, context.now);
    if (refusal) return createRefusal(refusal);
    changes.push(
      createRunChange("override", previousRun, { ...run, correctedAt: context.now }, context),
    );
  }
  return createSuccess(changes);
}
