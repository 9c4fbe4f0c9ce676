import { selectConflicts } from "@waypick/domain";
import { describe, expect, it } from "vitest";

import { buildUpsert, LOOPBACK_SERVERS, startLoopbackHost } from "../testing/loopbackHost";
import { endActiveRun, getOnlyRun, startRun } from "../testing/timingActions";

describe.each(LOOPBACK_SERVERS)("the host session on $name", ({ startServer }) => {
  const startHost = async () => startLoopbackHost(await startServer());

  it("answers a time request with its time and id", async () => {
    const host = await startHost();
    const requestedAt = Date.now();

    const response = await host
      .connectClient()
      .request("time:request", { sentAt: 7 }, "time:response");

    expect(response).toMatchObject({ sentAt: 7, hostId: "host" });
    expect(response.hostSentAt).toBeGreaterThanOrEqual(requestedAt);
  });

  it("refuses another protocol version", async () => {
    const host = await startHost();

    const error = await host.connectClient({ protocolVersion: 2 }).waitForMessage("connect_error");

    expect(error.message).toBe("protocolVersionMismatch");
  });

  it("answers a join with every run, and no grade scale or penalty rule", async () => {
    const host = await startHost();
    const [{ run }] = startRun(host.event);

    const joined = await host.connectClient().request("join", host.buildJoin(), "joined");

    expect(Object.keys(joined)).toEqual(["config", "runs", "sessionToken"]);
    expect(Object.keys(joined.config)).toEqual(["event", "runners", "courses"]);
    expect(joined.runs).toEqual([run]);
    expect(JSON.stringify(joined)).not.toMatch(/grade|penalty|conflict/i);
  });

  it("sends no event data before a join", async () => {
    const host = await startHost();
    const helper = await host.connectAndJoin("a");
    const unjoinedClient = host.connectClient();
    await unjoinedClient.request("join", host.buildJoin({ code: "wrong" }), "refused");

    startRun(host.event);
    await helper.waitForMessage("run:state");
    await unjoinedClient.request("time:request", { sentAt: 0 }, "time:response");

    expect(unjoinedClient.receivedNames).toEqual(["refused", "time:response"]);
  });

  it("blocks the fifth wrong code, whichever device ids sent them", async () => {
    const host = await startHost();
    const sendWrongCode = (deviceId, responseName) =>
      host
        .connectClient()
        .request("join", host.buildJoin({ code: "wrong", deviceId }), responseName);

    for (const deviceId of ["a", "b", "c", "d"]) {
      expect(await sendWrongCode(deviceId, "refused")).toEqual({ reason: "invalidCode" });
    }

    expect(await sendWrongCode("e", "blocked")).toEqual({ retryInSec: 60 });
  });

  it("accepts a token only from the device that it was issued to", async () => {
    const host = await startHost();
    const { sessionToken } = await host.connectClient().request("join", host.buildJoin(), "joined");
    const rejoin = (deviceId, responseName) =>
      host
        .connectClient()
        .request("join", host.buildJoin({ code: null, sessionToken, deviceId }), responseName);

    expect(await rejoin("b", "refused")).toEqual({ reason: "invalidToken" });
    expect(await rejoin("a", "joined")).toMatchObject({ sessionToken });
  });

  it("acknowledges an upsert and broadcasts it, both in host time", async () => {
    const host = await startHost();
    const [a, b] = [await host.connectAndJoin("a"), await host.connectAndJoin("b")];
    const upsert = buildUpsert(
      { chosenAt: 5000 },
      { unadjustedTimestampFields: ["chosenAt"], clockOffsetMs: 700 },
    );

    const [ack, state] = await Promise.all([
      a.request("run:upsert", upsert, "run:ack"),
      b.waitForMessage("run:state"),
    ]);

    const run = { ...upsert.run, chosenAt: 5700 };
    expect(ack).toEqual({ upsertId: upsert.upsertId, run, rejectionReason: null });
    expect(state).toEqual({ run });
  });

  it("acknowledges a repeated upsert and changes nothing", async () => {
    const host = await startHost();
    const a = await host.connectAndJoin("a");
    const upsert = buildUpsert();
    const firstAck = await a.request("run:upsert", upsert, "run:ack");
    const state = host.event.store.getState();

    expect(await a.request("run:upsert", upsert, "run:ack")).toEqual(firstAck);
    expect(host.event.store.getState()).toBe(state);
  });

  it("does not apply a lamport of 1e15, so that the teacher's void still wins", async () => {
    const host = await startHost();
    const [{ run }] = startRun(host.event);
    const a = await host.connectAndJoin("a");
    const finish = {
      ...run,
      deviceId: "a",
      status: "finished",
      finishedAt: Date.now(),
      lamport: 1e15,
    };

    const ack = await a.request("run:upsert", buildUpsert(finish), "run:ack");
    expect(ack).toMatchObject({ run, rejectionReason: "lamportTooHigh" });
    expect(selectConflicts(host.event.store.getState())).toHaveLength(1);

    endActiveRun(host.event, "void");
    expect(await a.waitForMessage("run:state")).toEqual({ run: getOnlyRun(host.event) });
  });

  it("keeps an unknown run with a lamport above 1 as a conflict only", async () => {
    const host = await startHost();
    const a = await host.connectAndJoin("a");

    const ack = await a.request("run:upsert", buildUpsert({ lamport: 2 }), "run:ack");
    const joined = await host
      .connectClient()
      .request("join", host.buildJoin({ deviceId: "b" }), "joined");

    expect(ack).toMatchObject({ run: null, rejectionReason: "lamportTooHigh" });
    expect(joined.runs).toEqual([]);
    expect(selectConflicts(host.event.store.getState())).toHaveLength(1);
  });

  it("broadcasts a configuration change, cut to the allowlist", async () => {
    const host = await startHost();
    const a = await host.connectAndJoin("a");
    const state = host.event.store.getState();

    void host.event.commitConfig({ ...state, event: { ...state.event, name: "Forest" } });
    const update = await a.waitForMessage("config:update");

    expect(update.config.event.name).toBe("Forest");
    expect(JSON.stringify(update)).not.toMatch(/grade|penalty/i);
  });
});
