import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildEvent,
  buildEventData,
  buildRun,
  buildRunner,
  createTestId,
  generateEventData,
} from "@waypick/fakes";

import { flushUpdates, pressButton, renderApp, TEST_NOW } from "../../testing/renderApp";

const runners = [
  buildRunner({ displayName: "Ana" }),
  buildRunner({ id: createTestId(101), displayName: "Léo", order: 1 }),
];
const readyEvent = buildEvent({ status: "ready", startedAt: null });

async function openDashboard(overrides) {
  const platform = await renderApp({ events: [buildEventData({ runners, ...overrides })] });
  await pressButton(/^Riverside Park, /);
  return platform;
}

async function openAttendance(overrides) {
  const platform = await openDashboard(overrides);
  await pressButton(/^Attendance/);
  return platform;
}

describe("dashboard", () => {
  it("says what a draft lacks and disables Timing", async () => {
    await openDashboard({ event: { ...readyEvent, status: "draft" }, courses: [] });

    expect(screen.getByText("Add at least one course.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Timing" })).toBeDisabled();
  });

  it("enables Timing for a complete draft", async () => {
    await openDashboard({ event: { ...readyEvent, status: "draft" } });

    expect(screen.getByRole("button", { name: "Timing" })).toBeEnabled();
  });

  it("counts the runners who are out", async () => {
    await openDashboard({ runs: [buildRun({ chosenAt: TEST_NOW })] });

    expect(screen.getByText("1 out")).toBeOnTheScreen();
  });

  it("lists the class on a tablet, and marks who is absent", async () => {
    await openDashboard({ runners: [buildRunner({ displayName: "Ana", attendance: "absent" })] });

    expect(screen.getByText("Ana")).toBeOnTheScreen();
    expect(screen.getByText("Absent")).toBeOnTheScreen();
  });

  it("opens its own help", async () => {
    await openDashboard();

    await pressButton("Help");

    expect(screen.getByText("Where the lesson stands")).toBeOnTheScreen();
  });
});

describe("attendance", () => {
  it("shows an absence on the dashboard", async () => {
    await openAttendance({ event: readyEvent });

    await pressButton("Ana: Absent", "radio");
    await pressButton("Done");

    expect(screen.getByText("1/2")).toBeOnTheScreen();
    expect(screen.getByText("1 absent")).toBeOnTheScreen();
  });

  it("keeps an absence across a restart", async () => {
    const { storage } = await openAttendance({ event: readyEvent });
    await pressButton("Ana: Absent", "radio");

    screen.unmount();
    await renderApp({ adapters: { storage } });
    await pressButton(/^Riverside Park, /);

    expect(screen.getByText("1 absent")).toBeOnTheScreen();
  });

  it("explains why a runner who has run cannot be absent", async () => {
    await openAttendance({ runs: [buildRun({ finishedAt: 60_000 })] });

    await pressButton("Ana: Absent", "radio");

    expect(screen.getByRole("alert", { name: /^Ana has already run/ })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Ana: Present" })).toBeChecked();
  });

  it("offers Arrived for an absent runner in a running session", async () => {
    await openAttendance({ runners: [{ ...runners[0], attendance: "absent" }] });

    await pressButton("Ana: Arrived", "radio");

    expect(screen.getByText("1 of 1 present")).toBeOnTheScreen();
  });

  it("searches names without regard to accents", async () => {
    await openAttendance();

    fireEvent.changeText(screen.getByLabelText("Search runners"), "leo");
    await flushUpdates();

    expect(screen.getByText("Léo")).toBeOnTheScreen();
    expect(screen.queryByText("Ana")).toBeNull();
  });

  it("mounts only the first rows of 200 runners", async () => {
    const eventOverrides = { name: "Riverside Park" };
    await openAttendance(
      generateEventData({
        seed: 1,
        now: TEST_NOW,
        status: "ready",
        runnerCount: 200,
        eventOverrides,
      }),
    );

    expect(screen.getAllByLabelText(/: Absent$/).length).toBeLessThan(50);
  });

  it("opens its own help", async () => {
    await openAttendance();

    await pressButton("Help");

    expect(screen.getByText("No grade, never a 0")).toBeOnTheScreen();
  });
});
