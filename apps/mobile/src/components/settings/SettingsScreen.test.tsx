import { fireEvent, screen } from "@testing-library/react-native";
import { createFaultyStorage, createMemoryStorage, generateEventData } from "@waypick/fakes";
import { createBackupText, createEventSnapshot } from "@waypick/storage";

import { flushUpdates, pressButton, renderApp, TEST_NOW } from "../../testing/renderApp";

const events = ["Quarry", "Forest"].map((name, seed) =>
  generateEventData({ seed, now: TEST_NOW, runnerCount: 2, runCount: 2, eventOverrides: { name } }),
);
const backupText = createBackupText(events.map(createEventSnapshot), TEST_NOW).value;

async function openSettings(options = {}) {
  const platform = await renderApp(options);
  await pressButton("Settings");
  return platform;
}

async function restartApp({ storage }) {
  screen.unmount();
  await renderApp({ adapters: { storage } });
}

async function pickBackup(text, { events = [], storage = createMemoryStorage() } = {}) {
  const file = { fileName: "backup.json", byteCount: text.length, readText: async () => text };
  await openSettings({ events, adapters: { storage, filePicker: { pickFile: async () => file } } });
  const entriesBefore = await storage.multiGet(await storage.getAllKeys());
  await pressButton(/^Restore a backup/);
  return entriesBefore;
}

async function typeDeviceName(text) {
  fireEvent.changeText(screen.getByLabelText("Device name"), text);
  await flushUpdates();
}

it("keeps the chosen language after a restart", async () => {
  const platform = await openSettings();

  await pressButton("Français", "radio");
  await restartApp(platform);

  expect(screen.getByText("Aucune séance pour l’instant")).toBeOnTheScreen();
});

it("keeps the trimmed device name after a restart", async () => {
  const platform = await openSettings();

  await typeDeviceName("  Finish table ");
  await restartApp(platform);
  await pressButton("Settings");

  expect(screen.getByLabelText("Device name")).toHaveDisplayValue("Finish table");
});

it.each([
  [" ", "Enter a name for this device."],
  ["a".repeat(41), "Use 40 characters at most."],
])("refuses the device name %j", async (text, expectedError) => {
  const { storage } = await openSettings();

  await typeDeviceName(text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(storage.entries.has("settings")).toBe(false);
});

describe("backup", () => {
  it("shares only the checked events", async () => {
    const { output } = await openSettings({ events });
    await pressButton(/^Back up events/);

    await pressButton(/^Quarry/, "checkbox");
    await pressButton("Back up 1 event");

    expect(JSON.parse(output.textFiles[0].text).events).toMatchObject([
      { config: { event: { name: "Forest" } } },
    ]);
  });

  it("names an unreadable event, then offers the others", async () => {
    const { output, storage } = await openSettings({ events });
    storage.entries.set(`event/${events[0].event.id}/config`, "{damaged");
    await pressButton(/^Back up events/);

    await pressButton("Back up 2 events");

    expect(screen.getByText(/“Quarry” is damaged/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Back up 1 event" })).toBeEnabled();
    expect(output.textFiles).toEqual([]);
  });
});

describe("restore", () => {
  it("writes nothing before the preview is confirmed", async () => {
    const storage = createMemoryStorage();

    const entriesBefore = await pickBackup(backupText, { events: [events[0]], storage });

    expect(screen.getByText("Already here")).toBeOnTheScreen();
    expect([...storage.entries]).toEqual(entriesBefore);
  });

  it("adds the new events to the list", async () => {
    await pickBackup(backupText, { events: [events[0]] });

    await pressButton("Add 1 event");
    await pressButton("Back");

    expect(screen.getAllByRole("button", { name: /^(Quarry|Forest), / })).toHaveLength(2);
  });

  it("names the cause when the file is truncated", async () => {
    await pickBackup(backupText.slice(0, 500));

    expect(screen.getByText(/This backup is incomplete/)).toBeOnTheScreen();
  });

  it("says how many events fitted on a full disk", async () => {
    const storage = createFaultyStorage(createMemoryStorage());
    await pickBackup(backupText, { storage });
    storage.fillDiskAfter(4);

    await pressButton("Add 2 events");

    expect(screen.getByText(/ran out of space after 1 of 2/)).toBeOnTheScreen();
  });
});
