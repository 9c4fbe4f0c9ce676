import type { Page } from "@playwright/test";
import { createLiveLesson, createReferenceLesson, generateEventData } from "@waypick/fakes";

import { test } from "../support/fixtures";
import { getRankingRow, openResults } from "../support/resultsSteps";

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).first().click();
const selectTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

/** A two-pane layout shows the detail without leaving the ranking. */
async function returnToRanking(page: Page): Promise<void> {
  if (!(await page.getByRole("tablist").isVisible())) await pressButton(page, /^(Back|Retour)$/);
}

test("final results with ties, absences and marked runs", async ({ openApp, captureState }) => {
  const page = await openApp({ events: [createReferenceLesson()] });
  await openResults(page, "Riverside Park");
  await captureState(page, "results-final");

  await getRankingRow(page, "Noah Cohen").click();
  await captureState(page, "results-detail-late");
  await pressButton(page, "(best)");
  await captureState(page, "results-arithmetic");
  await pressButton(page, "Close");
  await pressButton(page, "over time");
  await captureState(page, "results-penalty");
  await pressButton(page, "Close");
  await returnToRanking(page);

  await getRankingRow(page, "Mia Jensen").click();
  await page.getByRole("button", { name: "Fix course B, Void" }).scrollIntoViewIfNeeded();
  await captureState(page, "results-detail-void");
  await returnToRanking(page);

  await getRankingRow(page, "Hugo Lambert").click();
  await captureState(page, "results-detail-absent");
  await returnToRanking(page);

  await pressButton(page, "Sort and filter");
  await captureState(page, "results-options");
  await page.getByRole("radio", { name: "6B" }).click();
  await pressButton(page, "Done");
  await pressButton(page, "Copy grades");
  await captureState(page, "results-copied");

  await pressButton(page, "Help");
  await captureState(page, "results-help");
});

/** The threshold of the second course is lowered, so that it is flagged as too hard. */
function createLongestLesson(now: number) {
  const lesson = generateEventData({
    seed: 2,
    now,
    runnerCount: 200,
    runCount: 2000,
    hasLongestTexts: true,
  });
  lesson.courses[1].thresholdSec = 3600;
  return lesson;
}

const LESSONS = { provisional: createLiveLesson, longest: createLongestLesson };

for (const [lessonName, createLesson] of Object.entries(LESSONS)) {
  test(`every tab of the ${lessonName} lesson`, async ({ openApp, captureState }) => {
    const lesson = createLesson(Date.now());
    const page = await openApp({ events: [lesson] });
    await openResults(page, lesson.event.name);
    await captureState(page, `results-${lessonName}-ranking`);

    await pressButton(page, ", rank 1,");
    await captureState(page, `results-${lessonName}-detail`);
    await page.getByRole("button", { name: "Fix run" }).last().scrollIntoViewIfNeeded();
    await captureState(page, `results-${lessonName}-runs`);
    await returnToRanking(page);

    await selectTab(page, "By course");
    await captureState(page, `results-${lessonName}-courses`);
    await selectTab(page, "Charts");
    await captureState(page, `results-${lessonName}-charts`);
    await page
      .getByRole("img", { name: /, \d+ points$/ })
      .nth(5)
      .scrollIntoViewIfNeeded();
    await captureState(page, `results-${lessonName}-points`);
  });
}

test("no runs", async ({ openApp, captureState }) => {
  const lesson = generateEventData({ seed: 3, now: Date.now(), status: "ready" });
  const page = await openApp({ events: [lesson] });
  await openResults(page, lesson.event.name);
  await captureState(page, "results-empty");
});

test.describe("in French", () => {
  test.use({ locale: "fr-FR" });

  test("one runner", async ({ openApp, captureState }) => {
    const lesson = generateEventData({ seed: 4, now: Date.now(), runnerCount: 1, runCount: 6 });
    const page = await openApp({ events: [lesson] });
    await openResults(page, lesson.event.name);
    await captureState(page, "results-one-runner-fr");

    await pressButton(page, ", rang 1,");
    await captureState(page, "results-detail-fr");
  });
});
