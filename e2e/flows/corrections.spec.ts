import { createLiveLesson, generateEventData } from "@waypick/fakes";

import { TABLET } from "../support/device";
import { openDashboard } from "../support/eventsSteps";
import { expect, test } from "../support/fixtures";
import { finishRun, openLiveBoard } from "../support/timingSteps";

test.use({ viewport: TABLET });

test("a corrected time and its original value survive a reload", async ({ openApp }) => {
  const page = await openApp({ events: [createLiveLesson(Date.now())] });
  const fixButton = page.getByRole("button", { name: /^Fix Emma Schneider, back/ }).first();
  await openLiveBoard(page);
  await finishRun(page, "Emma Schneider");

  await fixButton.click();
  await page.getByRole("button", { name: "Edit details" }).click();
  await page.getByRole("textbox", { name: "Run time" }).fill("3.10");
  await page.getByRole("radio", { name: "The start" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("region", { name: "Just back" })).toContainText(/Emma3:10Corrected/);
  await page.reload();
  await openLiveBoard(page);
  await fixButton.click();

  await expect(page.getByRole("dialog")).toContainText("Course B · 3:10 · Finished");
  await expect(page.getByRole("dialog")).toContainText(/Originally: Course B · (?!3:10)\d:\d\d/);
});

test("three absentees are marked in 5 taps from the dashboard", async ({ openApp }) => {
  const lesson = generateEventData({ seed: 1, now: Date.now(), status: "ready" });
  const page = await openApp({ events: [lesson] });
  await openDashboard(page, lesson.event.name);

  await page.getByRole("button", { name: /^Attendance/ }).click();
  await page.getByRole("radio", { name: "Hugo Lambert: Absent" }).click();
  await page.getByRole("radio", { name: "Nina Petrova: Absent" }).click();
  await page.getByRole("radio", { name: "Priya Sharma: Absent" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByText("27/30")).toBeVisible();
});
