import { createRefusal, createSuccess, type Result } from "../common";
import type { EventData } from "../event";
import { type CommandContext, type Run, type RunChange, TEACHER_LAMPORT_INCREMENT } from "../run";
import { type EditorOutcome, getStatusFields } from "./runStatusFields";
import {
  type CorrectionRefusal,
  isValidRunSec,
  validateCorrectedRun,
} from "./validateCorrectedRun";

export type MissedRun = {
  runnerId: string;
  courseId: string;
  outcome: EditorOutcome;
  runSec: number;
  /** See `listMissedRunSlots`. For the `running` outcome, pass `now` minus the run time. */
  chosenAt: number;
};

export function addMissedRun(
  data: EventData,
  { runnerId, courseId, outcome, runSec, chosenAt }: MissedRun,
  { now, deviceId, createId }: CommandContext,
): Result<RunChange[], CorrectionRefusal> {
  if (data.event.startedAt === null) return createRefusal({ reason: "sessionNotRunning" });
  if (!isValidRunSec(runSec)) return createRefusal({ reason: "invalidRunSec" });

  const run: Run = {
    id: createId(),
    eventId: data.event.id,
    runnerId,
    courseId,
    decisionStartAt: null,
    chosenAt,
    finishedAt: outcome === "running" ? null : chosenAt + runSec * 1000,
    abandonReason: null,
    ...getStatusFields(outcome),
    deviceId,
    lamport: TEACHER_LAMPORT_INCREMENT,
    updatedAt: now,
    teamId: null,
    correctedAt: now,
    isAfterCutoff: false,
  };
  const refusal = validateCorrectedRun(data, null, run, now);
  if (refusal) return createRefusal(refusal);
  return createSuccess([{ kind: "override", previousRun: null, run }]);
}
