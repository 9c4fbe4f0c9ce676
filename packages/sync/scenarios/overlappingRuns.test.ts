import { finishTeamRuns, selectActiveRuns, selectCountedRuns } from "@waypick/domain";
import { describe, expect, it } from "vitest";

import { RUNNER_IDS } from "../testing/testHost";
import {
  advanceTime,
  installFakeTimers,
  restoreRoute,
  startTestLesson,
} from "../testing/testLesson";
import {
  commitResult,
  createContext,
  endActiveRun,
  getRuns,
  startRun,
} from "../testing/timingActions";

installFakeTimers();

describe("two runs of one runner", () => {
  it("counts one of two overlapping runs, and lists the other", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    const b = await lesson.addHelper("b");
    a.route.partition();
    startRun(a.session);
    startRun(b.session);
    await advanceTime(60_000);
    const [{ run: earlierRun }] = endActiveRun(a.session);
    await advanceTime(5000);
    const [{ run: laterRun }] = endActiveRun(b.session);

    await restoreRoute(a);

    expect(selectCountedRuns(getRuns(lesson.host.event))).toEqual([earlierRun]);
    expect(lesson.getConflicts()).toMatchObject([{ kind: "overlap", excludedRun: laterRun }]);
  });

  it("lists a run that arrives overlapping one that the teacher voided, once", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    a.route.partition();
    startRun(a.session);
    startRun(lesson.host.event);
    await advanceTime(60_000);
    endActiveRun(lesson.host.event, "void");
    const [{ run }] = endActiveRun(a.session);

    await restoreRoute(a);

    expect(lesson.getConflicts()).toMatchObject([{ kind: "voidRunOverlap", run }]);
  });
});

it("finishes on one helper a team that started on another", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  const b = await lesson.addHelper("b");
  const [{ run }] = startRun(a.session, { runnerIds: [...RUNNER_IDS] });
  await advanceTime(60_000);

  commitResult(
    b.session,
    finishTeamRuns(b.session.store.getState(), run.id, createContext(b.session)),
  );
  await advanceTime(100);

  expect(getRuns(a.session)).toHaveLength(3);
  expect(selectActiveRuns(getRuns(a.session))).toEqual([]);
});
