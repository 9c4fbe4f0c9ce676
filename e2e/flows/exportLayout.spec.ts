import { expect, test } from "@playwright/test";
import { calculateResults } from "@waypick/domain";
import { createTestId, generateEventData } from "@waypick/fakes";
import { createI18n } from "@waypick/i18n";
import { buildClassReport, buildRunnerReport, createTextContext } from "@waypick/reports";

import { printPageTexts } from "../support/pdf";

/** Gives Chromium the smaller printable area of WebKit: 1.25 px a point instead of 4/3. */
const WEBKIT_SCALE = 16 / 15;
const LONGEST = { seed: 1, now: Date.UTC(2027, 0, 12, 10), hasLongestTexts: true };
const FRENCH = createTextContext(createI18n("fr"), ",");

const createInput = (data) => ({ event: data.event, results: calculateResults(data) });

for (const runCount of [5, 14, 15, 100]) {
  test(`a runner report of ${runCount} runs with the longest texts is one page`, async ({
    page,
  }) => {
    const data = generateEventData({
      ...LONGEST,
      runnerCount: 2,
      runCount: 2 * runCount,
      eventOverrides: { sessionLimitSec: 60 },
    });
    const teamRuns = data.runners.flatMap((runner) =>
      data.runs
        .filter((run) => run.runnerId === runner.id)
        .map((run, index) => ({ ...run, teamId: createTestId(index), correctedAt: LONGEST.now })),
    );
    const input = createInput({ ...data, runs: teamRuns });
    await page.setContent(buildRunnerReport(input, data.runners[0].id, FRENCH).html);

    expect(await printPageTexts(page, WEBKIT_SCALE)).toHaveLength(1);
  });
}

test("a class report with the longest texts keeps each name whole, and has no blank page", async ({
  page,
}) => {
  const data = generateEventData(LONGEST);
  await page.setContent(buildClassReport(createInput(data), FRENCH).html);

  const pageTexts = await printPageTexts(page, WEBKIT_SCALE);

  // White space is removed because a name wraps. It is in the ranking, the bar chart and its card.
  const text = pageTexts.join("|").replaceAll(" ", "");
  const nameCounts = data.runners.map(
    ({ displayName }) => text.split(displayName.replaceAll(" ", "")).length - 1,
  );
  expect(nameCounts).toEqual(Array(30).fill(3));
  expect(pageTexts.filter((pageText) => !/[a-z]/.test(pageText))).toEqual([]);
});
