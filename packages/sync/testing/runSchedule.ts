import {
  correctRun,
  endRun,
  finishTeamRuns,
  indexById,
  isAnswerAvailable,
  type Result,
  type Run,
  type RunChange,
  resolveConflict,
  selectActiveRuns,
  startTeamRuns,
  undoRunChanges,
} from "@waypick/domain";

import type { TimingSession } from "../timingSession";
import { type Action, HELPER_IDS, type Schedule } from "./scheduleArbitrary";
import { COURSE_IDS, RUNNER_IDS } from "./testHost";
import { advanceTime, type RoutedHelper, startTestLesson, type TestLesson } from "./testLesson";
import { createContext } from "./timingActions";

export const MAX_LATENCY_MS = 30;

const CORRECTIONS = { courseId: COURSE_IDS[1], outcome: "running", runSec: 1 } as const;

type LoggedChange = RunChange & {
  /** The host time at which the change was really made. */
  madeAt: number;
  /** An undo that removed its unsent finish from the queue, so that neither left the device. */
  isLocalOnly: boolean;
  /** Whether its write finished, which is when the user is told that it counts. */
  isConfirmed: boolean;
};

export type ScheduleResult = {
  lesson: TestLesson;
  helpers: RoutedHelper[];
  changes: LoggedChange[];
  /** The versions that the teacher was shown and turned down. */
  dismissedRuns: Run[];
  shiftedDeviceIds: Set<string>;
};

function pickItem<TItem>(items: readonly TItem[], index: number): TItem {
  return items[index % items.length] as TItem;
}

/** Plays `schedule` on the production sessions, then repairs the network and waits. */
export async function runSchedule({
  seed,
  clockLeadsMs,
  steps,
}: Schedule): Promise<ScheduleResult> {
  const lesson = await startTestLesson(seed);
  const { host, random } = lesson;
  const getLatencyMs = () => random.getInteger(1, MAX_LATENCY_MS);
  const helpers: RoutedHelper[] = [];
  for (const [index, deviceId] of HELPER_IDS.entries()) {
    helpers.push(
      await lesson.addHelper(deviceId, { clockLeadMs: clockLeadsMs[index], getLatencyMs }),
    );
  }
  for (const { disk } of [host, ...helpers]) disk.writeDelayMs = random.getInteger(0, 25);

  const result: ScheduleResult = {
    lesson,
    helpers,
    changes: [],
    dismissedRuns: [],
    shiftedDeviceIds: new Set(),
  };
  const undoableChangesByDeviceId = new Map<string, RunChange[]>();
  const getSession = (index: number): TimingSession => helpers[index - 1]?.session ?? host.event;
  const getContext = (session: TimingSession) => ({
    ...createContext(session),
    createId: random.createUuid,
  });

  function logChanges(
    session: TimingSession,
    changes: RunChange[],
    whenSaved: Promise<void>,
  ): void {
    const runsById = indexById(session.store.getState().runs);
    const loggedChanges = changes.map((change) => ({
      ...change,
      madeAt: Date.now(),
      isLocalOnly:
        change.kind === "undo" && (runsById.get(change.run.id)?.lamport ?? 0) < change.run.lamport,
      isConfirmed: false,
    }));
    result.changes.push(...loggedChanges);
    void whenSaved.then(() => {
      for (const change of loggedChanges) change.isConfirmed = true;
    });
  }

  function commitCommand(
    session: TimingSession,
    command: Result<RunChange[], unknown>,
    isUndoable = true,
  ): void {
    if (!command.isOk) return;
    logChanges(session, command.value, session.commitRunChanges(command.value));
    undoableChangesByDeviceId.set(session.deviceId, isUndoable ? command.value : []);
  }

  function tapRunner(session: TimingSession, runnerIndex: number, hasPartner: boolean): void {
    const state = session.store.getState();
    const runnerId = pickItem(RUNNER_IDS, runnerIndex);
    const activeRun = selectActiveRuns(state.runs).find((run) => run.runnerId === runnerId);
    if (activeRun) {
      commitCommand(session, finishTeamRuns(state, activeRun.id, getContext(session)));
      return;
    }
    const runnerIds = hasPartner ? [runnerId, pickItem(RUNNER_IDS, runnerIndex + 1)] : [runnerId];
    commitCommand(
      session,
      startTeamRuns(state, { runnerIds, courseId: COURSE_IDS[0] }, getContext(session)),
    );
  }

  function answerConflict({ itemIndex, answer }: Extract<Action, { type: "answer" }>): void {
    const conflict = pickItem(lesson.getConflicts(), itemIndex);
    if (!conflict || !isAnswerAvailable(conflict, answer)) return;
    const state = host.event.store.getState();
    const { run, conflicts } = resolveConflict(state, { conflict, answer }, getContext(host.event));
    const record = state.recordsByRunId.get(run.id);
    if (!record) throw new Error(`run ${run.id} has no record`);
    const whenSaved = host.event.commitRunRecords([{ ...record, run, conflicts }]);
    if (run !== record.run)
      logChanges(host.event, [{ kind: "override", previousRun: record.run, run }], whenSaved);
    if (conflict.kind === "version") result.dismissedRuns.push(conflict.alternativeRun);
    if (conflict.kind === "clockChange") result.dismissedRuns.push(conflict.run);
  }

  async function runAction(action: Action): Promise<void> {
    const hostState = host.event.store.getState();
    switch (action.type) {
      case "tap":
        return tapRunner(getSession(action.deviceIndex), action.itemIndex, action.hasPartner);
      case "undo": {
        const session = getSession(action.deviceIndex);
        const changes = undoableChangesByDeviceId.get(session.deviceId) ?? [];
        return commitCommand(
          session,
          undoRunChanges(session.store.getState(), changes, getContext(session)),
          false,
        );
      }
      case "endAsTeacher": {
        const runId = pickItem(selectActiveRuns(hostState.runs), action.itemIndex)?.id;
        return commitCommand(
          host.event,
          endRun(hostState, { runId, ending: action.ending }, getContext(host.event)),
        );
      }
      case "correct": {
        const runId = pickItem(hostState.runs, action.itemIndex)?.id;
        const correction = { [action.field]: CORRECTIONS[action.field] };
        const request = { runId, correction, scope: "runner" as const };
        return commitCommand(
          host.event,
          correctRun(hostState, request, getContext(host.event)),
          false,
        );
      }
      case "answer":
        return answerConflict(action);
      case "partition":
        return pickItem(helpers, action.helperIndex).route.partition(action.directions);
      case "restore":
        return pickItem(helpers, action.helperIndex).route.restore();
      case "drop":
        return pickItem(helpers, action.helperIndex).route.dropNextMessage(action.name);
      case "restart":
        undoableChangesByDeviceId.delete(getSession(action.deviceIndex).deviceId);
        return (helpers[action.deviceIndex - 1] ?? host).restart();
      case "shiftClock": {
        // A second change could cancel the first between two joins, which nothing can detect.
        const helper = pickItem(helpers, action.helperIndex);
        if (result.shiftedDeviceIds.has(helper.session.deviceId)) return;
        result.shiftedDeviceIds.add(helper.session.deviceId);
        return helper.shiftClock(action.shiftMs);
      }
    }
  }

  for (const { action, delayMs } of steps) {
    await runAction(action);
    await advanceTime(delayMs);
  }
  for (const { route } of helpers) route.restore();
  await advanceTime(45_000);
  return result;
}
