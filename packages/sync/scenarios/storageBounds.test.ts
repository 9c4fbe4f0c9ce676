import { randomUUID } from "node:crypto";

import { MAX_PROCESSED_UPSERT_COUNT } from "@waypick/storage";
import { describe, expect, it } from "vitest";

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

const getLargestValueLength = ({ disk }) =>
  Math.max(...Array.from(disk.entries.values(), (text) => text.length));

async function finishAndUndo(session, repeatCount) {
  for (let index = 0; index < repeatCount; index++) {
    undoChanges(session, endActiveRun(session));
    await advanceTime(100);
  }
}

describe("a run on the host", () => {
  it("keeps the finish of each of ten offline helpers", async () => {
    const lesson = await startTestLesson();
    startRun(lesson.host.event);
    const helpers = [];
    for (let index = 0; index < 10; index++) helpers.push(await lesson.addHelper(randomUUID()));
    for (const { route } of helpers) route.partition();
    for (const { session } of helpers) {
      endActiveRun(session);
      await advanceTime(5000);
    }

    for (const helper of helpers) await restoreRoute(helper);
    await lesson.host.restart();

    expect(lesson.getConflicts()).toHaveLength(9);
  });

  it("is unchanged by a repeat of an upsert whose id it no longer holds", async () => {
    const lesson = await startTestLesson();
    const z = await lesson.addHelper("z");
    const b = await lesson.addHelper("b");
    startRun(z.session);
    await advanceTime(100);
    z.route.partition(["toHelper"]);
    endActiveRun(z.session);
    await advanceTime(100);
    correctOnlyRun(lesson.host.event, { outcome: "running" });
    await advanceTime(100);
    await finishAndUndo(b.session, MAX_PROCESSED_UPSERT_COUNT);
    const run = getOnlyRun(lesson.host.event);

    await restoreRoute(z);

    expect(getOnlyRun(lesson.host.event)).toEqual(run);
  });
});

describe("an offline helper's page of runs", () => {
  it("stays within 64 KB however often each run is finished and undone", async () => {
    const lesson = await startTestLesson();
    const helper = await lesson.addHelper(randomUUID());
    helper.route.partition();

    for (let index = 0; index < 16; index++) {
      startRun(helper.session);
      await finishAndUndo(helper.session, 10);
      endActiveRun(helper.session);
      await advanceTime(100);
    }

    expect(getLargestValueLength(helper)).toBeLessThan(64_000);
  });

  it("delivers only the last finish of a run whose start is still queued", async () => {
    const lesson = await startTestLesson();
    const helper = await lesson.addHelper("a");
    helper.route.partition();
    startRun(helper.session);
    await finishAndUndo(helper.session, 10);
    const [{ run }] = endActiveRun(helper.session);
    expect(helper.session.store.getState().pendingCount).toBe(2);

    await restoreRoute(helper);

    expect(getRuns(lesson.host.event)).toEqual([run]);
  });

  it("still sends the undo of a finish that the host may have received", async () => {
    const lesson = await startTestLesson();
    const helper = await lesson.addHelper("a");
    startRun(helper.session);
    await advanceTime(100);
    helper.route.partition(["toHelper"]);
    const changes = endActiveRun(helper.session);
    await advanceTime(100);

    undoChanges(helper.session, changes);
    await restoreRoute(helper);

    expect(getOnlyRun(lesson.host.event).status).toBe("running");
  });
});
