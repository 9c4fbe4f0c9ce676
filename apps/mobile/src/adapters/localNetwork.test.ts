import { getIpAddressAsync, getNetworkStateAsync } from "expo-network";
import { NativeModules } from "react-native";

jest.mock("expo-network", () => ({
  NetworkStateType: { WIFI: "WIFI" },
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
const checkLocalNetworkAccess = jest.fn();
NativeModules.RNZeroconf = { checkLocalNetworkAccess };
const { createLocalNetwork } = require("./localNetwork");

it.each([
  ["WIFI", "192.0.2.24", { isWifiConnected: true, address: "192.0.2.24" }],
  ["WIFI", "169.254.3.7", { isWifiConnected: true, address: null }],
  ["CELLULAR", "192.0.2.24", { isWifiConnected: true, address: "192.0.2.24" }],
  ["CELLULAR", "0.0.0.0", { isWifiConnected: false, address: null }],
])("reads a %s network with address %s", async (type, address, expectedState) => {
  getNetworkStateAsync.mockResolvedValue({ type });
  getIpAddressAsync.mockResolvedValue(address);

  expect(await createLocalNetwork().getState()).toEqual(expectedState);
});

it("reports no address when the lookup fails", async () => {
  getNetworkStateAsync.mockResolvedValue({ type: "WIFI" });
  getIpAddressAsync.mockRejectedValue(new Error("No network interfaces"));

  expect((await createLocalNetwork().getState()).address).toBeNull();
});

it("reports a denied permission", async () => {
  checkLocalNetworkAccess.mockResolvedValue("denied");

  expect(await createLocalNetwork().checkPermission()).toBe("denied");
});

it("reports an unknown permission when the check fails", async () => {
  checkLocalNetworkAccess.mockRejectedValue(new Error("NSBonjourServices is missing"));

  expect(await createLocalNetwork().checkPermission()).toBe("unknown");
});
