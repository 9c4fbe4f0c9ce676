import { createReferenceLesson, generateEventData } from "@waypick/fakes";

import { PHONE, TABLET } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getRankingRow, openResults } from "../support/resultsSteps";

test.describe("on a tablet", () => {
  test.use({ viewport: TABLET });

  test("restoring a void run in the detail pane regrades the ranking", async ({ openApp }) => {
    const page = await openApp({ events: [createReferenceLesson()] });
    await openResults(page, "Riverside Park");
    await getRankingRow(page, "Mia Jensen").click();

    await page.getByRole("button", { name: "Fix course B, Void" }).click();
    await page.getByRole("button", { name: "Restore" }).click();

    await expect(getRankingRow(page, "Mia Jensen")).toHaveAccessibleName(/rank 4, grade 12.2/);
  });
});

test.describe("on a phone", () => {
  test.use({ viewport: PHONE });

  test("the last of 200 runners is reachable by scrolling", async ({ openApp }) => {
    const lesson = generateEventData({
      seed: 1,
      now: Date.now(),
      runnerCount: 200,
      absentRunnerCount: 1,
    });
    const page = await openApp({ events: [lesson] });
    await openResults(page, lesson.event.name);
    await page.getByRole("button", { name: ", rank 1," }).first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(page.getByRole("button", { name: ", Absent" })).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });
});
