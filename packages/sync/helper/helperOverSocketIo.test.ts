import { createSeededRandom, TEST_EVENT_ID } from "@waypick/fakes";
import { startSocketIoStandIn } from "@waypick/fakes/node/socketIoStandIn";
import { expect, it, onTestFinished, vi } from "vitest";

import { VERSION_MISMATCH_MESSAGE } from "../protocol/constants";
import { startLoopbackHost } from "../testing/loopbackHost";
import { startTestHelper } from "../testing/testHelper";
import { endActiveRun, getRuns, startRun } from "../testing/timingActions";
import { connectSocketIo } from "./connectSocketIo";

const WAIT_OPTIONS = { timeout: 20_000 };

async function startDevices() {
  const standIn = await startSocketIoStandIn();
  const host = await startLoopbackHost(standIn);
  const random = createSeededRandom(2);
  const helper = await startTestHelper({ deviceId: "a", connectSocket: connectSocketIo, random });
  onTestFinished(() => helper.client.close());
  const join = () =>
    helper.client.joinEvent({ host: "127.0.0.1", port: host.port }, host.getJoinCode());
  const waitForState = (state) =>
    vi.waitFor(() => expect(helper.session.store.getState()).toMatchObject(state), WAIT_OPTIONS);
  return { standIn, host, helper, join, waitForState };
}

it("reports a host that refuses connections as unreachable", async () => {
  const { standIn, join } = await startDevices();
  standIn.setMode({ type: "refuse" });

  expect(await join()).toEqual({ isOk: false, refusal: { reason: "unreachable" } });
});

it("reports a host with another protocol version", async () => {
  const { standIn, join } = await startDevices();
  standIn.server.use((_socket, next) => next(new Error(VERSION_MISMATCH_MESSAGE)));

  expect(await join()).toEqual({ isOk: false, refusal: { reason: "versionMismatch" } });
});

it("counts a tap as pending until a slow host acknowledges it", async () => {
  const { standIn, host, helper, join, waitForState } = await startDevices();
  await join();
  standIn.setMode({ type: "delay", delayMs: 100 });

  startRun(helper.session);
  expect(helper.session.store.getState().pendingCount).toBe(1);
  await waitForState({ pendingCount: 0 });

  expect(getRuns(host.event)).toEqual(getRuns(helper.session));
});

it("sends dropped and offline taps once the host answers again", async () => {
  const { standIn, host, helper, join, waitForState } = await startDevices();
  await join();
  standIn.setMode({ type: "drop" });
  startRun(helper.session);
  await vi.waitFor(() => expect([...helper.disk.entries.keys()].join()).toContain("runs/0"));
  standIn.setMode({ type: "refuse" });
  await waitForState({ connectionStatus: "offline", pendingCount: 1 });
  const [{ run }] = endActiveRun(helper.session);

  standIn.setMode({ type: "normal" });
  await waitForState({ connectionStatus: "online", pendingCount: 0 });

  expect(getRuns(host.event)).toEqual([run]);
});

it("delivers leave before it closes the socket", async () => {
  const { host, helper, join } = await startDevices();
  await join();

  await helper.client.leaveEvent(TEST_EVENT_ID);

  const getDevices = () => host.session.store.getState().devicesByEventId[TEST_EVENT_ID];
  await vi.waitFor(() => expect(getDevices()).toEqual([]), WAIT_OPTIONS);
});
