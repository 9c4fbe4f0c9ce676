import { createSeededRandom, TEST_EVENT_ID } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { createHostSession } from "../host";
import { createTestDisk } from "../testing/testDisk";
import { NEXT_EVENT_ID, RUNNER_IDS } from "../testing/testHost";
import {
  advanceTime,
  HOST_ADDRESS,
  installFakeTimers,
  joinByCode,
  restoreRoute,
  startTestLesson,
} from "../testing/testLesson";
import { endActiveRun, getOnlyRun, startRun } from "../testing/timingActions";

installFakeTimers();

const getStatus = (session) => session.store.getState().connectionStatus;
const getEventIds = (helper) =>
  helper.client.store.getState().sessions.map(({ eventId }) => eventId);

async function startWithPendingRun() {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  a.route.partition();
  startRun(a.session);
  await advanceTime(60_000);
  const [{ run }] = endActiveRun(a.session);
  await advanceTime(100);
  return { lesson, host: lesson.host, a, run };
}

describe("a token", () => {
  it("reaches its event while the next class is hosted, after both devices restart", async () => {
    const { host, a, run } = await startWithPendingRun();
    await host.session.startHosting(NEXT_EVENT_ID);
    await host.restart();
    await a.restart();

    await restoreRoute(a);

    expect(getOnlyRun(host.event)).toEqual(run);
  });

  it("is not sent to another host at the same address", async () => {
    const { lesson, a } = await startWithPendingRun();
    const otherHost = await createHostSession({
      ...createTestDisk().mount(),
      hostId: "other",
      getTimeMs: () => Date.now(),
      random: createSeededRandom(2),
      openEvent: async () => null,
    });
    otherHost.attachServer(lesson.network.createServer());

    await restoreRoute(a);

    expect(getStatus(a.session)).toBe("offline");
    expect(a.route.sentMessages.filter(({ name }) => name === "join")).toHaveLength(1);
  });
});

describe("removing a device", () => {
  it("disconnects it and replaces the code", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    const oldCode = lesson.host.getJoinCode();

    await lesson.host.session.removeDevice(TEST_EVENT_ID, "a");

    expect(await joinByCode(a, oldCode)).toEqual({
      isOk: false,
      refusal: { reason: "invalidCode" },
    });
    expect(getStatus(a.session)).toBe("invalidToken");
    expect(lesson.host.session.store.getState().devicesByEventId[TEST_EVENT_ID]).toEqual([]);
  });

  it("leaves its queue, which a join by code then delivers", async () => {
    const { host, a, run } = await startWithPendingRun();
    await host.session.removeDevice(TEST_EVENT_ID, "a");
    await host.restart();

    await restoreRoute(a);
    expect(getStatus(a.session)).toBe("invalidToken");
    expect(a.session.getPendingRuns()).toEqual([run]);
    await joinByCode(a, host.getJoinCode());

    expect(getOnlyRun(host.event)).toEqual(run);
  });
});

it("forgets a helper that leaves while connected, and keeps the code", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  const joinCode = lesson.host.getJoinCode();

  await a.client.leaveEvent(TEST_EVENT_ID);
  await advanceTime(100);

  const state = lesson.host.session.store.getState();
  expect(state).toMatchObject({ joinCode, devicesByEventId: { [TEST_EVENT_ID]: [] } });
});

it("revokes the tokens of a removed event and stops hosting it", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");

  await lesson.host.session.removeEvent(TEST_EVENT_ID);
  await a.restart();
  await advanceTime(1000);

  expect(getStatus(a.session)).toBe("invalidToken");
  expect(lesson.host.session.store.getState().hostedEventId).toBeNull();
});

describe("a helper that joins the next class", () => {
  it("delivers the earlier event's queue, then disconnects from that event", async () => {
    const { host, a, run } = await startWithPendingRun();
    await host.session.startHosting(NEXT_EVENT_ID);
    a.route.restore();

    await joinByCode(a, host.getJoinCode());
    await advanceTime(5000);

    expect(getOnlyRun(host.event)).toEqual(run);
    expect(getEventIds(a)).toEqual([NEXT_EVENT_ID, TEST_EVENT_ID]);
    expect(a.client.store.getState().sessions.map(getStatus)).toEqual(["online", "offline"]);
    expect(host.session.store.getState().devicesByEventId[TEST_EVENT_ID][0].pendingCount).toBe(0);
  });

  it("reconnects to the event that it activated last, after a restart", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    await lesson.host.session.startHosting(NEXT_EVENT_ID);
    await joinByCode(a, lesson.host.getJoinCode());

    await a.client.activateSession(TEST_EVENT_ID);
    await a.restart();
    await advanceTime(1000);

    expect(getEventIds(a)).toEqual([TEST_EVENT_ID, NEXT_EVENT_ID]);
    expect(getStatus(a.session)).toBe("online");
  });

  it("forgets a closed event with nothing pending", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    const state = lesson.host.event.store.getState();
    await lesson.host.event.commitConfig({ ...state, event: { ...state.event, status: "closed" } });
    await lesson.host.session.startHosting(NEXT_EVENT_ID);

    await joinByCode(a, lesson.host.getJoinCode());

    expect(getEventIds(a)).toEqual([NEXT_EVENT_ID]);
  });
});

describe("a joined event in storage", () => {
  it("keeps the visible runners and a retyped address across a restart", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a");
    const hostAddress = { ...HOST_ADDRESS, port: 47_801 };
    await a.session.setVisibleRunnerIds([RUNNER_IDS[1]]);
    await a.session.setHostAddress(hostAddress);

    await a.restart();

    expect(a.session.store.getState()).toMatchObject({
      hostAddress,
      visibleRunnerIds: new Set([RUNNER_IDS[1]]),
    });
  });

  it("is gone after leaving", async () => {
    const { a } = await startWithPendingRun();

    await a.client.leaveEvent(TEST_EVENT_ID);
    await restoreRoute(a);

    expect([...a.disk.entries.keys()]).toEqual([]);
  });

  it("is gone after a restart that interrupted leaving", async () => {
    const { a } = await startWithPendingRun();
    a.disk.writeDelayMs = 100;
    void a.client.leaveEvent(TEST_EVENT_ID);
    await advanceTime(150);

    await a.restart();
    await advanceTime(1000);

    expect([...a.disk.entries.keys()]).toEqual([]);
  });

  it("keeps a corrupted page, also when the event is joined again", async () => {
    const { host, a } = await startWithPendingRun();
    a.disk.entries.set(`joined/${TEST_EVENT_ID}/runs/0`, "{corrupted");
    await a.restart();
    expect(a.client.store.getState()).toEqual({
      sessions: [],
      unreadableEventIds: [TEST_EVENT_ID],
    });

    a.route.restore();
    await joinByCode(a, host.getJoinCode());
    startRun(a.session);
    await advanceTime(100);
    await a.restart();

    expect(getOnlyRun(a.session).status).toBe("running");
    expect([...a.disk.entries.values()]).toContain("{corrupted");
  });
});
