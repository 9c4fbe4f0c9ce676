import { createRefusal, createSuccess, indexById, type Result, selectListed } from "../common";
import { type BoardData, isPastCutoff } from "../event";
import type { CommandContext, RunChange } from "../run";
import type { Runner } from "../runner";
import { findActiveRun } from "./activeRuns";
import { getDecisionStartAt } from "./runnerState";

export const MAX_PARTNER_COUNT = 3;

export type StartRequest = {
  /** The runner who chose, then any partners. */
  runnerIds: readonly string[];
  courseId: string;
};

export type SessionStartBlock = "sessionNotStarted" | "sessionClosed" | "limitReached";

export type StartRefusal =
  | { reason: SessionStartBlock | "unknownCourse" | "unknownRunner" | "invalidTeamSize" }
  | { reason: "alreadyRunning" | "runnerNotPresent"; runnerId: string };

/** Returns why no run can start at `now`, or null when runs can start. */
export function getSessionStartBlock(
  event: BoardData["event"],
  now: number,
): SessionStartBlock | null {
  if (event.status === "closed") return "sessionClosed";
  if (event.status !== "running") return "sessionNotStarted";
  return isPastCutoff(event, now) ? "limitReached" : null;
}

function selectStartingRunners(
  data: BoardData,
  runnerIds: ReadonlySet<string>,
): Result<Runner[], StartRefusal> {
  if (runnerIds.size < 1 || runnerIds.size > MAX_PARTNER_COUNT + 1) {
    return createRefusal({ reason: "invalidTeamSize" });
  }
  const runnersById = indexById(selectListed(data.runners));
  const runners: Runner[] = [];
  for (const runnerId of runnerIds) {
    const runner = runnersById.get(runnerId);
    if (!runner) return createRefusal({ reason: "unknownRunner" });
    if (findActiveRun(data.runs.filter((run) => run.runnerId === runnerId))) {
      return createRefusal({ reason: "alreadyRunning", runnerId });
    }
    if (runner.attendance !== "present") {
      return createRefusal({ reason: "runnerNotPresent", runnerId });
    }
    runners.push(runner);
  }
  return createSuccess(runners);
}

/** Starts one run per runner. Two or more runners share a `teamId`. */
export function startTeamRuns(
  data: BoardData,
  { runnerIds, courseId }: StartRequest,
  { now, deviceId, createId }: CommandContext,
): Result<RunChange[], StartRefusal> {
  const startBlock = getSessionStartBlock(data.event, now);
  if (startBlock) return createRefusal({ reason: startBlock });
  if (!indexById(selectListed(data.courses)).has(courseId)) {
    return createRefusal({ reason: "unknownCourse" });
  }
  const runners = selectStartingRunners(data, new Set(runnerIds));
  if (!runners.isOk) return runners;

  const earlierRuns = data.runs.filter((run) => runnerIds.includes(run.runnerId));
  // Another device's clock can be slightly ahead. A start before its finish would overlap that run.
  const finishTimes = earlierRuns.map((run) => (run.status === "void" ? 0 : (run.finishedAt ?? 0)));
  const chosenAt = Math.max(now, ...finishTimes);
  const teamId = runners.value.length > 1 ? createId() : null;

  return createSuccess(
    runners.value.map((runner) => ({
      kind: "start",
      previousRun: null,
      run: {
        id: createId(),
        eventId: data.event.id,
        runnerId: runner.id,
        courseId,
        decisionStartAt: getDecisionStartAt(
          runner,
          earlierRuns.filter((run) => run.runnerId === runner.id),
        ),
        chosenAt,
        finishedAt: null,
        status: "running",
        deviceId,
        lamport: 1,
        updatedAt: now,
        abandonReason: null,
        teamId,
        correctedAt: null,
        isAfterCutoff: false,
      },
    })),
  );
}
