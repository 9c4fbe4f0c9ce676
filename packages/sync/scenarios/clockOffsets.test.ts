import { expect, it } from "vitest";

import { calculateClockOffsetMs } from "../helper/clockOffset";
import {
  advanceTime,
  installFakeTimers,
  restoreRoute,
  startTestLesson,
} from "../testing/testLesson";
import { endActiveRun, getOnlyRun, startRun } from "../testing/timingActions";

installFakeTimers();

const getRunMs = (run) => run.finishedAt - run.chosenAt;

it("takes the offset from the sample with the shortest round trip", () => {
  const samples = [
    { sentAt: 0, hostSentAt: 5090, receivedAt: 100 },
    { sentAt: 100, hostSentAt: 5105, receivedAt: 111 },
    { sentAt: 200, hostSentAt: 5201, receivedAt: 260 },
  ];

  expect(calculateClockOffsetMs(samples)).toBe(5000);
});

it("sends five time requests before each join", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  await a.restart();
  await advanceTime(1000);

  const names = a.route.sentMessages.map(({ name }) => name);
  const attempt = [...Array(5).fill("time:request"), "join"];
  expect(names.filter((name) => attempt.includes(name))).toEqual([...attempt, ...attempt]);
});

it("times a run started on a helper 60 s fast and finished on the host", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a", { clockLeadMs: 60_000 });

  startRun(a.session);
  await advanceTime(90_000);
  endActiveRun(lesson.host.event);

  expect(getRunMs(getOnlyRun(lesson.host.event))).toBe(90_000);
});

it("adjusts only the finish when another helper recorded the start", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a", { clockLeadMs: 60_000 });
  const b = await lesson.addHelper("b", { clockLeadMs: -25_000 });
  const chosenAt = Date.now();

  startRun(a.session);
  await advanceTime(90_000);
  endActiveRun(b.session);
  await advanceTime(100);

  expect(getOnlyRun(lesson.host.event)).toMatchObject({ chosenAt, finishedAt: chosenAt + 90_000 });
});

it("resends a queued upsert unchanged after the offset has moved", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  a.route.partition();
  startRun(a.session);
  await advanceTime(100);

  a.shiftClock(60_000);
  await restoreRoute(a);

  const [first, second] = a.route.sentMessages.filter(({ name }) => name === "run:upsert");
  expect(second).toEqual(first);
});

it("flags a run timed across a clock change, and offers the time without the change", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  startRun(a.session);
  await advanceTime(1000);
  a.route.partition();
  a.shiftClock(60_000);
  await advanceTime(89_000);

  endActiveRun(a.session);
  await restoreRoute(a);

  const [conflict, ...otherConflicts] = lesson.getConflicts();
  expect(otherConflicts).toEqual([]);
  expect(conflict.kind).toBe("clockChange");
  expect([conflict.run, conflict.alternativeRun].map(getRunMs)).toEqual([150_000, 90_000]);
});

it("does not flag an offset that moved by 1 s", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");
  a.route.partition();
  a.shiftClock(1000);

  startRun(a.session);
  await restoreRoute(a);

  expect(getOnlyRun(lesson.host.event).status).toBe("running");
  expect(lesson.getConflicts()).toEqual([]);
});

it("measures the offset again when a connected helper returns to the foreground", async () => {
  const lesson = await startTestLesson();
  const a = await lesson.addHelper("a");

  a.shiftClock(60_000);
  await advanceTime(1000);

  expect(a.session.getTimeMs()).toBe(Date.now());
});
