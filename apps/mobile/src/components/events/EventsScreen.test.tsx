import { screen } from "@testing-library/react-native";
import {
  createFaultyStorage,
  createLiveLesson,
  createMemoryStorage,
  generateEventData,
} from "@waypick/fakes";
import { writeEvents } from "@waypick/storage";

import {
  advanceClock,
  flushUpdates,
  pressButton,
  renderApp,
  TEST_NOW,
} from "../../testing/renderApp";
import { readStoredEvents } from "../../testing/storedEvents";

const WEEK_MS = 7 * 24 * 3_600_000;

function generateLesson(seed, name) {
  return generateEventData({
    seed,
    now: TEST_NOW - WEEK_MS,
    runnerCount: 3,
    eventOverrides: { name },
  });
}

const lesson = generateLesson(1, "Quarry");
const otherLesson = generateLesson(2, "Forest");

async function chooseMenuAction(eventName, actionName) {
  await pressButton(`Actions for ${eventName}`);
  await pressButton(actionName);
}

describe("on a fresh install", () => {
  it("shows the empty state", async () => {
    await renderApp();

    expect(screen.getByText("No events yet")).toBeOnTheScreen();
  });

  it.each(["New event", "Create"])("opens setup from %s", async (buttonName) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen.getByRole("tab", { name: /Runners/ })).toBeOnTheScreen();
  });

  it("opens the help of the events list", async () => {
    await renderApp();

    await pressButton("Help");

    expect(screen.getByText("One event for each lesson")).toBeOnTheScreen();
  });
});

it("labels an event with its name, date, runner count and status", async () => {
  await renderApp({ events: [lesson] });

  expect(
    screen.getByRole("button", { name: "Quarry, Tue 5 Jan · 3 runners, Closed" }),
  ).toBeOnTheScreen();
});

it("counts down a running event, and shows how many runners are out", async () => {
  const platform = await renderApp({ events: [createLiveLesson(TEST_NOW)] });

  await advanceClock(platform, 40_000);

  expect(screen.getByText("12:00")).toBeOnTheScreen();
  expect(screen.getByText("18")).toBeOnTheScreen();
});

it("offers Back while an event is loading", async () => {
  const { storage } = await renderApp({ events: [lesson] });
  storage.multiGet = () => new Promise(() => {});

  await pressButton(/^Quarry, /);

  expect(screen.getByLabelText("Loading…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Back" })).toBeOnTheScreen();
});

it("duplicates an event with runs as a draft of today, with its runners and no runs", async () => {
  const { storage } = await renderApp({ events: [lesson] });

  await chooseMenuAction("Quarry", /^Duplicate/);
  await pressButton("Duplicate");

  const copy = (await readStoredEvents({ storage })).find(({ event }) => event.sourceEventId);
  expect(lesson.runs).not.toEqual([]);
  expect(copy.runs).toEqual([]);
  expect(copy.event).toMatchObject({ name: "Quarry", status: "draft", date: "2027-01-12" });
  expect(copy.runners).toMatchObject(
    lesson.runners.map(({ displayName }) => ({ displayName, readySince: null })),
  );
});

describe("deleting", () => {
  it("returns to the empty state after the last event", async () => {
    const { storage } = await renderApp({ events: [lesson] });

    await chooseMenuAction("Quarry", "Delete");
    await pressButton("Delete");

    expect(screen.getByText("No events yet")).toBeOnTheScreen();
    expect([...storage.entries].join()).not.toContain(lesson.event.id);
  });

  it("keeps the event when it is cancelled", async () => {
    const { storage } = await renderApp({ events: [lesson] });

    await chooseMenuAction("Quarry", "Delete");
    await pressButton("Cancel");

    expect(await readStoredEvents({ storage })).toHaveLength(1);
  });

  it("warns about a helper that is offline", async () => {
    const storage = createMemoryStorage();
    await writeEvents(storage, [lesson]);
    const device = { id: "a", name: "Tablet 3", sessionToken: "t", lastSeenAt: 0, pendingCount: 0 };
    const devicesText = JSON.stringify({ formatVersion: 1, data: [device] });
    storage.entries.set(`event/${lesson.event.id}/devices`, devicesText);
    await renderApp({ adapters: { storage } });

    await chooseMenuAction("Quarry", "Delete");

    expect(screen.getByText(/Tablet 3 is offline/)).toBeOnTheScreen();
  });
});

it("shows Not saved on a full disk until a retry stores the change", async () => {
  const storage = createFaultyStorage(createMemoryStorage());
  await renderApp({ events: [lesson], adapters: { storage } });
  storage.fillDiskAfter(0);

  await chooseMenuAction("Quarry", /^Duplicate/);
  await pressButton("Duplicate");
  await flushUpdates(10_000);
  expect(screen.getByText("Not saved")).toBeOnTheScreen();

  storage.freeDisk();
  await flushUpdates(2000);
  expect(screen.queryByText("Not saved")).toBeNull();
  expect(await readStoredEvents({ storage })).toHaveLength(2);
});

describe("an event with a corrupted value", () => {
  const corruptedKey = `event/${lesson.event.id}/runs/0`;

  async function openCorruptedEvent() {
    const platform = await renderApp({ events: [lesson, otherLesson] });
    platform.storage.entries.set(corruptedKey, "{damaged");
    await pressButton(/^Quarry, /);
    return platform;
  }

  it("is listed as unreadable, while the other events open", async () => {
    await openCorruptedEvent();

    await pressButton("Back");
    expect(screen.getByRole("button", { name: /^Quarry, .*Unreadable$/ })).toBeOnTheScreen();

    await pressButton(/^Forest, /);
    expect(screen.getByRole("button", { name: "Results" })).toBeOnTheScreen();
  });

  it("shares its raw data", async () => {
    const { output } = await openCorruptedEvent();

    await pressButton("Share raw data");

    expect(JSON.parse(output.textFiles[0].text)[corruptedKey]).toBe("{damaged");
  });

  it("can be deleted", async () => {
    const { storage } = await openCorruptedEvent();

    await pressButton("Delete");
    await pressButton("Delete");

    expect(screen.getByRole("button", { name: /^Forest, / })).toBeOnTheScreen();
    expect(storage.entries.has(corruptedKey)).toBe(false);
  });
});
