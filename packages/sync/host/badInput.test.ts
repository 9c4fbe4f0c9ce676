import { createTestId } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import { buildUpsert, LOOPBACK_SERVERS, startLoopbackHost } from "../testing/loopbackHost";
import { COURSE_IDS, NEXT_EVENT_ID } from "../testing/testHost";
import { endActiveRun, getOnlyRun, getRuns, startRun } from "../testing/timingActions";

const UNKNOWN_ID = createTestId(999);

describe.each(LOOPBACK_SERVERS)("bad input on $name", ({ startServer }) => {
  const startHost = async () => startLoopbackHost(await startServer());

  it("refuses an upsert before a join, and stores nothing", async () => {
    const host = await startHost();
    const entries = new Map(host.disk.entries);

    const refusal = await host.connectClient().request("run:upsert", buildUpsert(), "refused");

    expect(refusal).toEqual({ reason: "invalidMessage" });
    expect(host.disk.entries).toEqual(entries);
  });

  it.each([
    { clockOffsetMs: "fast" },
    { deviceName: "x".repeat(101) },
    { code: 1234 },
    { code: null },
    { deviceId: "host" },
  ])("refuses a join with %o", async (fields) => {
    const host = await startHost();

    const refusal = await host.connectClient().request("join", host.buildJoin(fields), "refused");

    expect(refusal).toEqual({ reason: "invalidMessage" });
  });

  it.each([
    ["run:upsert", null],
    ["run:upsert", { ...buildUpsert(), lamport: -1 }],
    ["run:upsert", buildUpsert({ id: "../config" })],
    ["heartbeat", { pendingCount: -1 }],
    ["time:request", "now"],
  ])("closes only the connection that sends an invalid %s (%#)", async (name, payload) => {
    const host = await startHost();
    const [a, b] = [await host.connectAndJoin("a"), await host.connectAndJoin("b")];

    await a.request(name, payload, "disconnect");

    expect(a.receivedNames.at(-1)).toBe("refused");
    expect(getRuns(host.event)).toEqual([]);
    const ack = await b.request("run:upsert", buildUpsert({ deviceId: "b" }), "run:ack");
    expect(ack.rejectionReason).toBeNull();
  });

  it.each([
    ["identityMismatch", { deviceId: "b" }, {}],
    ["identityMismatch", { eventId: NEXT_EVENT_ID }, {}],
    ["forbiddenAction", { status: "abandoned", finishedAt: 9 }, {}],
    ["forbiddenAction", { status: "void", finishedAt: 9 }, {}],
    ["forbiddenAction", { status: "finished", finishedAt: null }, {}],
    ["unknownReference", { runnerId: UNKNOWN_ID }, {}],
    ["unknownReference", { courseId: UNKNOWN_ID }, {}],
    [
      "invalidTimestamp",
      { chosenAt: 5 },
      { unadjustedTimestampFields: ["chosenAt"], clockOffsetMs: -6 },
    ],
  ])("acknowledges with %s a run with %o, and stores nothing", async (reason, run, overrides) => {
    const host = await startHost();
    const a = await host.connectAndJoin("a");
    const entries = new Map(host.disk.entries);

    const ack = await a.request("run:upsert", buildUpsert(run, overrides), "run:ack");

    expect(ack).toMatchObject({ run: null, rejectionReason: reason });
    expect(host.disk.entries).toEqual(entries);
  });

  it("takes only the outcome from a finish that also changes other fields", async () => {
    const host = await startHost();
    const [{ run }] = startRun(host.event);
    const a = await host.connectAndJoin("a");
    const outcome = { status: "finished", finishedAt: run.chosenAt + 9, lamport: 2, deviceId: "a" };
    const otherFields = { courseId: COURSE_IDS[1], chosenAt: 1, correctedAt: 1 };

    const upsert = buildUpsert({ ...run, ...outcome, ...otherFields }, { baseVersion: run });
    await a.request("run:upsert", upsert, "run:ack");

    expect(getOnlyRun(host.event)).toEqual({ ...run, ...outcome });
  });

  it("does not let a helper undo the teacher's void", async () => {
    const host = await startHost();
    startRun(host.event);
    const [{ run }] = endActiveRun(host.event, "void");
    const a = await host.connectAndJoin("a");
    const undo = { ...run, status: "running", finishedAt: null, lamport: 1002, deviceId: "a" };

    const ack = await a.request("run:upsert", buildUpsert(undo, { baseVersion: run }), "run:ack");

    expect(ack).toMatchObject({ run, rejectionReason: "staleVersion" });
  });

  it("closes the connection that sends an oversized message, and keeps serving", async () => {
    const host = await startHost();
    const a = await host.connectAndJoin("a");

    await a.request(
      "run:upsert",
      { ...buildUpsert(), padding: "x".repeat(1_100_000) },
      "disconnect",
    );

    expect(getRuns(host.event)).toEqual([]);
    expect((await host.connectAndJoin("b")).receivedNames).toEqual(["joined"]);
  });
});
