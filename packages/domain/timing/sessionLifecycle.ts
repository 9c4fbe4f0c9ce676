import { createRefusal, createSuccess, type Result, selectListed } from "../common";
import type { Event, EventConfig, EventData } from "../event";
import type { CommandContext, RunChange } from "../run";
import { selectActiveRuns } from "./activeRuns";
import { createEndChange, type RunEnding } from "./endRuns";

export type StartSessionRefusal = { reason: "alreadyStarted" | "incompleteSetup" };

export type EndSessionRefusal =
  { reason: "sessionNotRunning" } | { reason: "endingMissing"; runIds: string[] };

function updateEvent(config: EventConfig, fields: Partial<Event>, now: number): EventConfig {
  const { event, runners, courses } = config;
  return { event: { ...event, ...fields, updatedAt: now }, runners, courses };
}

/** Sets every present runner's `readySince` to `now`. */
export function restartDecisionClocks(config: EventConfig, now: number): EventConfig {
  const runners = config.runners.map((runner) =>
    runner.attendance === "present" ? { ...runner, readySince: now } : runner,
  );
  return updateEvent({ ...config, runners }, {}, now);
}

export function startSession(
  config: EventConfig,
  now: number,
): Result<EventConfig, StartSessionRefusal> {
  if (config.event.startedAt !== null) return createRefusal({ reason: "alreadyStarted" });
  if (selectListed(config.runners).length === 0 || selectListed(config.courses).length === 0) {
    return createRefusal({ reason: "incompleteSetup" });
  }
  const startedConfig = updateEvent(config, { status: "running", startedAt: now }, now);
  return createSuccess(restartDecisionClocks(startedConfig, now));
}

/** Closes the event. `endingsByRunId` needs an entry for every active run; others are ignored. */
export function endSession(
  data: EventData,
  endingsByRunId: ReadonlyMap<string, RunEnding>,
  context: CommandContext,
): Result<{ config: EventConfig; changes: RunChange[] }, EndSessionRefusal> {
  if (data.event.status !== "running") return createRefusal({ reason: "sessionNotRunning" });

  const changes: RunChange[] = [];
  const undecidedRunIds: string[] = [];
  for (const run of selectActiveRuns(data.runs)) {
    const ending = endingsByRunId.get(run.id);
    if (ending) changes.push(createEndChange(run, ending, context));
    else undecidedRunIds.push(run.id);
  }
  if (undecidedRunIds.length > 0) {
    return createRefusal({ reason: "endingMissing", runIds: undecidedRunIds });
  }
  const config = updateEvent(data, { status: "closed", closedAt: context.now }, context.now);
  return createSuccess({ config, changes });
}

export function reopenSession(config: EventConfig, now: number): EventConfig {
  const reopenedConfig = updateEvent(config, { status: "running", closedAt: null }, now);
  return restartDecisionClocks(reopenedConfig, now);
}

/**
 * Adds `extensionSec` to the limit, or to the elapsed time if the limit has passed, so that runs
 * can start again. The elapsed time is rounded up because setup edits the limit in whole minutes.
 */
export function extendSessionLimit(
  config: EventConfig,
  extensionSec: number,
  now: number,
): EventConfig {
  const { startedAt, sessionLimitSec } = config.event;
  if (startedAt === null || sessionLimitSec === null) return updateEvent(config, {}, now);

  const elapsedSec = (now - startedAt) / 1000;
  const baseSec = elapsedSec > sessionLimitSec ? Math.ceil(elapsedSec / 60) * 60 : sessionLimitSec;
  return updateEvent(config, { sessionLimitSec: baseSec + extensionSec }, now);
}
