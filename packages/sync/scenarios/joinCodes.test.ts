import { TEST_EVENT_ID } from "@waypick/fakes";
import { describe, expect, it, vi } from "vitest";

import { NEXT_EVENT_ID } from "../testing/testHost";
import {
  advanceTime,
  HOST_ADDRESS,
  installFakeTimers,
  joinByCode,
  startTestLesson,
} from "../testing/testLesson";

installFakeTimers();

const WRONG_CODE = "wrong";

async function sendWrongCodes(lesson, address, attemptCount) {
  const helper = await lesson.createHelper(`guesser-${address}`, { address });
  for (let index = 0; index < attemptCount; index++) await joinByCode(helper, WRONG_CODE);
  return helper;
}

describe("the join code", () => {
  it("survives a restart, with the hosted event", async () => {
    const { host } = await startTestLesson();
    const joinCode = host.getJoinCode();

    await host.restart();

    expect(joinCode).toMatch(/^\d{4}$/);
    expect(host.session.store.getState()).toMatchObject({ joinCode, hostedEventId: TEST_EVENT_ID });
  });

  it("admits nobody while hosting is off, and again once it is back on", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.createHelper("a");
    const joinCode = lesson.host.getJoinCode();

    await lesson.host.session.stopHosting();
    expect((await joinByCode(a, joinCode)).isOk).toBe(false);

    await lesson.host.session.startHosting(TEST_EVENT_ID);
    expect((await joinByCode(a, joinCode)).isOk).toBe(true);
  });

  it("changes with the hosted event", async () => {
    const { host } = await startTestLesson();
    const joinCode = host.getJoinCode();

    await host.session.startHosting(NEXT_EVENT_ID);

    expect(host.getJoinCode()).not.toBe(joinCode);
  });
});

describe("five wrong codes from one address", () => {
  it("block the right code for 60 s", async () => {
    const lesson = await startTestLesson();
    const helper = await sendWrongCodes(lesson, "shared", 5);

    const { refusal } = await joinByCode(helper, lesson.host.getJoinCode());
    expect(refusal).toEqual({ reason: "blocked", retryInSec: 59 });

    await advanceTime(58_000);
    expect((await joinByCode(helper, lesson.host.getJoinCode())).isOk).toBe(true);
  });

  it("do not block another address", async () => {
    const lesson = await startTestLesson();
    await sendWrongCodes(lesson, "shared", 5);

    const a = await lesson.createHelper("a");

    expect((await joinByCode(a, lesson.host.getJoinCode())).isOk).toBe(true);
  });

  it("do not block a token holder at that address", async () => {
    const lesson = await startTestLesson();
    const a = await lesson.addHelper("a", { address: "shared" });
    await sendWrongCodes(lesson, "shared", 5);

    await a.restart();
    await advanceTime(1000);

    expect(a.session.store.getState().connectionStatus).toBe("online");
  });
});

it("pauses code joins after 30 wrong codes, across a restart, until a new code", async () => {
  const lesson = await startTestLesson();
  for (let index = 0; index < 10; index++) await sendWrongCodes(lesson, `address-${index}`, 3);
  await lesson.host.restart();
  const a = await lesson.createHelper("a");

  const { refusal } = await joinByCode(a, lesson.host.getJoinCode());
  expect(refusal).toEqual({ reason: "attemptLimitExceeded" });
  expect(lesson.host.session.store.getState().isCodeJoinPaused).toBe(true);

  await lesson.host.session.replaceJoinCode();
  expect((await joinByCode(a, lesson.host.getJoinCode())).isOk).toBe(true);
});

it("reports a timeout after 5 s without an answer", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.createHelper("a");
  const onAnswer = vi.fn();
  a.route.dropNextMessage("join");

  void a.client.joinEvent(HOST_ADDRESS, lesson.host.getJoinCode()).then(onAnswer);
  await advanceTime(4999);
  expect(onAnswer).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(onAnswer).toHaveBeenCalledWith({ isOk: false, refusal: { reason: "timeout" } });
});

it("closes a connection that has not joined after 10 s", async () => {
  const { network } = await startTestLesson();
  const onDisconnect = vi.fn();
  network
    .createRoute("idle", () => 0)
    .connectSocket(HOST_ADDRESS)
    .on("disconnect", onDisconnect);

  await advanceTime(9990);
  expect(onDisconnect).not.toHaveBeenCalled();

  await advanceTime(20);
  expect(onDisconnect).toHaveBeenCalledOnce();
});
