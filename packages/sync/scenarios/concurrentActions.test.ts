import { describe, expect, it } from "vitest";

import { COURSE_IDS } from "../testing/testHost";
import {
  advanceTime,
  installFakeTimers,
  restoreRoute,
  startTestLesson,
} from "../testing/testLesson";
import {
  correctOnlyRun,
  endActiveRun,
  getOnlyRun,
  getRuns,
  startRun,
  undoChanges,
} from "../testing/timingActions";

installFakeTimers();

/** A helper starts a run, and has been offline for the 60 s since. */
async function startWithOfflineHelper(deviceId = "a") {
  const lesson = await startTestLesson();
  const offline = await lesson.addHelper(deviceId);
  const online = await lesson.addHelper("b");
  startRun(offline.session);
  await advanceTime(100);
  offline.route.partition();
  await advanceTime(59_900);
  return { lesson, host: lesson.host.event, offline, online };
}

describe("two helpers finish one run", () => {
  it.each([
    { deviceId: "a", runMs: 90_000, alternativeRunMs: 60_000 },
    { deviceId: "z", runMs: 60_000, alternativeRunMs: 90_000 },
  ])("gives the tie to the greater of b and $deviceId, and keeps both", async (expected) => {
    const { lesson, host, offline, online } = await startWithOfflineHelper(expected.deviceId);
    endActiveRun(offline.session);
    await advanceTime(30_000);
    endActiveRun(online.session);

    await restoreRoute(offline);

    const { chosenAt } = getOnlyRun(host);
    expect(lesson.getConflicts()).toMatchObject([
      {
        kind: "version",
        run: { finishedAt: chosenAt + expected.runMs },
        alternativeRun: { finishedAt: chosenAt + expected.alternativeRunMs },
      },
    ]);
    expect([getRuns(offline.session), getRuns(online.session)]).toEqual([
      getRuns(host),
      getRuns(host),
    ]);
  });

  it("asks nothing when the finishes are within 2 s", async () => {
    const { lesson, host, offline, online } = await startWithOfflineHelper();
    endActiveRun(offline.session);
    await advanceTime(2000);
    endActiveRun(online.session);

    await restoreRoute(offline);

    expect(getOnlyRun(host).status).toBe("finished");
    expect(lesson.getConflicts()).toEqual([]);
  });

  it("lists a finish that arrives after the other one was undone", async () => {
    const { lesson, host, offline, online } = await startWithOfflineHelper("z");
    endActiveRun(offline.session);
    undoChanges(online.session, endActiveRun(online.session));

    await restoreRoute(offline);

    expect(getOnlyRun(host).status).toBe("running");
    expect(lesson.getConflicts()).toMatchObject([{ alternativeRun: { status: "finished" } }]);
  });

  it.each(["a", "z"])("keeps b's finish when %s undoes its own", async (deviceId) => {
    const { lesson, host, offline, online } = await startWithOfflineHelper(deviceId);
    undoChanges(offline.session, endActiveRun(offline.session));
    await advanceTime(30_000);
    const [{ run }] = endActiveRun(online.session);

    await restoreRoute(offline);

    expect(getOnlyRun(host)).toMatchObject({ status: "finished", finishedAt: run.finishedAt });
    expect(lesson.getConflicts()).toMatchObject([{ alternativeRun: { status: "running" } }]);
  });
});

describe("a teacher's decision and a stale finish", () => {
  it.each(["void", "retired"] as const)("keeps %s and lists the finish", async (ending) => {
    const { lesson, host, offline } = await startWithOfflineHelper("z");
    const [{ run }] = endActiveRun(host, ending);
    endActiveRun(offline.session);

    await restoreRoute(offline);

    expect(getOnlyRun(host)).toEqual(run);
    expect(getOnlyRun(offline.session)).toEqual(run);
    expect(lesson.getConflicts()).toMatchObject([{ alternativeRun: { status: "finished" } }]);
  });

  it("reapplies the finish when the teacher has undone the void", async () => {
    const { lesson, host, offline } = await startWithOfflineHelper();
    undoChanges(host, endActiveRun(host, "void"));
    const [{ run }] = endActiveRun(offline.session);

    await restoreRoute(offline);

    expect(getOnlyRun(host)).toEqual({ ...run, lamport: 1003 });
    expect(lesson.getConflicts()).toEqual([]);
  });

  it("applies the helper's undo of a reapplied finish", async () => {
    const { lesson, host, offline } = await startWithOfflineHelper();
    undoChanges(host, endActiveRun(host, "void"));
    undoChanges(offline.session, endActiveRun(offline.session));

    await restoreRoute(offline);

    expect(getOnlyRun(host)).toMatchObject({ status: "running", lamport: 1004 });
    expect(lesson.getConflicts()).toEqual([]);
  });

  it("keeps a corrected course and takes a later finish", async () => {
    const { host, offline } = await startWithOfflineHelper();
    correctOnlyRun(host, { courseId: COURSE_IDS[1] });
    await advanceTime(1000);
    const [{ run }] = endActiveRun(offline.session);

    await restoreRoute(offline);

    expect(getOnlyRun(host)).toMatchObject({ courseId: COURSE_IDS[1], finishedAt: run.finishedAt });
  });

  it("keeps a resumed run active against a finish from before the correction", async () => {
    const { lesson, host, offline } = await startWithOfflineHelper();
    endActiveRun(offline.session);
    endActiveRun(host);
    await advanceTime(1000);
    correctOnlyRun(host, { outcome: "running" });

    await restoreRoute(offline);

    expect(getOnlyRun(host).status).toBe("running");
    expect(lesson.getConflicts()).toHaveLength(1);
  });

  it("asks nothing when the teacher corrects two finishes that agreed", async () => {
    const { lesson, host, offline, online } = await startWithOfflineHelper();
    endActiveRun(offline.session);
    endActiveRun(online.session);
    await restoreRoute(offline);

    correctOnlyRun(host, { runSec: 45 });

    expect(lesson.getConflicts()).toEqual([]);
  });

  it("keeps a corrected time", async () => {
    const { host, offline } = await startWithOfflineHelper("z");
    endActiveRun(host);
    const [{ run }] = correctOnlyRun(host, { runSec: 45 });
    endActiveRun(offline.session);

    await restoreRoute(offline);

    expect(getOnlyRun(offline.session)).toEqual(run);
  });
});
