import { readFile } from "node:fs/promises";

import { createReferenceLesson, generateEventData } from "@waypick/fakes";

import { PHONE } from "../support/device";
import { getEventCard, openEventMenu, swipeEventCard } from "../support/eventsSteps";
import { expect, test } from "../support/fixtures";
import { openSettings, pickBackupFile } from "../support/settingsSteps";

const lesson = createReferenceLesson();
const lessonName = lesson.event.name;

test("next week's lesson reaches its board in 4 taps", async ({ openApp }) => {
  const page = await openApp({ events: [lesson] });

  await openEventMenu(page, lessonName);
  await page.getByRole("button", { name: "Duplicate" }).click();
  await page.getByRole("button", { name: "Duplicate", exact: true }).click();
  await page.getByRole("button", { name: "Timing" }).click();

  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();
});

test("a swipe deletes the last event, which stays deleted after a reload", async ({
  page,
  openApp,
}) => {
  await page.setViewportSize(PHONE);
  await openApp({ events: [lesson] });

  await swipeEventCard(page, lessonName);
  await page.getByText("Delete", { exact: true }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByText("No events yet")).toBeVisible();
  await page.reload();

  await expect(page.getByText("No events yet")).toBeVisible();
});

test("a backup file moves an event to another device", async ({ openApp, openDevice }) => {
  const oldDevice = await openApp({ events: [lesson] });
  await openSettings(oldDevice);
  await oldDevice.getByRole("button", { name: "Back up events" }).click();
  const download = oldDevice.waitForEvent("download");
  await oldDevice.getByRole("button", { name: "Back up 1 event" }).click();
  const backupText = await readFile(await (await download).path(), "utf8");

  const newDevice = await openDevice();
  await openSettings(newDevice);
  await pickBackupFile(newDevice, backupText);
  await newDevice.getByRole("button", { name: "Add 1 event" }).click();
  await expect(newDevice.getByText("1 event restored.")).toBeVisible();
  await newDevice.reload();

  await expect(getEventCard(newDevice, lessonName)).toBeVisible();
});

for (const timezoneId of ["Pacific/Honolulu", "Pacific/Tongatapu"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("an event keeps its calendar date", async ({ openApp }) => {
      const eventOverrides = { date: "2024-01-01" };
      const events = [generateEventData({ seed: 1, now: Date.now(), eventOverrides })];

      const page = await openApp({ events });

      await expect(page.getByText(/^1 Jan 2024/)).toBeVisible();
    });
  });
}
