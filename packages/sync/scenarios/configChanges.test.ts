import { selectActiveRuns, selectCountedRuns } from "@waypick/domain";
import { describe, expect, it } from "vitest";

import { COURSE_IDS } from "../testing/testHost";
import {
  advanceTime,
  installFakeTimers,
  restoreRoute,
  startTestLesson,
} from "../testing/testLesson";
import { endActiveRun, getOnlyRun, getRuns, startRun } from "../testing/timingActions";

installFakeTimers();

async function startWithOfflineHelper() {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  a.route.partition();
  return { lesson, host: lesson.host.event, a };
}

function updateEvent(host, fields) {
  const state = host.store.getState();
  return host.commitConfig({ ...state, event: { ...state.event, ...fields } });
}

function updateAll(host, key, fields) {
  const state = host.store.getState();
  return host.commitConfig({ ...state, [key]: state[key].map((item) => ({ ...item, ...fields })) });
}

describe("an arriving run", () => {
  it("restores its deleted course and no other, on every device", async () => {
    const { host, a } = await startWithOfflineHelper();
    startRun(a.session, { courseId: COURSE_IDS[1] });
    await updateAll(host, "courses", { deletedAt: 5 });

    await restoreRoute(a);

    for (const { store } of [host, a.session]) {
      expect(store.getState().courses.map((course) => course.deletedAt)).toEqual([5, null]);
    }
  });

  it.each([{ deletedAt: 5 }, { attendance: "absent" }])(
    "restores a runner with %o",
    async (fields) => {
      const { host, a } = await startWithOfflineHelper();
      startRun(a.session);
      await updateAll(host, "runners", fields);

      await restoreRoute(a);

      expect(host.store.getState().runners).toMatchObject([
        { deletedAt: null, attendance: "present" },
        fields,
        fields,
      ]);
    },
  );

  it("leaves an excused runner excused", async () => {
    const { host, a } = await startWithOfflineHelper();
    startRun(a.session);
    await updateAll(host, "runners", { attendance: "excused" });

    await restoreRoute(a);

    expect(getRuns(host)).toHaveLength(1);
    expect(host.store.getState().runners[0].attendance).toBe("excused");
  });
});

describe("the cutoff", () => {
  it("counts a run from before the close that arrives after it", async () => {
    const { lesson, host, a } = await startWithOfflineHelper();
    startRun(a.session);
    await advanceTime(60_000);
    const [{ run }] = endActiveRun(a.session);
    await updateEvent(host, { status: "closed", closedAt: Date.now() });

    await restoreRoute(a);

    expect(selectCountedRuns(getRuns(host))).toEqual([run]);
    expect(lesson.getConflicts()).toEqual([]);
  });

  it("lists a later start and does not count it, but shows its runner as out", async () => {
    const { lesson, host, a } = await startWithOfflineHelper();
    await updateEvent(host, { sessionLimitSec: 30 });
    await advanceTime(60_000);
    startRun(a.session);

    await restoreRoute(a);

    expect(lesson.getConflicts()).toMatchObject([{ kind: "afterCutoff" }]);
    expect(selectCountedRuns(getRuns(host))).toEqual([]);
    expect(selectActiveRuns(getRuns(host))).toHaveLength(1);
  });

  it("is judged once, so a limit that is lowered later flags nothing", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    await advanceTime(60_000);
    startRun(a.session);
    await advanceTime(100);

    await updateEvent(lesson.host.event, { sessionLimitSec: 30 });
    endActiveRun(a.session);
    await advanceTime(100);

    expect(getOnlyRun(lesson.host.event)).toMatchObject({
      status: "finished",
      isAfterCutoff: false,
    });
  });
});
