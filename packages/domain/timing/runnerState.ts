import { isPastCutoff, type SharedEvent } from "../event";
import { isUndoneStart, type Run } from "../run";
import type { Runner } from "../runner";

export type RunnerState = "ready" | "deciding" | "running" | "done";

type RunnerStateInput = {
  event: SharedEvent;
  activeRun: Run | null;
  /** Whether this device shows the runner's course choice. */
  isDeciding: boolean;
  now: number;
};

export function getRunnerState({
  event,
  activeRun,
  isDeciding,
  now,
}: RunnerStateInput): RunnerState {
  if (activeRun) return "running";
  if (isPastCutoff(event, now)) return "done";
  return isDeciding ? "deciding" : "ready";
}

/** The later of `readySince` and the runner's last `finishedAt`, or null with neither. */
export function getDecisionStartAt(runner: Runner, runnerRuns: readonly Run[]): number | null {
  let decisionStartAt = runner.readySince;
  for (const { finishedAt } of runnerRuns) {
    if (finishedAt !== null) decisionStartAt = Math.max(decisionStartAt ?? 0, finishedAt);
  }
  return decisionStartAt;
}

/** Returns the ids of the runners who shared the latest run of `runnerId`. */
export function selectLastPartnerIds(runs: readonly Run[], runnerId: string): string[] {
  const visibleRuns = runs.filter((run) => !isUndoneStart(run));
  const [lastRun] = visibleRuns
    .filter((run) => run.runnerId === runnerId)
    .sort((a, b) => b.chosenAt - a.chosenAt);
  if (!lastRun?.teamId) return [];

  return visibleRuns
    .filter((run) => run.teamId === lastRun.teamId && run.runnerId !== runnerId)
    .map((run) => run.runnerId);
}
