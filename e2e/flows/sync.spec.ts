import type { Locator, Page } from "@playwright/test";
import { buildEvent, buildEventData, buildRunner, createTestId } from "@waypick/fakes";

import { advanceClock, TABLET } from "../support/device";
import { openDashboard } from "../support/eventsSteps";
import { expect } from "../support/fixtures";
import {
  test as base,
  getButton,
  getVisibleText,
  joinSession,
  startHosting,
} from "../support/syncSteps";
import {
  finishRun,
  getCourseOption,
  getTile,
  openLiveBoard,
  pressSessionAction,
  startRun,
} from "../support/timingSteps";

function buildLesson(startedAt: number | null) {
  return buildEventData({
    event: buildEvent({ status: startedAt === null ? "ready" : "running", startedAt }),
    runners: ["Ana", "Leo", "Mia"].map((displayName, order) =>
      buildRunner({ id: createTestId(100 + order), displayName, order, readySince: startedAt }),
    ),
  });
}

/** A host and one helper, both on their boards. The helper connects through `link`. */
const test = base.extend<{ devices: { host: Page; helper: Page } }>({
  devices: async ({ openApp, openDevice, hostPort, link }, use) => {
    const [host, helper] = await Promise.all([
      openApp({ events: [buildLesson(Date.now())], storageEntries: hostPort.storageEntries }),
      openDevice({ deviceName: "Tablet 2" }),
    ]);
    await openDashboard(host, "Riverside Park");
    const details = await startHosting(host);
    await getButton(host, "Timing").click();
    await joinSession(helper, { ...details, address: link.address });
    await use({ host, helper });
  },
});

test.use({ viewport: TABLET });

function getFinishes(host: Page): Locator {
  return host.getByRole("button", { name: /^Fix .*, back from course/ });
}

async function expectRunning(page: Page, name: string): Promise<void> {
  await expect(getTile(page, name)).toHaveAccessibleName(/, running course A/);
}

async function expectReady(page: Page, name: string): Promise<void> {
  await expect(getTile(page, name)).toHaveAccessibleName(`${name}, ready`);
}

test("a finish on a helper appears on the host", async ({ devices: { host, helper } }) => {
  await startRun(host, "Ana", "A");
  await expectRunning(helper, "Ana");

  await finishRun(helper, "Ana");

  await expectReady(host, "Ana");
  await expect(getFinishes(host)).toHaveCount(1);
});

test("an offline helper's two finishes arrive once each", async ({ devices, link }) => {
  const { host, helper } = devices;
  await startRun(host, "Ana", "A");
  await startRun(host, "Leo", "A");
  await expectRunning(helper, "Leo");
  link.setState("down");
  await finishRun(helper, "Ana");
  await finishRun(helper, "Leo");
  await expect(getButton(helper, "Offline · 2")).toBeVisible();
  await expect(getVisibleText(host, "1 offline")).toBeVisible();

  link.setState("up");

  await expect(getButton(helper, "Synced")).toBeVisible();
  await expect(getFinishes(host)).toHaveCount(2);
  await expectReady(host, "Ana");
  await expectReady(host, "Leo");
  await expect(host.getByText(/to check/i)).toHaveCount(0);
});

test("a pending finish survives a restart of both devices", async ({ devices, link }) => {
  const { host, helper } = devices;
  await startRun(host, "Ana", "A");
  await expectRunning(helper, "Ana");
  link.setState("down");
  await finishRun(helper, "Ana");
  await expect(getButton(helper, "Offline · 1")).toBeVisible();

  await Promise.all([host.reload(), helper.reload()]);
  link.setState("up");

  await expect(getButton(helper, /Helper.*Synced/)).toBeVisible();
  await openLiveBoard(host);
  await expect(getFinishes(host)).toHaveCount(1);
});

test("a team started on one device is finished on another", async ({ devices }) => {
  const { host, helper } = devices;
  await getTile(helper, "Ana").click();
  await getButton(helper, "Run with…").click();
  await getButton(helper, "Run with Leo").click();
  await getCourseOption(helper, "A").click();
  await expectRunning(host, "Ana");
  await expectRunning(host, "Leo");

  await finishRun(host, "Leo");

  await expectReady(helper, "Ana");
  await expectReady(helper, "Leo");
});

test("a teacher's correction survives a stale helper's reconnect", async ({ devices, link }) => {
  const { host, helper } = devices;
  await startRun(host, "Ana", "A");
  await expectRunning(helper, "Ana");
  link.setState("down");
  await finishRun(host, "Ana");
  await getFinishes(host).click();
  await getButton(host, "Wrong controls").click();
  await advanceClock(helper, 30_000);
  await finishRun(helper, "Ana");

  link.setState("up");

  await expect(getButton(helper, "Synced")).toBeVisible();
  await expect(getVisibleText(host, /to check/i)).toBeVisible();
  for (const page of [host, helper]) {
    await expect(page.getByRole("region", { name: "Just back" })).toContainText("Wrong controls");
  }
});

test("a lesson on three devices logs no problem and contacts no other address", async ({
  openDevice,
  hostPort: { port, storageEntries },
  previewServer,
}) => {
  const problems: string[] = [];
  const origins = new Set<string>();
  function observePage(page: Page): void {
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) problems.push(message.text());
    });
    page.on("request", (request) => origins.add(new URL(request.url()).origin));
    page.on("websocket", (socket) => origins.add(new URL(socket.url()).origin));
  }
  const [host, firstHelper, secondHelper] = await Promise.all([
    openDevice({ events: [buildLesson(null)], storageEntries }),
    openDevice({ deviceName: "Tablet 1" }),
    openDevice({ deviceName: "Tablet 2" }),
  ]);
  await expect(getVisibleText(host, "Riverside Park")).toBeVisible();
  for (const page of [host, firstHelper, secondHelper]) {
    await page.waitForLoadState("networkidle");
    observePage(page);
    // The reload puts start-up under observation too.
    await page.reload();
  }

  await openDashboard(host, "Riverside Park");
  const details = await startHosting(host);
  await joinSession(firstHelper, details);
  await joinSession(secondHelper, details);
  await getButton(host, "Timing").click();
  await getButton(host, "Start session").click();
  await expect(getVisibleText(firstHelper, "Waiting for the teacher")).toBeHidden();
  await startRun(firstHelper, "Ana", "A");
  await startRun(host, "Leo", "A");
  for (const name of ["Ana", "Leo"]) {
    await expectRunning(secondHelper, name);
    await finishRun(secondHelper, name);
  }
  await expect(getFinishes(host)).toHaveCount(2);
  await pressSessionAction(host, "End session");
  await host.getByRole("dialog").getByRole("button", { name: "End session" }).click();
  await expect(getVisibleText(firstHelper, "Session ended")).toBeVisible();
  await pressSessionAction(firstHelper, "Leave session");
  await getButton(firstHelper, "Leave").click();
  await expect(getVisibleText(firstHelper, "No events yet")).toBeVisible();
  await getButton(host, "Results").first().click();
  await expect(getVisibleText(host, "Ranking")).toBeVisible();

  expect(problems).toEqual([]);
  expect(origins).toEqual(
    new Set([previewServer.url, previewServer.relayUrl, `ws://127.0.0.1:${port}`]),
  );
});
