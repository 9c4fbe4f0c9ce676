import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  buildCourse,
  buildEvent,
  buildEventData,
  buildRun,
  buildRunner,
  createTestId,
} from "@waypick/fakes";

import { flushUpdates, pressButton, renderApp, TEST_NOW } from "../../testing/renderApp";

const ana = buildRunner({ displayName: "Ana" });
const leo = buildRunner({ id: createTestId(101), displayName: "Leo", order: 1 });
const courses = [buildCourse(), buildCourse({ id: createTestId(1001), label: "B", order: 1 })];

/** Started at 09:50 and stopped at 09:54:21. */
const finishedRun = buildRun({ chosenAt: TEST_NOW - 600_000, finishedAt: TEST_NOW - 339_000 });
const activeRun = buildRun({ id: createTestId(10_001), chosenAt: TEST_NOW - 120_000 });

function createPairRuns(run) {
  const teamRun = { ...run, teamId: createTestId(5) };
  return [teamRun, { ...teamRun, id: createTestId(10_002), runnerId: leo.id }];
}

async function openDashboard(runs) {
  const event = buildEvent({ startedAt: TEST_NOW - 1_800_000 });
  const platform = await renderApp({
    events: [buildEventData({ event, runners: [ana, leo], courses, runs })],
  });
  await pressButton(/^Riverside Park, /);
  return platform;
}

async function openEditor(runs, buttonName = /^Fix Ana, back/) {
  const platform = await openDashboard(runs);
  await pressButton("Timing");
  await pressButton(buttonName);
  return platform;
}

async function typeRunTime(text) {
  fireEvent.changeText(screen.getByLabelText("Run time"), text);
  await flushUpdates();
}

describe("quick actions", () => {
  it("marks wrong controls in one tap and keeps the time", async () => {
    await openEditor([finishedRun]);

    await pressButton("Wrong controls");

    await pressButton(/^Fix Ana, back/);
    expect(screen.getByText("Course A · 4:21 · Wrong controls")).toBeOnTheScreen();
  });

  it("resumes a run from its original start", async () => {
    await openEditor([finishedRun]);

    await pressButton("Resume");

    await pressButton(/^Fix Ana, still out/);
    expect(screen.getByText("Course A · 10:00 · Still out")).toBeOnTheScreen();
  });

  it("names the run that a resumed run would overlap", async () => {
    await openEditor([finishedRun, activeRun]);

    await pressButton("Resume");

    expect(
      screen.getByText(/overlap the run that Ana started at 09:58 \(Course A · Still out\)/),
    ).toBeOnTheScreen();
  });

  it("restores a void run", async () => {
    await openEditor([{ ...finishedRun, status: "void" }]);

    await pressButton("Restore");

    await pressButton(/^Fix Ana, back/);
    expect(screen.getByText("Course A · 4:21 · Finished")).toBeOnTheScreen();
  });

  it("lets the board undo the abandonment of an active run", async () => {
    await openEditor([activeRun], /^Fix Ana, still out/);

    await pressButton("Gave up");
    await pressButton("Undo");

    expect(screen.getByRole("button", { name: /^Fix Ana, still out/ })).toBeOnTheScreen();
  });

  it("applies to the whole team of an ended run by default", async () => {
    await openEditor(createPairRuns(finishedRun));

    await pressButton("Resume");

    expect(screen.getAllByRole("button", { name: /^Fix \w+, still out/ })).toHaveLength(2);
  });

  it("leaves the partner out when one runner of an active team gives up", async () => {
    await openEditor(createPairRuns(activeRun), /^Fix Ana, still out/);

    await pressButton("Gave up");

    expect(screen.getByRole("button", { name: /^Fix Leo, still out/ })).toBeOnTheScreen();
  });
});

describe("correction form", () => {
  async function openForm() {
    const platform = await openEditor([finishedRun]);
    await pressButton("Edit details");
    return platform;
  }

  it("saves a time and a course, and shows the original values", async () => {
    await openForm();

    await typeRunTime("3,50");
    await pressButton("B", "radio");
    await pressButton("Save");

    await pressButton(/^Fix Ana, back/);
    expect(screen.getByText("Course B · 3:50 · Finished")).toBeOnTheScreen();
    expect(screen.getByText("Originally: Course A · 4:21 · Finished")).toBeOnTheScreen();
  });

  it("reassigns the run to another runner", async () => {
    await openForm();

    await pressButton("Runner: Ana");
    await pressButton("Leo");
    await pressButton("Save");

    await pressButton(/^Fix Leo, back/);
    expect(screen.getByText("Originally: Ana · Course A · 4:21 · Finished")).toBeOnTheScreen();
  });

  it.each([
    ["4.5", /^Type minutes and two digits of seconds/],
    ["12:00", /^That finish is still in the future/],
  ])("refuses the time %s and keeps the text", async (text, message) => {
    await openForm();

    await typeRunTime(text);
    await pressButton("Save");

    expect(screen.getByRole("alert", { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText("Run time")).toHaveDisplayValue(text);
  });

  it("asks before the back button discards an edit", async () => {
    const platform = await openForm();
    await typeRunTime("3:50");

    act(() => platform.backButton.press());
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Run time")).toHaveDisplayValue("3:50");
  });
});

describe("missed run form", () => {
  it("adds a run in the chosen gap between the runner's runs", async () => {
    await openDashboard([finishedRun]);
    await pressButton("Results");
    await pressButton(/Ana/);
    await pressButton("Add a run");

    await typeRunTime("2:00");
    await pressButton("B", "radio");
    await pressButton("09:39, first run", "radio");
    await pressButton("Add run");

    await pressButton("Fix run 1, course B");
    expect(screen.getByText("Course B · 2:00 · Finished")).toBeOnTheScreen();
  });
});
