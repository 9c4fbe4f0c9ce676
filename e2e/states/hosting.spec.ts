import type { Page } from "@playwright/test";
import { createLiveLesson } from "@waypick/fakes";
import { encodeValue } from "@waypick/storage";

import { setFaults } from "../support/device";
import { openDashboard } from "../support/eventsSteps";
import { expect } from "../support/fixtures";
import { getButton, getVisibleText, joinSession, startHosting, test } from "../support/syncSteps";

const lesson = createLiveLesson(Date.now());
const events = [lesson];

async function toggleHosting(page: Page): Promise<void> {
  await page.getByRole("switch", { name: "Start hosting" }).click();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: "center" }),
  );
}

test("hosting with helpers", async ({ openApp, openDevice, captureState, hostPort, link }) => {
  const host = await openApp({ events, storageEntries: hostPort.storageEntries });
  await openDashboard(host, lesson.event.name);
  const details = await startHosting(host);
  await scrollToText(host, "New code");
  await captureState(host, "hosting-no-devices");

  await joinSession(await openDevice({ deviceName: "Tablet 1" }), details);
  const deviceName = "The old tablet from the sports hall, no2";
  await joinSession(await openDevice({ deviceName }), { ...details, address: link.address });
  link.setState("down");
  await scrollToText(host, "Offline");
  await captureState(host, "hosting-devices");

  await getButton(host, `Remove ${deviceName}`).click();
  await expect(getVisibleText(host, "Some times may be missing")).toBeVisible();
  await captureState(host, "hosting-remove-device");
});

test("hosting that fails or is slow to start", async ({ openApp, captureState }) => {
  const host = await openApp({ events, listenFault: "fails" });
  await openDashboard(host, lesson.event.name);
  await toggleHosting(host);
  await scrollToText(host, "Hosting could not start");
  await captureState(host, "hosting-failed");

  await setFaults(host, { listenFault: "hangs" });
  await getButton(host, "Try again").click();
  await scrollToText(host, "Starting…");
  await captureState(host, "hosting-starting");
});

for (const [stateName, network, text] of [
  ["no-wifi", { isWifiConnected: false, address: null }, "No Wi-Fi"],
  ["address-unknown", { address: null }, "cannot tell its own address"],
  ["permission-denied", { permission: "denied" }, "Local network access is off"],
] as const) {
  test(`hosting: ${stateName}`, async ({ openApp, captureState, hostPort }) => {
    const host = await openApp({ events, network, storageEntries: hostPort.storageEntries });
    await openDashboard(host, lesson.event.name);
    await toggleHosting(host);
    await expect(host.getByTestId("join-code")).toBeVisible();
    await scrollToText(host, text);
    await captureState(host, `hosting-${stateName}`);
  });
}

test("hosting with joins paused", async ({ openApp, captureState, hostPort }) => {
  const hosting = {
    eventId: lesson.event.id,
    isHosting: true,
    joinCode: "4827",
    failedJoinCount: 30,
  };
  const host = await openApp({
    events,
    storageEntries: [...hostPort.storageEntries, ["hostSession", encodeValue(hosting)]],
  });
  await openDashboard(host, lesson.event.name);
  await scrollToText(host, "Joining is paused");
  await captureState(host, "hosting-joins-paused");
});
