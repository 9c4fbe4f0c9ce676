import { createLiveLesson } from "@waypick/fakes";

import { openDashboard } from "../support/eventsSteps";
import { expect, test } from "../support/fixtures";
import { finishRun, openLiveBoard, showRunLists } from "../support/timingSteps";

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).first().click();
}

/** Playwright scrolls a sheet that is still sliding in, which leaves it displaced. */
async function openForm(page, buttonName, submitName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole("button", { name: submitName })).toBeInViewport({ ratio: 1 });
}

async function openEditor(page, name) {
  const button = page.getByRole("button", { name }).first();
  if (!(await page.getByRole("region", { name: "Still out" }).isVisible()))
    await showRunLists(page);
  await button.click();
}

test("fixing a run from the board", async ({ openApp, captureState }) => {
  const page = await openApp({ events: [createLiveLesson(Date.now())] });
  await openLiveBoard(page);
  await finishRun(page, "Inès Benali");

  await openEditor(page, /^Fix Enzo Rossi, still out/);
  await captureState(page, "runEditor-active");
  await pressButton(page, "Cancel");

  await openEditor(page, /^Fix Inès Benali, back/);
  await captureState(page, "runEditor-team");
  await openForm(page, "Edit details", "Save");
  await page.getByRole("textbox", { name: "Run time" }).fill("9.00");
  await captureState(page, "runEditor-form");
  await page.getByRole("radio", { name: "The start" }).click();
  await pressButton(page, "Save");
  await captureState(page, "runEditor-overlap");
  await pressButton(page, "Runner: Inès Benali");
  await captureState(page, "runEditor-runner-picker");
  await pressButton(page, "Cancel");
  await page.getByRole("textbox", { name: "Run time" }).fill("3.00");
  await pressButton(page, "Save");

  await openEditor(page, /^Fix Inès Benali, back/);
  await captureState(page, "runEditor-corrected");
});

test("adding a missed run", async ({ openApp, captureState }) => {
  const lesson = createLiveLesson(Date.now());
  const page = await openApp({ events: [lesson] });
  await openDashboard(page, lesson.event.name);
  await pressButton(page, "Results");
  await page
    .getByRole("button", { name: /, rank 1,/ })
    .first()
    .click();
  await openForm(page, "Add a run", "Add run");

  await pressButton(page, "Add run");
  await captureState(page, "runEditor-missed-run-error");
  await page.getByRole("textbox", { name: "Run time" }).fill("0:30");
  await captureState(page, "runEditor-missed-run");
});
