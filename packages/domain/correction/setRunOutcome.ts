import type { Result } from "../common";
import type { EventData } from "../event";
import type { CommandContext, RunChange, RunScope } from "../run";
import { endRun } from "../timing";
import { correctRun } from "./correctRun";
import type { EditorOutcome } from "./runStatusFields";
import type { CorrectionRefusal } from "./validateCorrectedRun";

/** Ending an active run is ordinary timing. Any other change marks the run as corrected. */
export function setRunOutcome(
  data: EventData,
  { runId, outcome, scope }: { runId: string; outcome: EditorOutcome; scope: RunScope },
  context: CommandContext,
): Result<RunChange[], CorrectionRefusal> {
  if (outcome !== "running") {
    const result = endRun(data, { runId, ending: outcome, scope }, context);
    if (result.isOk) return result;
  }
  return correctRun(data, { runId, correction: { outcome }, scope }, context);
}
