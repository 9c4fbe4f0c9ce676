import type { Page } from "@playwright/test";

import { PHONE } from "../support/device";
import { expect, test } from "../support/fixtures";
import { openNewEvent, openSetupTab } from "../support/setupSteps";

const KEYBOARD_HEIGHT = 336;

async function openCourseForm(page: Page): Promise<void> {
  await openNewEvent(page, "Riverside Park");
  await openSetupTab(page, "Courses");
  await page.getByRole("button", { name: /^Add course/ }).click();
}

async function swipeSheetDown(page: Page): Promise<void> {
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("heading").hover();
  const box = await sheet.boundingBox();
  await page.mouse.move(PHONE.width / 2, box.y - 10);
  await page.mouse.down();
  await page.mouse.move(PHONE.width / 2, PHONE.height - 10, { steps: 8 });
  await page.mouse.up();
}

test("a sheet keeps its focused field and its button in a viewport that a keyboard shrinks", async ({
  openApp,
}) => {
  const page = await openApp();
  await openCourseForm(page);
  const lastField = page.getByRole("dialog").getByRole("textbox").last();
  await lastField.click();

  await page.setViewportSize({ ...PHONE, height: PHONE.height - KEYBOARD_HEIGHT });

  await expect(lastField).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Cancel" })).toBeInViewport({ ratio: 1 });
});

test("a swipe down keeps a sheet's edits until the teacher discards them", async ({ openApp }) => {
  const page = await openApp();
  await openCourseForm(page);
  const pointsField = page.getByRole("textbox", { name: "Points", exact: true });
  await pointsField.fill("75");

  await swipeSheetDown(page);
  await page.getByRole("button", { name: "Keep editing" }).click();

  await expect(pointsField).toBeInViewport();
  await expect(pointsField).toHaveValue("75");
});

test("a sheet rests on the bottom edge after a field takes the focus while it slides in", async ({
  openApp,
}) => {
  const page = await openApp();
  await openCourseForm(page);
  const sheet = page.getByRole("dialog");

  await sheet.getByRole("textbox").last().focus();

  await expect
    .poll(() => sheet.evaluate((element) => Math.round(element.getBoundingClientRect().bottom)))
    .toBe(PHONE.height);
});

test("a sheet opens under Reduce Motion", async ({ openApp, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp();

  await page.getByRole("button", { name: "Help" }).click();

  await expect(page.getByRole("button", { name: "Close" })).toBeInViewport({ ratio: 1 });
});
