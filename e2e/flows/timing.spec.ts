import { createLiveLesson } from "@waypick/fakes";
import axe from "axe-core";

import { advanceClock, PHONE, TABLET } from "../support/device";
import { exportCsv, openExport } from "../support/exportSteps";
import { expect, test } from "../support/fixtures";
import { addCourse, addRunners, openNewEvent, saveSetup } from "../support/setupSteps";
import {
  finishRun,
  getCourseOption,
  getTile,
  openLiveBoard,
  pressSessionAction,
  showRunLists,
  startRun,
} from "../support/timingSteps";

const OTHER_NAMES = Array.from({ length: 27 }, (_, index) => `Runner${index + 4}`);
const CLASS_LIST = ["Ana", "Leo", "Mia", ...OTHER_NAMES].map((name) => `${name};6B`).join("\n");

/** Returns the number of taps that the page receives during `action`. */
async function countTaps(page, action) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener("pointerdown", () => state.tapCount++, { capture: true });
    return state;
  });
  await action();
  return counter.evaluate((state) => state.tapCount);
}

async function fixRun(page, name, actionName) {
  await showRunLists(page);
  await page
    .getByRole("button", { name: `Fix ${name}, back` })
    .first()
    .click();
  await page.getByRole("button", { name: actionName }).click();
}

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(`on a ${device}`, () => {
    test.use({ viewport });

    test("a lesson of 30 runners is pasted, timed across a reload and exported", async ({
      openApp,
    }) => {
      const page = await openApp();
      await openNewEvent(page, "Riverside Park");
      await addRunners(page, CLASS_LIST);
      await addCourse(page, { points: "100", threshold: "5:00", penaltyPerMin: "10" });
      await saveSetup(page);
      await page.getByRole("button", { name: "Timing", exact: true }).click();
      await page.getByRole("button", { name: "Start session" }).click();
      await expect(getTile(page, "Runner30")).toBeInViewport({ ratio: 1 });

      for (const name of ["Ana", "Leo", "Mia"]) await startRun(page, name, "A");
      await advanceClock(page, 120_000);
      await finishRun(page, "Ana");

      await page.reload();
      await openLiveBoard(page);
      await expect(getTile(page, "Leo").locator("..")).toContainText(/2:\d\d/);
      await advanceClock(page, 301_000);
      await finishRun(page, "Leo");
      await pressSessionAction(page, "End session");
      await page.getByRole("radio", { name: "Gave up" }).click();
      await page.getByRole("dialog").getByRole("button", { name: "End session" }).click();

      await page.getByRole("button", { name: "Results" }).click();
      await openExport(page);
      const rows = await exportCsv(page, "One row per runner");
      expect(rows.filter((row) => row.Group === "6B")).toHaveLength(30);
      expect(rows.filter((row) => row.Runs === "1").map((row) => [row.Runner, row.Points])).toEqual(
        [
          ["Ana", "100"],
          ["Leo", "70"],
          ["Mia", "0"],
        ],
      );
    });

    test("each job on the board stays within its tap count", async ({ openApp }) => {
      const page = await openApp({ events: [createLiveLesson(Date.now())] });
      await openLiveBoard(page);
      const sheetTapCount = device === "phone" ? 1 : 0;

      await test.step("start a runner", async () => {
        expect(await countTaps(page, () => startRun(page, "Ana Silva", "B"))).toBe(2);
      });

      await test.step("start the same pair again", async () => {
        await finishRun(page, "Inès Benali");
        await advanceClock(page, 1000);
        const tapCount = await countTaps(page, async () => {
          await getTile(page, "Yanis Mansouri").click();
          await getCourseOption(page, "D").click();
        });
        await expect(getTile(page, "Inès Benali")).toHaveAccessibleName(/course D, with Yanis$/);
        expect(tapCount).toBe(2);
      });

      await test.step("finish five runners who arrive together", async () => {
        const names = ["Noah Cohen", "Lina Chérif", "Farah Haddad", "Hana Novak", "Sami Virtanen"];
        const tapCount = await countTaps(page, async () => {
          for (const name of names) await finishRun(page, name);
        });
        expect(tapCount).toBe(5);
      });

      await test.step("mark the last finisher Wrong controls", async () => {
        const tapCount = await countTaps(page, () =>
          fixRun(page, "Sami Virtanen", "Wrong controls"),
        );
        await expect(page.getByRole("region", { name: "Just back" })).toContainText(
          /Sami\d:\d\dWrong controls/,
        );
        expect(tapCount).toBe(2 + sheetTapCount);
        if (device === "phone") await page.getByRole("button", { name: "Close" }).click();
      });

      await test.step("see who is still out", async () => {
        const tapCount = await countTaps(page, () => showRunLists(page));
        await expect(page.getByRole("region", { name: "Still out" })).toContainText(/Enzo.*Nina/);
        expect(tapCount).toBe(sheetTapCount);
        if (device === "phone") await page.getByRole("button", { name: "Close" }).click();
      });

      await test.step("resume a run stopped three minutes ago", async () => {
        await advanceClock(page, 180_000);
        const tapCount = await countTaps(page, () => fixRun(page, "Noah Cohen", "Resume"));
        await expect(page.getByRole("region", { name: "Still out" })).toContainText("Noah");
        expect(tapCount).toBe(2 + sheetTapCount);
      });
    });
  });
}

test.describe("a double tap on a phone", () => {
  test.use({ viewport: PHONE });

  test("on a course does not stop the runner whose tile is under the sheet", async ({
    openApp,
  }) => {
    const page = await openApp({ events: [createLiveLesson(Date.now())] });
    await openLiveBoard(page);
    const { x, y } = await getTile(page, "Noah Cohen").boundingBox();
    await getTile(page, "Ana Silva").click();
    await getCourseOption(page, "D").hover();

    await page.mouse.dblclick(x + 40, y + 30);

    await expect(getTile(page, "Ana Silva")).toHaveAccessibleName(/running/);
    await expect(getTile(page, "Noah Cohen")).toHaveAccessibleName(/running/);
  });

  test("on a tile leaves its course choice open", async ({ openApp }) => {
    const page = await openApp({ events: [createLiveLesson(Date.now())] });
    await openLiveBoard(page);

    await getTile(page, "Ana Silva").dblclick();

    await expect(getCourseOption(page, "A")).toBeInViewport();
  });
});

for (const colorScheme of ["light", "dark"]) {
  test(`text on the ${colorScheme} board has a contrast of 7:1`, async ({ page, openApp }) => {
    await page.setViewportSize(TABLET);
    await page.emulateMedia({ colorScheme });
    await openApp({ events: [createLiveLesson(Date.now())] });
    await openLiveBoard(page);
    await finishRun(page, "Sami Virtanen");

    await page.evaluate(axe.source);
    const { violations, passes } = await page.evaluate(
      "axe.run({ runOnly: 'color-contrast-enhanced' })",
    );

    expect(passes[0].nodes.length).toBeGreaterThan(100);
    expect(violations.flatMap(({ nodes }) => nodes.map((node) => node.failureSummary))).toEqual([]);
  });
}
