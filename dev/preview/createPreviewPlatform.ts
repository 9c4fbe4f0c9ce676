import {
  createFakeAdapters,
  createFakeLocalNetwork,
  createFixedHostDiscovery,
} from "@waypick/fakes";
import type { Platform } from "@waypick/mobile/src/platform";
import type { DiscoveredHost, KeyValueStorage } from "@waypick/platform";

import { BrowserDatePicker } from "./adapters/BrowserDatePicker";
import { BrowserStackView } from "./adapters/BrowserStackView";
import { browserFilePicker, browserFileSharing } from "./adapters/browserFiles";
import {
  browserClock,
  browserLifecycle,
  browserRandom,
  createBrowserDeviceInfo,
  getBrowserFontScale,
} from "./adapters/browserSystem";
import { injectFaults } from "./adapters/faultInjection";
import { DEFAULT_RELAY_PORT, type PreviewOptions } from "./previewOptions";
import { createRelayTcpServer } from "./relay/relayTcpServer";

const DEFAULT_HOSTS: DiscoveredHost[] = [
  { hostId: "preview", eventName: "Riverside Park · lesson 3", address: "127.0.0.1", port: 47800 },
];

export function createPreviewPlatform(
  deviceName: string,
  storage: KeyValueStorage,
  options: PreviewOptions,
): Platform {
  const { haptics, wakeLock, backButton, deepLinks } = createFakeAdapters(Date.now());
  const tcpServer = createRelayTcpServer(
    options.relayUrl ?? `ws://127.0.0.1:${DEFAULT_RELAY_PORT}`,
  );
  const fontScale = getBrowserFontScale();
  return {
    ...injectFaults({ storage, fileSharing: browserFileSharing, tcpServer }, options),
    haptics,
    wakeLock,
    backButton,
    deepLinks: { ...deepLinks, getInitialUrl: async () => options.initialUrl ?? null },
    clock: browserClock,
    random: browserRandom,
    lifecycle: browserLifecycle,
    deviceInfo: createBrowserDeviceInfo(deviceName),
    filePicker: browserFilePicker,
    clipboard: { setText: (text) => navigator.clipboard.writeText(text) },
    hostDiscovery: createFixedHostDiscovery(options.discoveredHosts ?? DEFAULT_HOSTS),
    localNetwork: createFakeLocalNetwork(options.network),
    DatePicker: BrowserDatePicker,
    StackView: BrowserStackView,
    useFontScale: () => fontScale,
  };
}
