import { createLiveLesson, generateEventData } from "@waypick/fakes";

import { advanceClock } from "../support/device";
import { openDashboard } from "../support/eventsSteps";
import { expect } from "../support/fixtures";
import { getVisibleText, joinSession, startHosting, test } from "../support/syncSteps";
import {
  finishRun,
  getCourseOption,
  getTile,
  openLiveBoard,
  pressSessionAction,
  showRunLists,
  startRun,
} from "../support/timingSteps";

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

async function captureRunLists(page, captureState, stateName) {
  await showRunLists(page);
  await captureState(page, stateName);
  const closeButton = page.getByRole("button", { name: "Close" });
  if (await closeButton.isVisible()) await closeButton.click();
}

test("a live lesson", async ({ openApp, captureState }) => {
  const page = await openApp({ events: [createLiveLesson(Date.now())] });
  await openLiveBoard(page);
  await finishRun(page, "Sami Virtanen");
  await captureState(page, "timing-live");
  await captureRunLists(page, captureState, "timing-run-lists");

  await getTile(page, "Zoé .*").click();
  await captureState(page, "timing-choice");
  await pressButton(page, "Run with…");
  await captureState(page, "timing-choice-partners");
  await pressButton(page, "Run with Sami");
  await captureState(page, "timing-choice-team");
  await pressButton(page, "Cancel");

  await getTile(page, "Hugo Lambert").click();
  await captureState(page, "timing-arrival");
  await pressButton(page, "Arrived");
  await pressButton(page, "More actions");
  await captureState(page, "timing-menu");
  await page.getByRole("button", { name: "Restart decision clocks" }).click();
  await pressButton(page, "Help");
  await captureState(page, "timing-help");
});

test("a phone in landscape", async ({ page, openApp, captureState }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp({ events: [createLiveLesson(Date.now())], insets: { top: 24, bottom: 16 } });
  await openLiveBoard(page);
  await finishRun(page, "Sami Virtanen");
  await captureState(page, "timing-landscape");
  await captureRunLists(page, captureState, "timing-landscape-run-lists");
  await getTile(page, "Zoé .*").click();
  await captureState(page, "timing-landscape-choice");
});

test("the end of a lesson", async ({ openApp, captureState }) => {
  const lesson = createLiveLesson(Date.now());
  const page = await openApp({
    events: [{ ...lesson, event: { ...lesson.event, sessionLimitSec: 1620 } }],
  });
  await openLiveBoard(page);
  await getTile(page, "Zoé .*").click();
  await captureState(page, "timing-limit-reached");
  await pressButton(page, "Add time");
  await captureState(page, "timing-extend-limit");
  await pressButton(page, "Keep the limit");

  await pressSessionAction(page, "End session");
  await pressButton(page, "End session");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "timing-end-session");
  await page.getByRole("radio", { name: "Gave up" }).first().click();
  await pressButton(page, "End session");
  await captureState(page, "timing-closed");
});

test("courses named by colour", async ({ openApp, captureState }) => {
  const lesson = createLiveLesson(Date.now());
  const labels = ["White", "Yellow", "Orange", "Light green", "Green", "Blue"];
  const courses = lesson.courses.map((course, index) => ({ ...course, label: labels[index] }));
  const page = await openApp({ events: [{ ...lesson, courses }] });
  await openLiveBoard(page);
  await getTile(page, "Ana Silva").click();
  await captureState(page, "timing-named-courses");
});

test("before the start", async ({ openApp, captureState }) => {
  const data = generateEventData({ seed: 2, now: Date.now(), status: "ready", runnerCount: 32 });
  const page = await openApp({ events: [data] });
  await openDashboard(page, data.event.name);
  await page.getByRole("button", { name: /^Timing/ }).click();
  await captureState(page, "timing-before-start");
});

test("the longest texts and runs over an hour", async ({ openApp, captureState }) => {
  const data = generateEventData({
    seed: 4,
    now: Date.now(),
    status: "running",
    runnerCount: 32,
    courseCount: 12,
    activeRunCount: 12,
    hasLongestTexts: true,
    eventOverrides: { sessionLimitSec: null },
  });
  const page = await openApp({ events: [data] });
  await openLiveBoard(page);
  await advanceClock(page, 3_600_000);
  await page
    .getByRole("button", { name: /, ready$/ })
    .first()
    .click();
  await captureState(page, "timing-longest-choice");
  await page
    .getByRole("button", { name: /^Course / })
    .last()
    .click();
  await captureState(page, "timing-longest");
  await captureRunLists(page, captureState, "timing-longest-run-lists");
});

test("200 runners", async ({ openApp, captureState }) => {
  const data = generateEventData({
    seed: 5,
    now: Date.now(),
    status: "running",
    runnerCount: 200,
    courseCount: 12,
    activeRunCount: 90,
    groups: ["6A", "6B", "6C", "5A", "5B", "5C"],
  });
  const page = await openApp({ events: [data] });
  await openLiveBoard(page);
  await captureState(page, "timing-200-runners");
  const { displayName } = data.runners[199];
  await page.getByRole("textbox", { name: "Search runners" }).fill(displayName);
  await getTile(page, displayName).click();
  await captureState(page, "timing-12-courses");
  await pressButton(page, "Cancel");
  await page.getByRole("textbox", { name: "Search runners" }).fill("xyz");
  await captureState(page, "timing-no-match");
});

test("a second start for a runner whom a helper has started is refused", async ({
  openApp,
  openDevice,
  captureState,
  hostPort,
  link,
}) => {
  const lesson = createLiveLesson(Date.now());
  const host = await openApp({ events: [lesson], storageEntries: hostPort.storageEntries });
  await openDashboard(host, lesson.event.name);
  const details = await startHosting(host);
  await pressButton(host, "Timing");
  const helper = await openDevice({ deviceName: "Tablet 2" });
  await joinSession(helper, { ...details, address: link.address });

  await getTile(host, "Ana Silva").click();
  await startRun(helper, "Ana Silva", "A");
  await expect(host.getByLabel("Ana Silva, running course A")).toBeAttached();
  await getCourseOption(host, "B").click();

  await expect(getVisibleText(host, "Not started: Ana is already running.")).toBeVisible();
  await captureState(host, "timing-refused-start");

  link.setState("down");
  await expect(getVisibleText(host, /the count may be out of date/)).toBeVisible();
  await captureRunLists(host, captureState, "timing-helper-offline");
  await pressSessionAction(host, "End session");
  await expect(getVisibleText(host, "Some times may be missing")).toBeVisible();
  await captureState(host, "timing-end-session-helper-offline");
});

test.describe("in French", () => {
  test.use({ locale: "fr-FR" });

  test("a live lesson with a run to check", async ({ openApp, captureState }) => {
    const lesson = createLiveLesson(Date.now());
    const runs = lesson.runs.map((run, index) => ({ ...run, isAfterCutoff: index === 0 }));
    const page = await openApp({ events: [{ ...lesson, runs }] });
    await page.getByRole("button", { name: /^Chrono/ }).click();
    await getTile(page, "Inès Benali").click();
    await captureState(page, "timing-french");
    await getTile(page, "Ana Silva").click();
    await captureState(page, "timing-french-choice");
  });
});
