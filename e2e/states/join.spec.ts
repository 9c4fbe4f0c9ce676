import { createLiveLesson, generateEventData } from "@waypick/fakes";
import { startSocketIoStandIn } from "@waypick/fakes/node/socketIoStandIn";
import { startLoopbackHost } from "@waypick/host";
import { VERSION_MISMATCH_MESSAGE } from "@waypick/sync/protocol/constants";

import { openDashboard } from "../support/eventsSteps";
import { expect } from "../support/fixtures";
import {
  getButton,
  getVisibleText,
  joinSession,
  startHosting,
  submitJoinForm,
  test,
} from "../support/syncSteps";
import { finishRun } from "../support/timingSteps";

const lesson = createLiveLesson(Date.now());

test("joining and being refused", async ({ openApp, openDevice, captureState, hostPort }) => {
  const { port, storageEntries } = hostPort;
  const host = await openDevice({ events: [lesson], storageEntries });
  await openDashboard(host, lesson.event.name);
  const { address, code } = await startHosting(host);
  const discoveredHost = {
    hostId: "host",
    eventName: lesson.event.name,
    address: "127.0.0.1",
    port,
  };
  const helper = await openApp({ deviceName: "Tablet 2", discoveredHosts: [discoveredHost] });
  await getButton(helper, "Join a session").click();
  await helper.getByRole("radio").click();
  await captureState(helper, "join-hosts-found");

  const wrongDetails = { address, code: code === "4872" ? "4873" : "4872" };
  for (let attemptCount = 1; attemptCount < 5; attemptCount++) {
    await submitJoinForm(helper, wrongDetails);
    await expect(getVisibleText(helper, "That code is wrong")).toBeVisible();
  }
  await captureState(helper, "join-wrong-code");

  await submitJoinForm(helper, wrongDetails);
  await expect(getButton(helper, /^Try again in \d+ s$/)).toBeDisabled();
  await captureState(helper, "join-blocked");
});

test("joining with no usable host", async ({ openApp, captureState }) => {
  const standIn = await startSocketIoStandIn();
  const details = { address: `127.0.0.1:${standIn.port}`, code: "4827" };
  const helper = await openApp({ discoveredHosts: [] });
  await getButton(helper, "Join a session").click();
  await captureState(helper, "join-searching");

  await submitJoinForm(helper, { address: "127.0.0", code: "48" });
  await expect(getVisibleText(helper, "An address is four numbers")).toBeVisible();
  await captureState(helper, "join-field-errors");

  standIn.setMode({ type: "drop" });
  await submitJoinForm(helper, details);
  await captureState(helper, "join-connecting");
  await expect(getVisibleText(helper, "No answer after 5 seconds")).toBeVisible();
  await expect(getVisibleText(helper, "No session found yet")).toBeVisible();
  await captureState(helper, "join-timeout");

  standIn.server.use((_socket, next) => next(new Error(VERSION_MISMATCH_MESSAGE)));
  await submitJoinForm(helper, details);
  await expect(getVisibleText(helper, "another version of Waypick")).toBeVisible();
  await captureState(helper, "join-other-version");
  await standIn.close();
});

test("joining without the permission", async ({ openApp, captureState }) => {
  const helper = await openApp({
    discoveredHosts: [],
    network: { permission: "denied" },
    initialUrl: "waypick://join?address=127.0.0.1&code=4827",
  });
  await expect(getButton(helper, "Open Settings")).toBeVisible();
  await captureState(helper, "join-permission-denied");

  await getButton(helper, "Help").click();
  await captureState(helper, "join-help");
});

test("the summary with the longest texts", async ({
  openApp,
  openDevice,
  captureState,
  hostPort,
}) => {
  const data = generateEventData({
    seed: 1,
    now: Date.now(),
    status: "ready",
    courseCount: 12,
    groups: ["6A", "6B", "6C"],
    hasLongestTexts: true,
  });
  const host = await openDevice({ events: [data], storageEntries: hostPort.storageEntries });
  await openDashboard(host, data.event.name);
  const details = await startHosting(host);
  const helper = await openApp();
  await getButton(helper, "Join a session").click();
  await submitJoinForm(helper, details);
  await expect(getButton(helper, "Open timing")).toBeVisible();
  await captureState(helper, "join-summary-longest");

  await helper.getByRole("checkbox", { name: "Group 6B" }).click();
  await helper.getByRole("checkbox").nth(6).scrollIntoViewIfNeeded();
  await captureState(helper, "join-summary-group");
});

test("a helper's board", async ({ openApp, openDevice, captureState, hostPort, link }) => {
  const host = await openDevice({ events: [lesson], storageEntries: hostPort.storageEntries });
  await openDashboard(host, lesson.event.name);
  const helper = await openApp({ deviceName: "Tablet 2" });
  await joinSession(helper, { ...(await startHosting(host)), address: link.address });
  await captureState(helper, "helper-synced");

  await getButton(helper, "More actions").click();
  await getButton(helper, "Choose runners").click();
  await captureState(helper, "join-summary");
  await getButton(helper, "Open timing").click();

  link.setState("silent");
  await finishRun(helper, "Enzo Rossi");
  await expect(getButton(helper, "Pending 1")).toBeVisible();
  await captureState(helper, "helper-pending");

  link.setState("down");
  await expect(getButton(helper, "Offline · 1")).toBeVisible();
  await captureState(helper, "helper-offline");
  await getButton(helper, "Offline · 1").click();
  await captureState(helper, "helper-connection");
  await getButton(helper, "Close").click();

  await getButton(host, "Remove Tablet 2").click();
  await getButton(host, "Remove").click();
  link.setState("up");
  await expect(getButton(helper, "Options")).toBeVisible();
  await captureState(helper, "helper-removed");
  await getButton(helper, "Options").click();
  await captureState(helper, "helper-removed-options");
  await getButton(helper, "Leave session").click();
  await captureState(helper, "helper-leave");

  await getButton(helper, "Stay").click();
  await getButton(helper, "Back").click();
  await expect(getButton(helper, /Helper/)).toBeVisible();
  await captureState(helper, "helper-joined-list");
});

test("a joined session that cannot be read", async ({ openApp, captureState }) => {
  const helper = await openApp({
    events: [],
    storageEntries: [[`joined/${lesson.event.id}/session`, "{"]],
  });
  await expect(getVisibleText(helper, "A joined session cannot be read")).toBeVisible();
  await captureState(helper, "helper-unreadable");
});

test("the board of an ended session that a later join removed", async ({
  openApp,
  captureState,
}) => {
  const code = "4827";
  const endedLesson = generateEventData({ seed: 2, now: Date.now(), status: "closed" });
  const firstHost = await startLoopbackHost({ data: endedLesson, port: 0, joinCode: code });
  const secondHost = await startLoopbackHost({ data: lesson, port: 0, joinCode: code });
  const helper = await openApp();
  await joinSession(helper, { address: `127.0.0.1:${firstHost.port}`, code });
  await firstHost.session.removeEvent(endedLesson.event.id);
  await getButton(helper, "Options").click();
  await getButton(helper, "Join again").click();
  await submitJoinForm(helper, { address: `127.0.0.1:${secondHost.port}`, code });
  await expect(getButton(helper, "Open timing")).toBeVisible();

  await getButton(helper, "Back").click();

  await expect(getVisibleText(helper, "You have left this session")).toBeVisible();
  await captureState(helper, "helper-left");
  await Promise.all([firstHost.close(), secondHost.close()]);
});
