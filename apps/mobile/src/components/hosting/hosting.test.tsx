import { act, screen } from "@testing-library/react-native";
import { buildEvent, buildEventData, createFakeLocalNetwork, createTestId } from "@waypick/fakes";

import { flushUpdates, pressButton, renderApp } from "../../testing/renderApp";

function createNetworkAdapters(busyPorts = new Set()) {
  const openPorts = new Set();
  const advertisements = new Set();
  const tcpServer = {
    failListener: () => {},
    async listen(port, _onConnection, onFailure) {
      if (busyPorts.has(port)) throw new Error("bind failed");
      openPorts.add(port);
      tcpServer.failListener = () => {
        openPorts.delete(port);
        onFailure();
      };
      return { port, close: async () => openPorts.delete(port) };
    },
  };
  const hostDiscovery = {
    async publish(advertisement) {
      advertisements.add(advertisement);
      return () => advertisements.delete(advertisement);
    },
  };
  return { tcpServer, hostDiscovery, openPorts, advertisements };
}

const openDashboard = (eventName = "Riverside Park") => pressButton(new RegExp(`^${eventName}, `));
const toggleHosting = () => pressButton("Start hosting", "switch");
const getJoinCode = () => screen.getByTestId("join-code").props.children;

async function renderHosting(adapters = {}, events = [buildEventData()]) {
  const platform = await renderApp({
    events,
    adapters: { ...createNetworkAdapters(), ...adapters },
  });
  await openDashboard();
  await toggleHosting();
  return platform;
}

async function restartApp({ storage }) {
  screen.unmount();
  return renderApp({ adapters: { ...createNetworkAdapters(), storage } });
}

async function setForeground(platform, isForeground) {
  act(() => platform.lifecycle.setForeground(isForeground));
  await flushUpdates();
}

it("shows the address, a four-digit code and a QR code", async () => {
  await renderHosting();

  expect(screen.getByTestId("host-address")).toHaveTextContent("127.0.0.1");
  expect(getJoinCode()).toMatch(/^\d{4}$/);
  expect(screen.getByRole("img", { name: "QR code to join this session" })).toBeOnTheScreen();
});

it("advertises the event without its code", async () => {
  const { advertisements } = await renderHosting();

  expect([...advertisements]).toEqual([
    { hostId: expect.any(String), eventName: "Riverside Park", port: 47800 },
  ]);
});

it("shows a port other than the default in the address", async () => {
  await renderHosting(createNetworkAdapters(new Set([47800])));

  expect(screen.getByTestId("host-address")).toHaveTextContent("127.0.0.1:47801");
});

it("replaces the code on request", async () => {
  await renderHosting();
  const firstCode = getJoinCode();

  await pressButton("New code");

  expect(getJoinCode()).not.toBe(firstCode);
});

it("holds the port, the advertisement and a wake lock only while hosting", async () => {
  const { openPorts, advertisements, output } = await renderHosting();
  expect([openPorts.size, advertisements.size, output.wakeLockCount]).toEqual([1, 1, 1]);

  await toggleHosting();

  expect([openPorts.size, advertisements.size, output.wakeLockCount]).toEqual([0, 0, 0]);
});

it("stops listening in the background and listens again on return", async () => {
  const platform = await renderHosting();

  await setForeground(platform, false);
  expect([platform.openPorts.size, platform.advertisements.size]).toEqual([0, 0]);

  await setForeground(platform, true);
  expect([platform.openPorts.size, platform.advertisements.size]).toEqual([1, 1]);
});

it("binds the port again after the listener fails in the foreground", async () => {
  const { tcpServer, openPorts, output } = await renderHosting();

  tcpServer.failListener();
  await flushUpdates(1000);

  expect([...openPorts]).toEqual([47800]);
  expect(output.wakeLockCount).toBe(1);
});

it("resumes after a restart with the same port and code", async () => {
  const platform = await renderHosting(createNetworkAdapters(new Set([47800])));
  const code = getJoinCode();

  const { openPorts } = await restartApp(platform);
  await openDashboard();

  expect([...openPorts]).toEqual([47801]);
  expect(getJoinCode()).toBe(code);
});

it("offers a retry when no port can be bound", async () => {
  const busyPorts = new Set(Array.from({ length: 20 }, (_, index) => 47800 + index));
  const { openPorts } = await renderHosting(createNetworkAdapters(busyPorts));
  expect(screen.getByText("Hosting could not start")).toBeOnTheScreen();

  busyPorts.clear();
  await pressButton("Try again");

  expect([...openPorts]).toEqual([47800]);
});

it("keeps the port when hosting moves to another event", async () => {
  const otherEvent = buildEvent({ id: createTestId(2), name: "Quarry" });
  const events = [
    buildEventData(),
    buildEventData({ event: otherEvent, runners: [], courses: [] }),
  ];
  const { openPorts, advertisements } = await renderHosting({}, events);
  await pressButton("Back");
  await openDashboard("Quarry");
  expect(screen.getByText(/You are hosting “Riverside Park”/)).toBeOnTheScreen();

  await toggleHosting();

  expect([...openPorts]).toEqual([47800]);
  expect([...advertisements]).toMatchObject([{ eventName: "Quarry" }]);
});

it("stops hosting an event that is deleted", async () => {
  const { openPorts } = await renderHosting();
  await pressButton("Back");

  await pressButton("Actions for Riverside Park");
  await pressButton(/^Delete/);
  await pressButton(/^Delete/);

  expect(openPorts.size).toBe(0);
});

it("follows a change of the device's address", async () => {
  const { localNetwork } = await renderHosting();

  localNetwork.setConditions({ address: "127.0.0.2" });
  await flushUpdates();

  expect(screen.getByTestId("host-address")).toHaveTextContent("127.0.0.2");
});

it("advertises anew after a change of the device's address", async () => {
  const { localNetwork, advertisements } = await renderHosting();
  const [firstAdvertisement] = advertisements;

  localNetwork.setConditions({ address: "127.0.0.2" });
  await flushUpdates();

  expect(advertisements.size).toBe(1);
  expect(advertisements.has(firstAdvertisement)).toBe(false);
});

it("keeps listening without Wi-Fi, because the device may be the hotspot", async () => {
  const localNetwork = createFakeLocalNetwork({ isWifiConnected: false, address: null });

  const { openPorts } = await renderHosting({ localNetwork });

  expect(screen.getByText("No Wi-Fi")).toBeOnTheScreen();
  expect(openPorts.size).toBe(1);
});

describe("the local network permission", () => {
  it("is not requested for solo use", async () => {
    const localNetwork = { ...createFakeLocalNetwork(), checkPermission: jest.fn() };
    await renderApp({ events: [buildEventData()], adapters: { localNetwork } });

    await openDashboard();

    expect(localNetwork.checkPermission).not.toHaveBeenCalled();
  });

  it("links to the system settings when denied", async () => {
    const localNetwork = createFakeLocalNetwork({ permission: "denied" });
    await renderHosting({ localNetwork });

    await pressButton("Open Settings");

    expect(localNetwork.openSettingsCount).toBe(1);
  });

  it("is checked again until it is granted", async () => {
    const localNetwork = createFakeLocalNetwork({ permission: "denied" });
    await renderHosting({ localNetwork });

    localNetwork.setConditions({ permission: "granted" });
    await flushUpdates(2000);

    expect(screen.queryByText("Local network access is off")).toBeNull();
  });
});
