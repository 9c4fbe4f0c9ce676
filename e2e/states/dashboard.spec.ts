import { createLiveLesson, generateEventData } from "@waypick/fakes";

import { openDashboard } from "../support/eventsSteps";
import { test } from "../support/fixtures";

test("the dashboard in each status", async ({ openApp, captureState }) => {
  const now = Date.now();
  const lessons = {
    draft: generateEventData({
      seed: 2,
      now,
      status: "draft",
      runnerCount: 0,
      courseCount: 0,
      eventOverrides: { name: "Quarry loops" },
    }),
    ready: generateEventData({ seed: 3, now, status: "ready", eventOverrides: { name: "Woods" } }),
    running: createLiveLesson(now),
    "closed-longest-texts": generateEventData({
      seed: 4,
      now,
      courseCount: 12,
      hasLongestTexts: true,
    }),
  };
  const page = await openApp({ events: Object.values(lessons) });

  for (const [stateName, { event }] of Object.entries(lessons)) {
    await openDashboard(page, event.name);
    await page.getByRole("button", { name: "Edit setup" }).waitFor();
    await captureState(page, `dashboard-${stateName}`);
    await page.getByRole("button", { name: "Back" }).click();
  }
});

test("attendance", async ({ openApp, captureState }) => {
  const lesson = createLiveLesson(Date.now());
  const page = await openApp({ events: [lesson] });
  await openDashboard(page, lesson.event.name);
  await page.getByRole("button", { name: /^Attendance/ }).click();

  await page.getByRole("radio", { name: "Ana Silva: Excused" }).click();
  await page.getByRole("radio", { name: "Arthur Lefèvre: Absent" }).click();
  await captureState(page, "attendance-refused");
  await page.getByRole("textbox", { name: "Search runners" }).fill("zzz");
  await captureState(page, "attendance-no-match");
});

test("attendance with 200 of the longest names", async ({ openApp, captureState }) => {
  const lesson = generateEventData({
    seed: 5,
    now: Date.now(),
    status: "ready",
    runnerCount: 200,
    absentRunnerCount: 40,
    groups: ["6A", "6B", "5A", "5B"],
    hasLongestTexts: true,
  });
  const page = await openApp({ events: [lesson] });
  await openDashboard(page, lesson.event.name);
  await page.getByRole("button", { name: /^Attendance/ }).click();
  await captureState(page, "attendance-longest-texts");
});
