import type { Page } from "@playwright/test";
import { createLiveLesson, generateEventData } from "@waypick/fakes";

import { openDashboard } from "../support/eventsSteps";
import { test } from "../support/fixtures";
import {
  addRunners,
  fillPasteBox,
  openNewEvent,
  openSetupTab,
  saveSetup,
} from "../support/setupSteps";

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).first().click();
}

test("a new event", async ({ openApp, captureState }) => {
  const page = await openApp();
  await clickButton(page, "New event");
  await captureState(page, "setup-runners-empty");
  await openSetupTab(page, "Courses");
  await captureState(page, "setup-courses-empty");

  await clickButton(page, "Add course A");
  await page.getByRole("radio", { name: "Per minute" }).click();
  await captureState(page, "setup-course-form");
  await page.getByRole("textbox", { name: "Label" }).fill("The long way round the lake");
  await page.getByRole("textbox", { name: "Points", exact: true }).fill("1200");
  await page.getByRole("textbox", { name: "Threshold time" }).fill("5.5");
  await clickButton(page, "Add course");
  await captureState(page, "setup-course-errors");
  await clickButton(page, "Cancel");
  await clickButton(page, "Discard");

  await openSetupTab(page, "Scoring");
  await page.getByRole("textbox", { name: "Grade maximum" }).fill("0");
  await saveSetup(page);
  await captureState(page, "setup-field-errors");
  await clickButton(page, "Help");
  await captureState(page, "setup-help");
  await clickButton(page, "Close");
  await clickButton(page, "Back");
  await captureState(page, "setup-unsaved-changes");
});

test("pasted lists", async ({ openApp, captureState }) => {
  const page = await openApp();
  await openNewEvent(page, "Riverside Park · lesson 3");
  await fillPasteBox(page, "Name;Class\nAna Silva;6B\nLeo Martin;6B\nLeo Martin;6B\nMia Novak");
  await captureState(page, "setup-paste-preview");
  await saveSetup(page);
  await captureState(page, "setup-paste-not-added");
  await clickButton(page, "Back to the list");

  await fillPasteBox(page, "Spring term\nName;Class\nAna Silva;6B\n;6B\nTotal;1");
  await captureState(page, "setup-paste-skipped-rows");
  await fillPasteBox(page, `${"Maria de los Ángeles ".repeat(3)}Fernández;6B\nLeo Martin;6B`);
  await captureState(page, "setup-paste-long-name");
  await fillPasteBox(page, Array.from({ length: 203 }, (_, i) => `${i + 101}`).join("\n"));
  await captureState(page, "setup-paste-too-many");
  await fillPasteBox(page, "Class 6B\nAna Silva\nLeo Martin");
  await captureState(page, "setup-paste-unusual-name");
  await fillPasteBox(page, "Silva;Ana;6B\nMartin;Leo;6B");
  await captureState(page, "setup-paste-uncertain-columns");
  await clickButton(page, "Choose columns");
  await captureState(page, "setup-paste-column-choice");
  await clickButton(page, "Use these columns");

  await addRunners(page, "Ana Silva;6B\nLeo Martin;6B");
  await captureState(page, "setup-runners-added");
  const addMoreButton = page.getByRole("button", { name: "Add more runners" });
  if (await addMoreButton.isVisible()) await addMoreButton.click();
  await fillPasteBox(page, "Ana Silva;6B\nLeo Martin;6B\nMia Novak;6B");
  await captureState(page, "setup-paste-already-listed");
});

test("an event that has runs", async ({ openApp, captureState }) => {
  const lesson = createLiveLesson(Date.now());
  const page = await openApp({ events: [lesson] });
  await openDashboard(page, lesson.event.name);
  await clickButton(page, "Edit setup");
  await captureState(page, "setup-runners");
  await clickButton(page, /^Delete Ana/);
  await captureState(page, "setup-refused-deletion");
  await clickButton(page, "Close");
  await clickButton(page, /^Edit Ana/);
  await captureState(page, "setup-runner-form");
  await clickButton(page, "Cancel");
  await clickButton(page, "Reorder");
  await captureState(page, "setup-runners-reorder");
  await clickButton(page, /^Move Ana Silva, now/);
  await captureState(page, "setup-runner-position");
  await clickButton(page, "Cancel");

  const detailsButton = page.getByRole("button", { name: /^Event details/ });
  if (await detailsButton.isVisible()) {
    await detailsButton.click();
    await captureState(page, "setup-details");
    await page.getByRole("dialog").getByRole("button", { name: "Done" }).click();
  }

  await openSetupTab(page, "Scoring");
  await captureState(page, "setup-scoring");
  await openSetupTab(page, "Courses");
  await captureState(page, "setup-courses");
  await clickButton(page, /^Course B,/);
  await page.getByRole("textbox", { name: "Points", exact: true }).fill("45");
  await captureState(page, "setup-course-rescored");
  await clickButton(page, "Done");
  await saveSetup(page);
  await captureState(page, "setup-rescoring");
});

test("the longest texts", async ({ openApp, captureState }) => {
  const lesson = generateEventData({
    seed: 1,
    now: Date.now(),
    status: "ready",
    runnerCount: 200,
    courseCount: 12,
    hasLongestTexts: true,
  });
  const page = await openApp({ events: [lesson] });
  await openDashboard(page, lesson.event.name);
  await clickButton(page, "Edit setup");
  await captureState(page, "setup-runners-longest");
  await openSetupTab(page, "Courses");
  await captureState(page, "setup-courses-longest");
});
