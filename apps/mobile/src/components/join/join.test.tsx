import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  buildEvent,
  buildEventData,
  buildRun,
  buildRunner,
  createFakeAdapters,
  createFixedHostDiscovery,
  createMemoryStorage,
  createTestId,
  TEST_EVENT_ID,
} from "@waypick/fakes";
import { createNodeTcpServer } from "@waypick/fakes/node/nodeTcpServer";
import { writeEvents } from "@waypick/storage";

import { createServices } from "../../stores/createServices";
import {
  advanceClock,
  flushUpdates,
  pressButton,
  renderApp,
  TEST_NOW,
} from "../../testing/renderApp";

const LESSON = buildEventData({
  event: buildEvent({ startedAt: TEST_NOW - 60_000 }),
  runners: [
    buildRunner({ displayName: "=Ana", group: "6B" }),
    buildRunner({ id: createTestId(101), displayName: "Leo", group: "6C", order: 1 }),
    buildRunner({ id: createTestId(102), displayName: "Mia", group: "6C", order: 2 }),
  ],
  runs: [buildRun({ chosenAt: TEST_NOW - 60_000 })],
});

/** Real sockets need real time, so fake time moves by only 1 ms for each poll. */
async function waitUntil(isDone) {
  const deadline = jest.getRealSystemTime() + 30_000;
  while (!isDone()) {
    if (jest.getRealSystemTime() > deadline) throw new Error(`Timed out waiting for ${isDone}`);
    await flushUpdates(1);
  }
}

const waitForText = (text) => waitUntil(() => screen.queryAllByText(text).length > 0);

const hosts = [];

/** The production services of a teacher's device, on a free loopback port at each listen. */
async function startHost() {
  const adapters = {
    ...createFakeAdapters(TEST_NOW + 1),
    tcpServer: { listen: (_port, onConnection) => createNodeTcpServer().listen(0, onConnection) },
  };
  await writeEvents(adapters.storage, [LESSON]);
  const services = await createServices(adapters);
  const host = {
    ...services,
    getPort: () => services.hostingStore.getState().port,
    getCode: () => services.hostSession.store.getState().joinCode,
    getDevices: () => services.hostSession.store.getState().devicesByEventId[TEST_EVENT_ID],
    async setForeground(isForeground) {
      adapters.lifecycle.setForeground(isForeground);
      await waitUntil(() => (host.getPort() !== null) === isForeground);
    },
  };
  hosts.push(host);
  await services.hostSession.startHosting(TEST_EVENT_ID);
  await waitUntil(host.getPort);
  return host;
}

afterEach(async () => {
  for (const host of hosts.splice(0)) await host.setForeground(false);
});

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function renderJoinForm(adapters = {}) {
  const platform = await renderApp({ adapters });
  await pressButton("Join a session");
  return platform;
}

async function submitJoinForm(host, code = host.getCode()) {
  typeText("Host address", `127.0.0.1:${host.getPort()}`);
  typeText("Join code", code);
  await pressButton("Join");
  await waitUntil(() => screen.queryByText("Connecting…") === null);
}

async function renderSummary(adapters = {}) {
  const platform = await renderJoinForm(adapters);
  const host = await startHost();
  await submitJoinForm(host);
  return { platform, host };
}

async function renderBoard(adapters = {}) {
  const devices = await renderSummary(adapters);
  await pressButton("Open timing");
  return devices;
}

async function finishRunOffline(host) {
  await host.setForeground(false);
  await waitForText("Offline");
  await pressButton(/^=Ana, running/);
}

async function pressMenuItem(name) {
  await pressButton("More actions");
  await pressButton(name);
}

const getWrongCode = (host) => (host.getCode() === "0000" ? "0001" : "0000");
const hasTile = (name) => screen.queryByRole("button", { name: new RegExp(`^${name}, `) }) !== null;

describe("the join form", () => {
  it("is filled by a link that launches the app", async () => {
    const { deepLinks } = createFakeAdapters(TEST_NOW);
    const getInitialUrl = async () => "waypick://join?address=127.0.0.1%3A47801&code=0427";

    await renderApp({ adapters: { deepLinks: { ...deepLinks, getInitialUrl } } });

    expect(screen.getByLabelText("Host address")).toHaveDisplayValue("127.0.0.1:47801");
    expect(screen.getByLabelText("Join code")).toHaveDisplayValue("0427");
  });

  it("keeps the typed address when a link has only a code", async () => {
    const { deepLinks } = await renderJoinForm();
    typeText("Host address", "127.0.0.1");

    act(() => deepLinks.open("waypick://join?code=0427"));

    expect(screen.getByLabelText("Host address")).toHaveDisplayValue("127.0.0.1");
    expect(screen.getByLabelText("Join code")).toHaveDisplayValue("0427");
  });

  it("takes the address of a discovered host", async () => {
    const host = { hostId: "host", eventName: "Quarry", address: "127.0.0.1", port: 47801 };
    await renderJoinForm({ hostDiscovery: createFixedHostDiscovery([host]) });
    await flushUpdates(1);

    await pressButton(/Quarry/, "radio");

    expect(screen.getByLabelText("Host address")).toHaveDisplayValue("127.0.0.1:47801");
  });

  it("names each invalid field and keeps its text", async () => {
    await renderJoinForm();
    typeText("This device", " ");
    typeText("Host address", "127.0.0");

    await pressButton("Join");

    expect(screen.getByText(/^Give this device a name/)).toBeOnTheScreen();
    expect(screen.getByText(/^An address is four numbers/)).toBeOnTheScreen();
    expect(screen.getByText(/^Type the four digits/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Host address")).toHaveDisplayValue("127.0.0");
  });

  it("sends the typed device name to the host", async () => {
    await renderJoinForm();
    const host = await startHost();
    typeText("This device", " Finish line ");

    await submitJoinForm(host);

    expect(host.getDevices()).toMatchObject([{ name: "Finish line" }]);
  });

  it("says that a code is wrong", async () => {
    await renderJoinForm();
    const host = await startHost();

    await submitJoinForm(host, getWrongCode(host));

    expect(screen.getByText(/^That code is wrong/)).toBeOnTheScreen();
  });

  it("counts down the block after five wrong codes", async () => {
    const platform = await renderJoinForm();
    const host = await startHost();

    for (let count = 0; count < 5; count++) await submitJoinForm(host, getWrongCode(host));
    expect(screen.getByRole("button", { name: "Try again in 60 s" })).toBeDisabled();

    await advanceClock(platform, 60_000);
    expect(screen.getByRole("button", { name: "Join" })).toBeEnabled();
  });
});

describe("an unreadable joined session", () => {
  async function renderUnreadableSession() {
    const storage = createMemoryStorage();
    await storage.setItem(`joined/${TEST_EVENT_ID}/session`, "{");
    await renderApp({ adapters: { storage } });
    return storage;
  }

  it("is still listed after a restart", async () => {
    const storage = await renderUnreadableSession();

    screen.unmount();
    await renderApp({ adapters: { storage } });

    expect(screen.getByText("A joined session cannot be read")).toBeOnTheScreen();
  });

  it("is removed after a confirmation", async () => {
    const storage = await renderUnreadableSession();

    await pressButton("Remove from this device");
    await pressButton("Remove");

    expect((await storage.getAllKeys()).filter((key) => key.startsWith("joined/"))).toEqual([]);
  });
});

describe("the runner choice", () => {
  it("shows only the chosen group on the board", async () => {
    await renderSummary();

    await pressButton("Group 6C", "checkbox");
    await pressButton("Open timing");

    expect(["=Ana", "Leo", "Mia"].filter(hasTile)).toEqual(["Leo", "Mia"]);
  });

  it("needs at least one runner", async () => {
    await renderSummary();

    await pressButton("All", "checkbox");

    expect(screen.getByRole("button", { name: "Choose at least one runner" })).toBeDisabled();
  });
});

describe("a helper's board", () => {
  it("has no route to the results", async () => {
    await renderBoard();

    await pressButton("More actions");

    expect(screen.getByRole("button", { name: "Leave session" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Results/ })).toBeNull();
  });

  it("follows its host to a rediscovered address", async () => {
    const scan = jest.fn(() => () => {});
    const { host } = await renderBoard({ hostDiscovery: { scan } });
    await finishRunOffline(host);
    await host.setForeground(true);

    const discoveredHost = { hostId: host.deviceId, address: "127.0.0.1", port: host.getPort() };
    act(() => scan.mock.lastCall[0]([discoveredHost]));

    await waitForText("Synced");
    const hostEvent = await host.eventsStore.getState().openEvent(TEST_EVENT_ID);
    expect(hostEvent.store.getState().runs).toMatchObject([{ status: "finished" }]);
  });

  it("reconnects to a retyped address", async () => {
    const { host } = await renderBoard();
    await finishRunOffline(host);
    await host.setForeground(true);

    await pressMenuItem("Connection");
    typeText("Host address", `127,0,0,1:${host.getPort()}`);
    await pressButton("Reconnect");

    await waitForText("Synced");
    expect(screen.getByText(/^Connected to the teacher’s device/)).toBeOnTheScreen();
  });

  it("returns to the board after a removed device joins again", async () => {
    const { host } = await renderBoard();
    await act(() => host.hostSession.removeDevice(TEST_EVENT_ID, host.getDevices()[0].id));
    await waitForText("Options");

    await pressButton("Options");
    await pressButton("Join again");
    await submitJoinForm(host);

    expect(screen.getByRole("button", { name: "Synced" })).toBeOnTheScreen();
  });

  it("offers the pending runs as a file before they are discarded", async () => {
    const { host, platform } = await renderBoard();
    await finishRunOffline(host);

    await pressMenuItem("Leave session");
    await pressButton("Share unsent times");

    expect(screen.getByText("1 change has not been sent")).toBeOnTheScreen();
    expect(platform.output.textFiles[0].text.split("\r\n")).toEqual([
      "\ufeffRunner,Group,Course,Start,Finish,Run time (s),Status",
      `"'=Ana",6B,A,09:59:00,10:00:00,60,Finished`,
    ]);
  });

  it("removes the class list from the device on leaving", async () => {
    const { platform } = await renderBoard();

    await pressMenuItem("Leave session");
    await pressButton("Leave");

    const entries = await platform.storage.multiGet(await platform.storage.getAllKeys());
    expect(screen.getByText("No events yet")).toBeOnTheScreen();
    expect(JSON.stringify(entries)).not.toContain("Leo");
  });
});
