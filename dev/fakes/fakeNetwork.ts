import type {
  DiscoveredHost,
  HostDiscovery,
  LocalNetwork,
  LocalNetworkPermission,
  NetworkState,
} from "@waypick/platform";

export type NetworkConditions = NetworkState & { permission: LocalNetworkPermission };

export type FakeLocalNetwork = LocalNetwork & {
  setConditions(changes: Partial<NetworkConditions>): void;
  openSettingsCount: number;
};

export function createFakeLocalNetwork(
  overrides: Partial<NetworkConditions> = {},
): FakeLocalNetwork {
  const listeners = new Set<() => void>();
  const conditions: NetworkConditions = {
    isWifiConnected: true,
    address: "127.0.0.1",
    permission: "granted",
    ...overrides,
  };
  const network: FakeLocalNetwork = {
    openSettingsCount: 0,
    getState: async () => ({
      isWifiConnected: conditions.isWifiConnected,
      address: conditions.address,
    }),
    checkPermission: async () => conditions.permission,
    async openSettings() {
      network.openSettingsCount += 1;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConditions(changes) {
      Object.assign(conditions, changes);
      for (const listener of listeners) listener();
    },
  };
  return network;
}

/** Reports the same `hosts` to every scan, and publishes nothing. */
export function createFixedHostDiscovery(hosts: DiscoveredHost[]): HostDiscovery {
  return {
    publish: async () => () => {},
    scan(listener) {
      const timer = setTimeout(() => listener(hosts), 0);
      return () => clearTimeout(timer);
    },
  };
}
