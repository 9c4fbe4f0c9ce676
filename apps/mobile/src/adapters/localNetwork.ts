import type { LocalNetwork } from "@waypick/platform";
import {
  addNetworkStateListener,
  getIpAddressAsync,
  getNetworkStateAsync,
  NetworkStateType,
} from "expo-network";
import { Linking } from "react-native";
import Zeroconf from "react-native-zeroconf";

// What expo-network reports without Wi-Fi, or on a device that is itself the hotspot.
const UNUSABLE_ADDRESS_PATTERN = /^(0\.|169\.254\.)/;

export function createLocalNetwork(): LocalNetwork {
  const zeroconf = new Zeroconf();

  return {
    async getState() {
      const [{ type }, address] = await Promise.all([
        getNetworkStateAsync(),
        getIpAddressAsync().catch(() => null),
      ]);
      const isUsable = address !== null && !UNUSABLE_ADDRESS_PATTERN.test(address);
      return {
        // Android reports the default route, which is cellular on a Wi-Fi network with no internet.
        isWifiConnected: type === NetworkStateType.WIFI || isUsable,
        address: isUsable ? address : null,
      };
    },
    subscribe(onChange) {
      const subscription = addNetworkStateListener(() => onChange());
      return () => subscription.remove();
    },
    // The Android manifest declares no local network permission, so there is none to request.
    checkPermission: () =>
      zeroconf.checkLocalNetworkAccess({ request: false }).catch(() => "unknown"),
    openSettings: () => Linking.openSettings(),
  };
}
