import { act, screen } from "@testing-library/react-native";
import { calculateResults } from "@waypick/domain";
import { createReferenceLesson, createTestId, generateEventData } from "@waypick/fakes";

import {
  ANA,
  buildActiveRun,
  buildLesson,
  LEO,
  openBoard,
  PHONE,
  setWindowSize,
  TABLET,
} from "../../testing/boardSteps";
import { advanceClock, pressButton, renderApp, TEST_NOW } from "../../testing/renderApp";

// The real function, wrapped so that its calls can be counted.
jest.mock("@waypick/domain/results/calculateResults", () => {
  const actual = jest.requireActual("@waypick/domain/results/calculateResults");
  return { calculateResults: jest.fn(actual.calculateResults) };
});

async function openResults(data = createReferenceLesson(), { size = PHONE, adapters } = {}) {
  setWindowSize(size);
  const platform = await renderApp({ events: [data], adapters });
  await pressButton(new RegExp(`^${data.event.name}, `));
  await pressButton("Results");
  return platform;
}

async function openRunnerDetail(name) {
  const platform = await openResults();
  await pressButton(new RegExp(`^${name},`));
  return platform;
}

async function selectViewOption(name) {
  await pressButton(/^Sort and filter/);
  await pressButton(name, "radio");
  await pressButton("Done");
}

/** Each row's accessible name, up to its grade. */
function getRankingRows() {
  return screen
    .getAllByLabelText(/, (rank \d|Absent$|Excused$)/)
    .map(({ props }) => props.accessibilityLabel.replace(/, \d+ points.*/, ""));
}

describe("Ranking", () => {
  it("lists runners by rank with their grades, then the absent and excused", async () => {
    await openResults();

    expect(getRankingRows()).toEqual([
      "Noah Cohen, rank 1, grade 20.0",
      "Ana Silva, rank 2, grade 12.2",
      "Leo Fischer, rank 2, grade 12.2",
      "Inès Benali, rank 4, grade 8.7",
      "Mia Jensen, rank 5, grade 3.5",
      "Hugo Lambert, Absent",
      "Zoé Girard, Excused",
    ]);
  });

  it("sorts in register order", async () => {
    await openResults();

    await selectViewOption("Register order");

    const firstNames = getRankingRows().map((row) => row.split(" ")[0]);
    expect(firstNames).toEqual(["Ana", "Hugo", "Inès", "Leo", "Mia", "Zoé", "Noah"]);
  });

  it("keeps ranks and grades when a group filter hides the best runner", async () => {
    await openResults();

    await selectViewOption("6B");

    expect(getRankingRows()).toEqual([
      "Ana Silva, rank 2, grade 12.2",
      "Leo Fischer, rank 2, grade 12.2",
      "Inès Benali, rank 4, grade 8.7",
      "Hugo Lambert, Absent",
    ]);
  });

  it("copies the filtered group's grades in register order, blank for the excused", async () => {
    const platform = await openResults();
    await selectViewOption("6C");

    await pressButton("Copy grades");

    expect(platform.output.clipboardText).toBe("3.5\n\n20.0\n");
  });

  it("reports a failed copy", async () => {
    const clipboard = { setText: () => Promise.reject(new Error("clipboard unavailable")) };
    await openResults(createReferenceLesson(), { adapters: { clipboard } });

    await pressButton("Copy grades");

    expect(screen.getByText(/could not be copied/)).toBeOnTheScreen();
  });

  it("is provisional while a runner is out", async () => {
    const runs = [buildActiveRun(ANA, 60), buildActiveRun(LEO, 60, { finishedAt: TEST_NOW })];

    await openResults(buildLesson({ runs }));

    expect(screen.getByText("Provisional: 1 still out")).toBeOnTheScreen();
  });

  it("links to To check when two runs of one runner overlap", async () => {
    const run = buildActiveRun(ANA, 60, { finishedAt: TEST_NOW });

    await openResults(buildLesson({ runs: [run, { ...run, id: createTestId(20_000) }] }));

    expect(screen.getByRole("button", { name: /to check/i })).toBeOnTheScreen();
  });

  it("leads to the board when no run has ended", async () => {
    await openResults(buildLesson());

    await pressButton("Go to timing");

    expect(screen.getByRole("button", { name: "Ana, ready" })).toBeOnTheScreen();
  });

  it("renders one screenful of 200 runners", async () => {
    await openResults(generateEventData({ seed: 1, now: TEST_NOW, runnerCount: 200 }));

    expect(getRankingRows()).toHaveLength(12);
  });

  it("shows the selected runner beside the ranking on a tablet", async () => {
    await openResults(createReferenceLesson(), { size: TABLET });

    await pressButton(/^Mia Jensen,/);

    expect(screen.getByRole("heading", { name: "Mia Jensen" })).toBeOnTheScreen();
    expect(getRankingRows()).toHaveLength(7);
  });

  it("exposes the selected row's state on a tablet", async () => {
    await openResults(createReferenceLesson(), { size: TABLET });

    await pressButton(/^Mia Jensen,/);

    expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName(/^Mia Jensen,/);
  });

  it("keeps the run editor open when a tablet rotates to portrait", async () => {
    await openResults(createReferenceLesson(), { size: TABLET });
    await pressButton("Add a run");

    act(() => setWindowSize({ width: TABLET.height, height: TABLET.width }));

    expect(screen.getByRole("heading", { name: "Add a missed run" })).toBeOnTheScreen();
  });

  it("hides a row's bare figures from screen readers", async () => {
    await openResults();

    expect(screen.queryByText("20.0")).toBeNull();
    expect(screen.getByText("20.0", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("computes nothing while covered, and catches up when uncovered", async () => {
    await openRunnerDetail("Mia Jensen");
    await pressButton("Fix course B, Void");
    calculateResults.mockClear();

    await pressButton("Restore");
    const detailCallCount = calculateResults.mock.calls.length;
    await pressButton("Back");

    expect(detailCallCount).toBe(1);
    expect(getRankingRows()).toContain("Mia Jensen, rank 4, grade 12.2");
  });
});

describe("By course and Charts", () => {
  it("shows a course's average time and success rate", async () => {
    await openResults();

    await pressButton("By course", "tab");

    expect(screen.getByText("6:13")).toBeOnTheScreen();
    expect(screen.getByText("80%")).toBeOnTheScreen();
  });

  it("flags a course on which too few attempts succeeded", async () => {
    const lesson = createReferenceLesson();
    lesson.courses[1].thresholdSec = 60;
    await openResults(lesson);

    await pressButton("By course", "tab");

    expect(screen.getByText(/^This course may be too hard/)).toBeOnTheScreen();
  });

  it("gives each chart a text equivalent", async () => {
    await openResults();

    await pressButton("Charts", "tab");

    expect(
      screen.getByLabelText(/Course B: 4 in time, 1 over time, 1 abandoned/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Noah Cohen, 230 points")).toBeOnTheScreen();
  });

  it.each([
    ["Ranking", "Ranking and grades"],
    ["By course", "Results by course"],
    ["Charts", "Reading the charts"],
  ])("opens the help of the %s tab", async (tabName, expectedTitle) => {
    await openResults();
    await pressButton(tabName, "tab");

    await pressButton("Help");

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe("Runner detail", () => {
  it("shows 12 s for a runner who chose 12 s after becoming ready", async () => {
    const platform = await openBoard(buildLesson(), { size: PHONE });
    await advanceClock(platform, 12_000);
    await pressButton("Ana, ready");
    await pressButton(/^Course A,/);
    await advanceClock(platform, 200_000);
    await pressButton(/^Ana, running/);
    await pressButton("Back");
    await pressButton(/^Riverside Park, /);
    await pressButton("Results");

    await pressButton(/^Ana, rank/);

    expect(screen.getByText("decided in 12 s")).toBeOnTheScreen();
  });

  it.each([
    ["grade", /20.0 \/ 20/, "230 ÷ 230 × 20 = 20.0"],
    ["index", /^index$/, "230 ÷ (1115 s ÷ 60) × 2/3 = 8.25"],
    ["penalty", /−10 over time/, "100 − 1 × 10 = 90"],
  ])("shows the arithmetic of the %s", async (_figure, buttonName, expectedFormula) => {
    await openRunnerDetail("Noah Cohen");

    await pressButton(buttonName);

    expect(screen.getByText(expectedFormula)).toBeOnTheScreen();
  });

  it.each([
    ["Noah Cohen", "Late"],
    ["Inès Benali", "Wrong controls"],
    ["Inès Benali", "Corrected"],
    ["Ana Silva", "with Leo Fischer"],
  ])("marks a run of %s as %s", async (name, expectedMark) => {
    await openRunnerDetail(name);

    expect(screen.getByText(expectedMark)).toBeOnTheScreen();
  });

  it("compares the level tried with the level achieved, and reads the choices", async () => {
    await openRunnerDetail("Mia Jensen");

    expect(screen.getByText("Tried up to C (150). In time up to A (40).")).toBeOnTheScreen();
    expect(screen.getByText(/^Adjusted well/)).toBeOnTheScreen();
  });

  it("shows no figure for an absent runner", async () => {
    await openRunnerDetail("Hugo Lambert");

    expect(screen.getByText("Absent: no grade")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^index$/ })).toBeNull();
  });

  it("opens the editor for a missed run", async () => {
    await openRunnerDetail("Ana Silva");

    await pressButton("Add a run");

    expect(screen.getByRole("heading", { name: "Add a missed run" })).toBeOnTheScreen();
  });

  it("opens its own help", async () => {
    await openRunnerDetail("Ana Silva");

    await pressButton("Help");

    expect(screen.getByRole("heading", { name: "One runner's results" })).toBeOnTheScreen();
  });
});
