import { TEST_EVENT_ID } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { RUNNER_IDS } from "../testing/testHost";
import {
  advanceTime,
  installFakeTimers,
  restoreRoute,
  startTestLesson,
} from "../testing/testLesson";
import { endActiveRun, getOnlyRun, getRuns, startRun } from "../testing/timingActions";

installFakeTimers();

const countMessages = (helper, name) =>
  helper.route.sentMessages.filter((message) => message.name === name).length;

describe("storage comes first", () => {
  it("shows a tap at once, and sends it only after the helper's write", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    a.disk.writeDelayMs = 500;

    startRun(a.session);
    await advanceTime(499);
    expect(getOnlyRun(a.session).status).toBe("running");
    expect(countMessages(a, "run:upsert")).toBe(0);

    await advanceTime(1);
    expect(countMessages(a, "run:upsert")).toBe(1);
  });

  it("acknowledges and broadcasts only after the host's write", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    lesson.host.disk.writeDelayMs = 500;

    startRun(a.session);
    await advanceTime(400);
    expect([countMessages(a, "run:ack"), countMessages(a, "run:state")]).toEqual([0, 0]);

    await advanceTime(200);
    expect([countMessages(a, "run:ack"), countMessages(a, "run:state")]).toEqual([1, 1]);
  });

  it("leaves a run that the host has not written out of joined", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    lesson.host.disk.writeDelayMs = 3000;

    startRun(lesson.host.event);
    await a.restart();
    await advanceTime(1000);

    expect(a.session.store.getState()).toMatchObject({ connectionStatus: "online", runs: [] });
  });

  it("keeps an acknowledged run when the host restarts", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    const [{ run }] = startRun(a.session);
    await advanceTime(100);
    expect(a.session.store.getState().pendingCount).toBe(0);

    await lesson.host.restart();

    expect(getOnlyRun(lesson.host.event)).toEqual(run);
  });

  it("resends a run that the host had not written when it restarted", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    lesson.host.disk.writeDelayMs = 500;
    const [{ run }] = startRun(a.session);
    await advanceTime(100);

    await lesson.host.restart();
    expect(getRuns(lesson.host.event)).toEqual([]);
    await advanceTime(5000);

    expect(getOnlyRun(lesson.host.event)).toEqual(run);
  });
});

describe("the queue", () => {
  it("delivers two finishes from a dead connection, each once", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    startRun(a.session, { runnerIds: [RUNNER_IDS[0], RUNNER_IDS[1]] });
    await advanceTime(60_000);
    a.route.partition();

    endActiveRun(a.session, "finished", RUNNER_IDS[0]);
    endActiveRun(a.session, "finished", RUNNER_IDS[1]);
    await advanceTime(6000);
    expect(a.session.store.getState()).toMatchObject({
      connectionStatus: "offline",
      pendingCount: 2,
    });
    await restoreRoute(a);

    expect(getRuns(lesson.host.event).map((run) => run.status)).toEqual(["finished", "finished"]);
    expect(a.session.store.getState()).toMatchObject({
      connectionStatus: "online",
      pendingCount: 0,
    });
  });

  it("raises no conflict when a lost ack makes the helper repeat a finish", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    startRun(lesson.host.event);
    await advanceTime(60_000);

    a.route.dropNextMessage("run:ack");
    const [{ run }] = endActiveRun(a.session);
    await advanceTime(10_000);

    expect(countMessages(a, "run:upsert")).toBe(2);
    expect(getOnlyRun(lesson.host.event)).toEqual(run);
    expect(lesson.getConflicts()).toEqual([]);
  });

  it("does not let a finish overtake a start that was lost", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");

    a.route.dropNextMessage("run:upsert");
    startRun(a.session);
    await advanceTime(1000);
    const [{ run }] = endActiveRun(a.session);
    await advanceTime(10_000);

    expect(getOnlyRun(lesson.host.event)).toEqual(run);
    expect(lesson.getConflicts()).toEqual([]);
  });

  it("survives a helper restart, in order", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    a.route.partition();
    startRun(a.session);
    await advanceTime(60_000);
    const [{ run }] = endActiveRun(a.session);
    await advanceTime(100);

    await a.restart();
    expect(a.session.store.getState()).toMatchObject({ pendingCount: 2, runs: [run] });
    await restoreRoute(a);

    expect(getOnlyRun(lesson.host.event)).toEqual(run);
    expect(lesson.getConflicts()).toEqual([]);
  });
});

describe("a helper's view", () => {
  it("gets the runs that it missed, beside those in its own queue", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    const b = await lesson.addHelper("b");
    b.route.partition();
    startRun(a.session, { runnerIds: [RUNNER_IDS[0]] });
    startRun(b.session, { runnerIds: [RUNNER_IDS[1]] });
    await advanceTime(20_000);

    b.route.restore();
    b.route.dropNextMessage("run:upsert");
    await advanceTime(3000);

    expect(b.session.store.getState().pendingCount).toBe(1);
    expect(getRuns(b.session)).toHaveLength(2);
  });

  it("keeps the identity of records that a rejoin did not change", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    startRun(a.session);
    await advanceTime(100);
    const before = a.session.store.getState();

    a.session.reconnect();
    await advanceTime(1000);

    const after = a.session.store.getState();
    expect(after.connectionStatus).toBe("online");
    for (const key of ["event", "runners", "courses", "runs"]) expect(after[key]).toBe(before[key]);
  });
});

describe("heartbeats", () => {
  const getDevice = (lesson) =>
    lesson.host.session.store.getState().devicesByEventId[TEST_EVENT_ID][0];

  it("advance lastSeenAt", async () => {
    const lesson = await startTestLesson();
    await lesson.addHelper("a");

    await advanceTime(60_000);

    expect(getDevice(lesson)).toMatchObject({ name: "Tablet a", isHeartbeatExpired: false });
    expect(Date.now() - getDevice(lesson).lastSeenAt).toBeLessThan(2000);
  });

  it("expire before the transport notices a dead connection", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");

    a.route.partition();
    await advanceTime(7000);

    expect(getDevice(lesson).isHeartbeatExpired).toBe(true);
  });

  it("report a pending count that the host remembers after a restart", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    a.route.dropNextMessage("run:upsert");
    startRun(a.session);
    await advanceTime(3000);
    a.route.partition();

    await lesson.host.restart();
    await lesson.host.session.loadDevices(TEST_EVENT_ID);

    expect(getDevice(lesson)).toMatchObject({ pendingCount: 1, isHeartbeatExpired: true });
  });
});
