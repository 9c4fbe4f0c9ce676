import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  createFaultyStorage,
  createLiveLesson,
  createMemoryStorage,
  createTestId,
  generateEventData,
  replayWrites,
} from "@waypick/fakes";
import { createWriteQueue, loadEventRepository } from "@waypick/storage";
import { Keyboard } from "react-native";

import {
  ANA,
  buildActiveRun,
  buildLesson,
  getTile,
  LEO,
  MIA,
  openBoard,
  PHONE,
  setWindowSize,
  TABLET,
} from "../../testing/boardSteps";
import { advanceClock, flushUpdates, pressButton, TEST_NOW } from "../../testing/renderApp";
import { Text } from "../common/Text";

const anaOut = { runs: [buildActiveRun(ANA, 261)] };
const teamId = createTestId(500);
const pairOut = { runs: [ANA, LEO].map((runner) => buildActiveRun(runner, 60, { teamId })) };

describe("starting a run", () => {
  it("is refused before the session starts", async () => {
    await openBoard(buildLesson({ event: { status: "ready", startedAt: null } }));

    await pressButton("Ana, ready");

    expect(screen.getByText("The session has not started yet.")).toBeOnTheScreen();
  });

  it("shows the decision time since Start session", async () => {
    const platform = await openBoard(buildLesson({ event: { status: "ready", startedAt: null } }));
    await advanceClock(platform, 60_000);
    await pressButton("Start session");
    await advanceClock(platform, 12_000);

    await pressButton("Ana, ready");

    expect(screen.getByText("Deciding 0:12")).toBeOnTheScreen();
  });

  it.each([
    ["phone", PHONE],
    ["tablet", TABLET],
    ["phone in landscape", { width: 844, height: 390 }],
  ])("takes the runner and then the course on a %s", async (_device, size) => {
    await openBoard(buildLesson(), { size });

    await pressButton("Ana, ready");
    await pressButton(/^Course B,/);

    expect(getTile("Ana")).toHaveAccessibleName("Ana, running course B");
  });

  it.each([
    ["phone", PHONE],
    ["tablet", TABLET],
  ])("keeps the chosen partner when a %s rotates", async (_device, size) => {
    await openBoard(buildLesson(), { size });
    await pressButton("Ana, ready");
    await pressButton("Run with…");
    await pressButton("Run with Leo");

    act(() => setWindowSize({ width: size.height, height: size.width }));
    await pressButton(/^Course A,/);

    expect(getTile("Leo")).toHaveAccessibleName("Leo, running course A, with Ana");
  });

  it("drops a remembered partner with one tap", async () => {
    const platform = await openBoard(buildLesson(pairOut));
    await pressButton(/^Ana, running/);
    await advanceClock(platform, 1000);

    await pressButton("Ana, ready");
    await pressButton("Remove partner Leo");
    await pressButton(/^Course A,/);

    expect(getTile("Leo")).toHaveAccessibleName("Leo, ready");
  });

  it("is cancelled by Android's back button", async () => {
    const platform = await openBoard(buildLesson());
    await pressButton("Ana, ready");

    act(() => void platform.backButton.press());

    expect(getTile("Ana")).toHaveAccessibleName("Ana, ready");
  });
});

describe("finishing a run", () => {
  it("offers Undo for 10 seconds", async () => {
    const platform = await openBoard(buildLesson(anaOut));
    await pressButton(/^Ana, running/);

    await advanceClock(platform, 9999);
    expect(screen.getByText("Ana finished A · 4:21")).toBeOnTheScreen();

    await advanceClock(platform, 1);
    expect(screen.queryByLabelText("Undo")).toBeNull();
  });

  it("ignores a second tap within 1 second", async () => {
    const platform = await openBoard(buildLesson(anaOut));
    await pressButton(/^Ana, running/);
    await advanceClock(platform, 999);

    await pressButton("Ana, ready");

    expect(screen.queryByText("Choose a course")).toBeNull();
  });

  it("resumes a whole pair with one Undo", async () => {
    await openBoard(buildLesson(pairOut));
    await pressButton(/^Ana, running/);
    expect(getTile("Leo")).toHaveAccessibleName("Leo, ready");

    await pressButton("Undo");

    expect(getTile("Leo")).toHaveAccessibleName("Leo, running course A, with Ana");
  });

  it("works on a tablet while another runner is choosing", async () => {
    await openBoard(buildLesson(anaOut));
    await pressButton("Leo, ready");

    await pressButton(/^Ana, running/);

    expect(getTile("Ana")).toHaveAccessibleName("Ana, ready");
    expect(getTile("Leo")).toHaveAccessibleName("Leo, deciding");
  });

  it("plays the haptic only once the finish is in storage", async () => {
    const storage = createFaultyStorage(createMemoryStorage());
    const platform = await openBoard(buildLesson(anaOut), { adapters: { storage } });
    storage.fillDiskAfter(0);

    await pressButton(/^Ana, running/);
    expect(platform.output.haptics).toEqual([]);

    storage.freeDisk();
    await flushUpdates(10_000);
    expect(platform.output.haptics).toEqual(["success"]);
  });

  it("offers Undo after a run is voided from Still out on a phone", async () => {
    await openBoard(buildLesson(anaOut), { size: PHONE });
    await pressButton(/Show who is still out$/);
    await pressButton("Fix Ana, still out on course A");
    await pressButton(/^Void/);

    await pressButton("Undo");

    expect(getTile("Ana")).toHaveAccessibleName("Ana, running course A");
  });
});

describe("a runner who passes the threshold", () => {
  it("causes one vibration", async () => {
    const platform = await openBoard(buildLesson({ runs: [buildActiveRun(ANA, 300)] }));

    await advanceClock(platform, 1000);
    await advanceClock(platform, 60_000);

    expect(platform.output.haptics).toEqual(["warning"]);
  });

  it("is listed first in Still out", async () => {
    await openBoard(buildLesson({ runs: [buildActiveRun(ANA, 276), buildActiveRun(LEO, 434)] }));

    expect(screen.getByLabelText("Still out")).toHaveTextContent(/Leo\+2:14 over.*Anadue in 0:24/);
  });
});

describe("the session", () => {
  async function describeStoredEvent(writes, eventId) {
    const storage = createMemoryStorage(replayWrites(writes));
    const repository = await loadEventRepository({ storage, writeQueue: createWriteQueue() });
    const { config, records } = await repository.loadEvent(eventId);
    const hasActiveRun = records.some(({ run }) => run.status === "running");
    return `${config.event.status}, ${hasActiveRun ? "runners out" : "all back"}`;
  }

  it("shows the number of runs to check", async () => {
    await openBoard(buildLesson({ runs: [buildActiveRun(ANA, 10, { isAfterCutoff: true })] }));

    expect(screen.getByLabelText("1 run to check")).toBeOnTheScreen();
  });

  it("marks an active run late at the limit, and a runner who is back done", async () => {
    await openBoard(buildLesson({ ...anaOut, event: { sessionLimitSec: 540 } }));

    expect(getTile("Ana")).toHaveAccessibleName("Ana, running course A, late");
    expect(getTile("Leo")).toHaveAccessibleName("Leo, done");
  });

  it("offers more time when it is reopened after its limit", async () => {
    const event = { status: "closed", closedAt: TEST_NOW - 1000, sessionLimitSec: 540 };
    await openBoard(buildLesson({ event }));

    await pressButton("Reopen session");
    await pressButton("+5 min");

    expect(getTile("Leo")).toHaveAccessibleName("Leo, ready");
  });

  it("does not end until the teacher decides for each runner still out", async () => {
    await openBoard(buildLesson(anaOut));
    await pressButton("End session");

    await pressButton("End session");
    expect(screen.getByText("Choose what to record for 1 more runner.")).toBeOnTheScreen();

    await pressButton("Gave up", "radio");
    await pressButton("End session");
    expect(screen.getByLabelText("Just back")).toHaveTextContent(/Ana4:21Gave up/);
  });

  it("is never stored as ended with a runner still out, at whichever write the app stops", async () => {
    const lesson = createLiveLesson(TEST_NOW);
    const storage = createFaultyStorage(createMemoryStorage());
    await openBoard(lesson, { adapters: { storage } });
    const initialWriteCount = storage.writes.length;
    await pressButton("End session");
    fireEvent.press(screen.getAllByRole("radio", { name: "Gave up" })[0]);
    await pressButton("End session");

    const storedStates = new Set();
    for (let count = initialWriteCount; count <= storage.writes.length; count++) {
      storedStates.add(await describeStoredEvent(storage.writes.slice(0, count), lesson.event.id));
    }

    expect([...storedStates]).toEqual([
      "running, runners out",
      "running, all back",
      "closed, all back",
    ]);
  });

  it("keeps the screen awake until it ends", async () => {
    const platform = await openBoard(buildLesson());
    expect(platform.output.wakeLockCount).toBe(1);

    await pressButton("End session");
    await pressButton("End session");

    expect(platform.output.wakeLockCount).toBe(0);
  });

  it("restarts the decision clocks after a briefing", async () => {
    const platform = await openBoard(buildLesson());
    await advanceClock(platform, 90_000);

    await pressButton("More actions");
    await pressButton(/Restart decision clocks/);
    await pressButton("Ana, ready");

    expect(screen.getByText("Deciding 0:00")).toBeOnTheScreen();
  });

  it("starts a latecomer's decision clock on arrival", async () => {
    const runners = [ANA, { ...MIA, attendance: "absent", readySince: null }];
    const platform = await openBoard(buildLesson({ runners }));

    await pressButton("Mia, absent");
    await pressButton("Arrived");
    await advanceClock(platform, 7000);
    await pressButton("Mia, ready");

    expect(screen.getByText("Deciding 0:07")).toBeOnTheScreen();
  });
});

describe("a long list", () => {
  const data = generateEventData({
    seed: 1,
    now: TEST_NOW,
    status: "running",
    runnerCount: 200,
    runCount: 0,
    groups: ["6A", "6B"],
  });
  data.runners[199] = { ...data.runners[199], displayName: "Éloïse Quéré", group: "Guests" };

  it("finds a runner without regard to case or accents", async () => {
    await openBoard(data);
    expect(screen.queryByLabelText(/^Éloïse Quéré,/)).toBeNull();

    fireEvent.changeText(screen.getByLabelText("Search runners"), " quere ELOI");

    expect(getTile("Éloïse Quéré")).toBeOnTheScreen();
  });

  it("shows everyone again once the search is cleared", async () => {
    await openBoard(data);
    fireEvent.changeText(screen.getByLabelText("Search runners"), "xyz");

    await pressButton("Clear search");

    expect(getTile(data.runners[0].displayName)).toBeOnTheScreen();
  });

  it("closes the keyboard when a runner is tapped", async () => {
    await openBoard(data);
    const dismissSpy = jest.spyOn(Keyboard, "dismiss");

    fireEvent.press(getTile(data.runners[0].displayName));

    expect(dismissSpy).toHaveBeenCalledTimes(1);
    dismissSpy.mockRestore();
  });

  it("shows one group", async () => {
    await openBoard(data);

    await pressButton("Guests", "radio");

    expect(screen.getAllByLabelText(/, ready$/)).toHaveLength(1);
  });
});

describe("the work done", () => {
  const TILE_LABEL = /, (ready|absent|running course .*)$/;

  /** An element gets a new `props` object exactly when the component that owns it re-renders. */
  async function findRerendered(elements, update) {
    const propsBefore = elements.map((element) => element.props);
    await update();
    return elements.filter((element, index) => element.props !== propsBefore[index]);
  }

  it("drives all clocks from one timer", async () => {
    await openBoard(createLiveLesson(TEST_NOW));
    await pressButton("Back");
    const setIntervalSpy = jest.spyOn(globalThis, "setInterval");

    await pressButton(/^Timing/);

    expect(setIntervalSpy).toHaveBeenCalledTimes(1);
    setIntervalSpy.mockRestore();
  });

  it("re-renders only the clocks on a tick", async () => {
    const platform = await openBoard(buildLesson(anaOut));
    const elements = [...screen.UNSAFE_getAllByType(Text), ...screen.getAllByLabelText(TILE_LABEL)];

    const rerendered = await findRerendered(elements, () => advanceClock(platform, 1000));

    expect(rerendered.map((element) => element.props.children)).toEqual([
      "4:22",
      "0:01",
      "0:01",
      "10:01",
      "elapsed",
      "due in 0:38",
    ]);
  });

  it("re-renders no other row of Still out on a finish", async () => {
    await openBoard(
      buildLesson({ runs: [ANA, LEO, MIA].map((runner) => buildActiveRun(runner, 60)) }),
    );
    const rows = screen.getAllByLabelText(/^Fix (Leo|Mia), still out/);

    const rerendered = await findRerendered(rows, () => pressButton(/^Ana, running/));

    expect(rerendered).toEqual([]);
  });

  it("re-renders one tile on a finish", async () => {
    await openBoard(createLiveLesson(TEST_NOW));
    const tiles = screen.getAllByLabelText(TILE_LABEL);

    const rerendered = await findRerendered(tiles, () => pressButton(/^Sami Virtanen,/));

    expect(tiles).toHaveLength(30);
    expect(rerendered).toHaveLength(1);
  });

  it("does not tick under another screen", async () => {
    const platform = await openBoard(buildLesson(anaOut));
    const texts = screen.UNSAFE_getAllByType(Text);
    await pressButton("More actions");
    await pressButton("Attendance");

    expect(await findRerendered(texts, () => advanceClock(platform, 1000))).toHaveLength(0);
  });
});
