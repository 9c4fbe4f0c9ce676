import { DeviceEventEmitter, NativeModules } from "react-native";

const nativeModule = {
  scan: jest.fn(),
  stop: jest.fn(),
  registerService: jest.fn(),
  unregisterService: jest.fn(),
};
NativeModules.RNZeroconf = nativeModule;
const { createHostDiscovery } = require("./hostDiscovery");

const ADVERTISEMENT = { hostId: "0a1b2c3d-host", eventName: "Riverside Park", port: 47800 };

function startScan() {
  const listener = jest.fn();
  const stopScan = createHostDiscovery().scan(listener);
  const scanId = nativeModule.scan.mock.lastCall[0];
  const resolveService = (overrides = {}) =>
    DeviceEventEmitter.emit("RNZeroconfResolved", {
      scanId,
      name: "Waypick 0a1b2c3d",
      port: 47800,
      addresses: ["::1", "127.0.0.2"],
      txt: { hostId: "0a1b2c3d-host", eventName: "Riverside Park" },
      ...overrides,
    });
  return { listener, stopScan, scanId, resolveService };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

beforeEach(() => jest.resetAllMocks());

describe("publish", () => {
  it("advertises only the host id and the event name", async () => {
    await createHostDiscovery().publish(ADVERTISEMENT);

    expect(nativeModule.registerService.mock.lastCall.slice(0, 6)).toEqual([
      "waypick",
      "tcp",
      "local.",
      "Waypick 0a1b2c3d",
      47800,
      [
        ["hostId", "0a1b2c3d-host"],
        ["eventName", "Riverside Park"],
      ],
    ]);
  });

  it("resolves while the native call hangs", async () => {
    nativeModule.registerService.mockReturnValue(new Promise(() => {}));

    await expect(createHostDiscovery().publish(ADVERTISEMENT)).resolves.toBeInstanceOf(Function);
  });

  it("withdraws the service under the name that the system gave it", async () => {
    nativeModule.registerService.mockResolvedValue({ name: "Waypick 0a1b2c3d (2)" });
    const withdraw = await createHostDiscovery().publish(ADVERTISEMENT);

    withdraw();
    await flushPromises();

    expect(nativeModule.unregisterService.mock.lastCall[0]).toBe("Waypick 0a1b2c3d (2)");
  });

  it("has nothing to withdraw after a failure", async () => {
    nativeModule.registerService.mockRejectedValue(new Error("denied"));
    const withdraw = await createHostDiscovery().publish(ADVERTISEMENT);

    withdraw();
    await flushPromises();

    expect(nativeModule.unregisterService).not.toHaveBeenCalled();
  });
});

describe("scan", () => {
  it("lists a resolved host with its IPv4 address", () => {
    const { listener, resolveService } = startScan();

    resolveService();

    expect(listener).toHaveBeenLastCalledWith([{ ...ADVERTISEMENT, address: "127.0.0.2" }]);
  });

  it("ignores the permission check's probe service", () => {
    const { listener, resolveService } = startScan();

    resolveService({ name: "rnzeroconf-1f2e", txt: {} });

    expect(listener).not.toHaveBeenCalled();
  });

  it("lists a republished host once, with its latest port", () => {
    const { listener, resolveService } = startScan();

    resolveService();
    resolveService({ name: "Waypick 0a1b2c3d (2)", port: 47801 });

    expect(listener).toHaveBeenLastCalledWith([expect.objectContaining({ port: 47801 })]);
  });

  it("drops a removed host", () => {
    const { listener, resolveService, scanId } = startScan();
    resolveService();

    DeviceEventEmitter.emit("RNZeroconfRemove", { scanId, name: "Waypick 0a1b2c3d" });

    expect(listener).toHaveBeenLastCalledWith([]);
  });

  it("stops the native scan and reports nothing more", () => {
    const { listener, resolveService, stopScan, scanId } = startScan();

    stopScan();
    resolveService();

    expect(nativeModule.stop.mock.lastCall[0]).toBe(scanId);
    expect(listener).not.toHaveBeenCalled();
  });
});
