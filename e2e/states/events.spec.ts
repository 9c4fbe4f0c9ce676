import { createSampleTerm, generateEventData } from "@waypick/fakes";

import { setFaults } from "../support/device";
import { openDashboard, openEventMenu, swipeEventCard } from "../support/eventsSteps";
import { expect, test } from "../support/fixtures";

test("events: empty", async ({ openApp, captureState }) => {
  const page = await openApp();
  await expect(page.getByText("No events yet")).toBeVisible();
  await captureState(page, "events-empty");

  await page.getByRole("button", { name: "Help" }).click();
  await captureState(page, "events-help");
});

test("events: list and actions", async ({ openApp, captureState }) => {
  const events = createSampleTerm(Date.now());
  const [liveName = "", readyName = ""] = events.map(({ event }) => event.name);
  const page = await openApp({ events });
  await expect(page.getByText("out", { exact: true })).toBeVisible();
  await captureState(page, "events-list");

  await swipeEventCard(page, readyName);
  await captureState(page, "events-swipe");

  await openEventMenu(page, liveName);
  await captureState(page, "events-menu");

  await page.getByRole("button", { name: "Duplicate" }).click();
  await captureState(page, "events-duplicate");

  await page.getByRole("button", { name: "Cancel" }).click();
  await openEventMenu(page, liveName);
  await page.getByRole("button", { name: "Delete" }).click();
  await captureState(page, "events-delete");

  await setFaults(page, { writeFault: "fails" });
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("Not saved")).toBeVisible();
  await captureState(page, "events-not-saved");
});

test("events: longest names and an unreadable event", async ({ openApp, captureState }) => {
  const now = Date.now();
  const damaged = generateEventData({ seed: 3, now, eventOverrides: { name: "Quarry loops" } });
  const page = await openApp({
    events: [
      generateEventData({ seed: 1, now, status: "running", hasLongestTexts: true }),
      generateEventData({ seed: 2, now, hasLongestTexts: true }),
      damaged,
    ],
    storageEntries: [[`event/${damaged.event.id}/runs/0`, "{damaged"]],
  });

  await openDashboard(page, "Quarry loops");
  await expect(page.getByText("This event cannot be read")).toBeVisible();
  await captureState(page, "events-unreadable");

  await page.getByRole("button", { name: "Back" }).click();
  await captureState(page, "events-longest-names");

  await setFaults(page, { readFault: "hangs" });
  await page.getByRole("button", { name: /, Closed$/ }).click();
  await captureState(page, "events-loading");
});
