import { openDashboard } from "../support/eventsSteps";
import { expect, test } from "../support/fixtures";
import {
  addCourse,
  addRunners,
  fillPasteBox,
  openNewEvent,
  openSetupTab,
  saveSetup,
} from "../support/setupSteps";

const SCHOOL_EXPORT = [
  "Nom;Prénom;Né(e) le;Classe",
  "SILVA;Ana;04/03/2014;6B",
  "MARTIN;Leo;12/11/2014;6C",
].join("\n");

test("a saved setup is intact after a reload", async ({ openApp }) => {
  const page = await openApp();
  await openNewEvent(page, "Park");
  await addRunners(page, SCHOOL_EXPORT);
  await page.getByRole("button", { name: "Reorder" }).click();
  await page.getByRole("button", { name: "Move Leo MARTIN up" }).click();
  await addCourse(page, { points: "100", threshold: "5,30", penaltyPerMin: "10" });
  await openSetupTab(page, "Scoring");
  await page.getByRole("textbox", { name: "Limit in minutes" }).fill("40");
  await saveSetup(page);
  await expect(page.getByRole("button", { name: "Edit setup" })).toBeVisible();

  await page.reload();
  await openDashboard(page, "Park");
  await page.getByRole("button", { name: "Edit setup" }).click();

  await expect(page.getByRole("button", { name: /^Edit / })).toHaveText([
    "Leo MARTIN6C",
    "Ana SILVA6B",
  ]);
  await openSetupTab(page, "Courses");
  await expect(
    page.getByRole("button", { name: "Course A, 100 points, within 5:30, then −10 a minute" }),
  ).toBeVisible();
  await openSetupTab(page, "Scoring");
  await expect(page.getByRole("textbox", { name: "Limit in minutes" })).toHaveValue("40");
});

test("the discarded columns of a pasted table never reach storage", async ({ openApp }) => {
  const page = await openApp();
  await openNewEvent(page, "Park");
  await addRunners(page, SCHOOL_EXPORT);
  await saveSetup(page);

  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain("Ana SILVA");
  expect(await readStorage()).not.toContain("04/03/2014");
});

test("pasted text survives rotating a tablet", async ({ openApp }) => {
  const page = await openApp();
  await page.setViewportSize({ width: 1180, height: 820 });
  await openNewEvent(page, "Park");
  await fillPasteBox(page, "Ana\nLeo");

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(page.getByRole("button", { name: "Add 2 runners" })).toBeVisible();
});
