import {
  areOutcomesEquivalent,
  areRunsOverlapping,
  selectCountedRuns,
  TEACHER_LAMPORT_INCREMENT,
} from "@waypick/domain";
import fc from "fast-check";
import { expect, it, vi } from "vitest";

import { MAX_LATENCY_MS, runSchedule, type ScheduleResult } from "../testing/runSchedule";
import { scheduleArbitrary } from "../testing/scheduleArbitrary";
import { HOST_ID } from "../testing/testHost";
import { installFakeTimers, LESSON_START_AT } from "../testing/testLesson";
import { getRuns } from "../testing/timingActions";

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 100);

installFakeTimers();

const hasSameOutcome = (a, b) =>
  a.id === b.id && a.status === b.status && a.finishedAt === b.finishedAt;

function expectAgreement({ lesson, helpers }: ScheduleResult) {
  for (const { session } of helpers) {
    expect(session.store.getState()).toMatchObject({ connectionStatus: "online", pendingCount: 0 });
    expect(getRuns(session)).toEqual(getRuns(lesson.host.event));
  }
}

/** A change is lost unless it stands, is listed, or a device that had seen it acted again. */
function expectNoLostChange({ lesson, changes, dismissedRuns }: ScheduleResult) {
  const { recordsByRunId } = lesson.host.event.store.getState();
  const listedRuns = lesson.getConflicts().flatMap((conflict) => conflict.alternativeRun ?? []);

  const lostChanges = changes.filter(({ kind, run, isConfirmed, isLocalOnly }, index) => {
    if (!isConfirmed || isLocalOnly) return false;
    const storedRun = recordsByRunId.get(run.id)?.run;
    if (!storedRun) return true;
    if (kind === "start" || areOutcomesEquivalent(storedRun, run)) return false;
    const isLeftActiveByTeacher =
      run.deviceId === HOST_ID &&
      run.status === "running" &&
      run.lamport > TEACHER_LAMPORT_INCREMENT;
    const hasStaleFinish = changes.some(
      (other) =>
        other.kind === "finish" &&
        other.run.id === run.id &&
        other.run.deviceId !== HOST_ID &&
        other.run.lamport < run.lamport,
    );
    // The host reapplies a helper's stale finish to such a run, without a question.
    if (isLeftActiveByTeacher && hasStaleFinish && storedRun.lamport > run.lamport) return false;
    if ([...listedRuns, ...dismissedRuns].some((other) => hasSameOutcome(other, run))) return false;
    return !changes.some(({ kind: otherKind, previousRun, run: otherRun }, otherIndex) => {
      if (previousRun?.id !== run.id) return false;
      if (otherKind === "override") return areOutcomesEquivalent(previousRun, run);
      const isSameDevice = otherRun.deviceId === run.deviceId;
      return otherIndex > index && (isSameDevice || hasSameOutcome(previousRun, run));
    });
  });
  expect(lostChanges).toEqual([]);
}

function expectNoRunCountedTwice({ lesson }: ScheduleResult) {
  const countedRuns = selectCountedRuns(getRuns(lesson.host.event));
  const overlappingRuns = countedRuns.filter((a) =>
    countedRuns.some((b) => a !== b && a.runnerId === b.runnerId && areRunsOverlapping(a, b)),
  );
  expect(overlappingRuns).toEqual([]);
}

/** A finish is in host time, unless its device's clock changed: then its run is listed. */
function expectTrueFinishTimes({
  lesson,
  changes,
  dismissedRuns,
  shiftedDeviceIds,
}: ScheduleResult) {
  const storedRuns = getRuns(lesson.host.event);
  const questionedRuns = [...lesson.getConflicts().map(({ run }) => run), ...dismissedRuns];

  for (const { kind, run, madeAt } of changes) {
    if (kind !== "finish" || Math.abs(run.updatedAt - madeAt) <= MAX_LATENCY_MS) continue;
    expect(shiftedDeviceIds).toContain(run.deviceId);
    if (
      storedRuns.some((stored) => stored.deviceId === run.deviceId && hasSameOutcome(stored, run))
    ) {
      expect(questionedRuns.map(({ id }) => id)).toContain(run.id);
    }
  }
}

it(
  "converges without losing an action or counting a run twice, whatever the faults",
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      vi.clearAllTimers();
      vi.setSystemTime(LESSON_START_AT);

      const result = await runSchedule(schedule);

      expectAgreement(result);
      expectNoLostChange(result);
      expectNoRunCountedTwice(result);
      expectTrueFinishTimes(result);
    });
    await fc.assert(property, { numRuns: SCHEDULE_COUNT });
  },
  SCHEDULE_COUNT * 1200,
);
