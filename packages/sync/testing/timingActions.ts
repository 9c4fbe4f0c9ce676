import { randomUUID } from "node:crypto";

import {
  type CommandContext,
  correctRun,
  endRun,
  type Result,
  type Run,
  type RunChange,
  type RunCorrection,
  type RunEnding,
  selectActiveRuns,
  startTeamRuns,
  undoRunChanges,
} from "@waypick/domain";

import type { HostEvent } from "../hostEvent";
import type { TimingSession } from "../timingSession";
import { COURSE_IDS, RUNNER_IDS } from "./testHost";

export function createContext(session: TimingSession): CommandContext {
  return { now: session.getTimeMs(), deviceId: session.deviceId, createId: randomUUID };
}

export function commitResult(
  session: TimingSession,
  result: Result<RunChange[], unknown>,
): RunChange[] {
  if (!result.isOk) throw new Error(`command refused: ${JSON.stringify(result.refusal)}`);
  void session.commitRunChanges(result.value);
  return result.value;
}

export function startRun(
  session: TimingSession,
  {
    runnerIds = [RUNNER_IDS[0]],
    courseId = COURSE_IDS[0],
  }: { runnerIds?: string[]; courseId?: string } = {},
): RunChange[] {
  const request = { runnerIds, courseId };
  return commitResult(
    session,
    startTeamRuns(session.store.getState(), request, createContext(session)),
  );
}

export function endActiveRun(
  session: TimingSession,
  ending: RunEnding = "finished",
  runnerId: string = RUNNER_IDS[0],
): RunChange[] {
  const state = session.store.getState();
  const runId = selectActiveRuns(state.runs).find((run) => run.runnerId === runnerId)?.id ?? "";
  return commitResult(session, endRun(state, { runId, ending }, createContext(session)));
}

export function undoChanges(session: TimingSession, changes: RunChange[]): RunChange[] {
  return commitResult(
    session,
    undoRunChanges(session.store.getState(), changes, createContext(session)),
  );
}

export function getRuns(session: TimingSession): Run[] {
  return [...session.store.getState().runs].sort((a, b) => a.id.localeCompare(b.id));
}

export function getOnlyRun(session: TimingSession): Run {
  const [run, ...otherRuns] = getRuns(session);
  if (!run || otherRuns.length > 0)
    throw new Error(`runCount is ${getRuns(session).length}, not 1`);
  return run;
}

export function correctOnlyRun(host: HostEvent, correction: RunCorrection): RunChange[] {
  const request = { runId: getOnlyRun(host).id, correction, scope: "runner" as const };
  return commitResult(host, correctRun(host.store.getState(), request, createContext(host)));
}
