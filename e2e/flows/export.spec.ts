import { createReferenceLesson } from "@waypick/fakes";

import { exportCsv, exportPdfText, openExport } from "../support/exportSteps";
import { expect, test } from "../support/fixtures";
import { openResults } from "../support/resultsSteps";

const RANKING = [
  [1, "Noah Cohen", 230, "18:35", 1115, "8.25", "20.0"],
  [2, "Ana Silva", 140, "8:00", 480, "17.50", "12.2"],
  [2, "Leo Fischer", 140, "8:00", 480, "17.50", "12.2"],
  [4, "Inès Benali", 100, "11:40", 700, "8.57", "8.7"],
  [5, "Mia Jensen", 40, "14:10", 850, "1.41", "3.5"],
].map(([rank, name, points, time, runSec, index, grade]) => ({
  rank,
  name,
  points,
  time,
  runSec,
  index,
  grade,
}));

const sumColumn = (rows, header) => rows.reduce((sum, row) => sum + Number(row[header]), 0);

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("a lesson has the same figures on screen, on the clipboard and in every export", async ({
  openApp,
}) => {
  const page = await openApp({ events: [createReferenceLesson()] });
  await openResults(page, "Riverside Park");

  await test.step("Ranking screen", async () => {
    await expect(page.getByRole("button", { name: /, rank \d/ }).locator("..")).toHaveText(
      RANKING.map(
        ({ rank, name, points, time, index, grade }) =>
          `${rank}${name}${points} pts · ${time} · index ${index}${grade}`,
      ),
    );
  });

  await test.step("clipboard", async () => {
    await page.getByRole("button", { name: "Copy grades" }).click();
    await expect(page.getByText("7 lines copied")).toBeVisible();

    const text = await page.evaluate(() => navigator.clipboard.readText());
    expect(text.replaceAll("\r", "")).toBe("12.2\n\n8.7\n12.2\n3.5\n\n20.0\n");
  });

  await test.step("runner reports", async () => {
    for (const { rank, name, points, time, index, grade } of RANKING) {
      await page.getByRole("button", { name: `${name}, rank` }).click();
      expect(await exportPdfText(page, "Runner report")).toContain(
        `${grade} / 20 Grade ${rank}/5 Rank ${points} Points ${time} Time ${index} Index`,
      );
      await page.getByRole("button", { name: "Back" }).click();
    }
  });

  await openExport(page);

  await test.step("class report", async () => {
    const text = await exportPdfText(page, "Share PDF");

    for (const { rank, name, points, time, index, grade } of RANKING) {
      expect(text).toMatch(
        new RegExp(` ${rank} ${name} 6. ${points} ${time} ${index} \\d+ s ${grade} `),
      );
    }
    expect(text).toMatch(/Hugo Lambert 6B [^A-Z]* Absent – Zoé Girard 6C [^A-Z]* Excused/);
  });

  await test.step("runners CSV", async () => {
    expect(await exportCsv(page, "One row per runner")).toMatchObject([
      ...RANKING.map(({ rank, name, points, runSec, index, grade }) => ({
        Rank: String(rank),
        Runner: name,
        Points: String(points),
        "Run time (s)": String(runSec),
        "Strategic index": index,
        "Grade (out of 20)": grade,
      })),
      { Runner: "Hugo Lambert", Status: "Absent", "Grade (out of 20)": "" },
      { Runner: "Zoé Girard", Status: "Excused", "Grade (out of 20)": "" },
    ]);
  });

  await test.step("runs CSV", async () => {
    const rows = await exportCsv(page, "One row per run");

    for (const { name, points, runSec } of RANKING) {
      const runnerRows = rows.filter((row) => row.Runner === name);
      expect(sumColumn(runnerRows, "Points")).toBe(points);
      expect(sumColumn(runnerRows, "Run time (s)")).toBe(runSec);
    }
  });
});
