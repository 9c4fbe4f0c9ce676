import type {
  Adapters,
  BackButton,
  DeepLinks,
  HapticPattern,
  HtmlDocument,
  TextFile,
} from "@waypick/platform";

import { createFakeClock, type FakeClock } from "./fakeClock";
import { createFakeLifecycle, type FakeLifecycle } from "./fakeLifecycle";
import {
  createFakeLocalNetwork,
  createFixedHostDiscovery,
  type FakeLocalNetwork,
} from "./fakeNetwork";
import { createMemoryStorage, type MemoryStorage } from "./memoryStorage";
import { createSeededRandom } from "./seededRandom";

/** What the app sent to the device, for a test to assert on. */
type AdapterOutput = {
  haptics: HapticPattern[];
  textFiles: TextFile[];
  pdfs: HtmlDocument[];
  clipboardText: string | null;
  wakeLockCount: number;
};

type FakeBackButton = BackButton & { press(): void };
type FakeDeepLinks = DeepLinks & { open(url: string): void };

export type FakeAdapters = Adapters & {
  storage: MemoryStorage;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  localNetwork: FakeLocalNetwork;
  backButton: FakeBackButton;
  deepLinks: FakeDeepLinks;
  output: AdapterOutput;
};

function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    press: () => [...listeners].at(-1)?.(),
  };
}

function createFakeDeepLinks(): FakeDeepLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: async () => null,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    open(url) {
      for (const listener of listeners) listener(url);
    },
  };
}

/** A complete in-memory device whose wall clock starts at `now`. */
export function createFakeAdapters(now: number): FakeAdapters {
  const output: AdapterOutput = {
    haptics: [],
    textFiles: [],
    pdfs: [],
    clipboardText: null,
    wakeLockCount: 0,
  };
  return {
    output,
    storage: createMemoryStorage(),
    clock: createFakeClock(now),
    random: createSeededRandom(now),
    lifecycle: createFakeLifecycle(),
    localNetwork: createFakeLocalNetwork(),
    hostDiscovery: createFixedHostDiscovery([]),
    backButton: createFakeBackButton(),
    deepLinks: createFakeDeepLinks(),
    deviceInfo: {
      appVersion: "1.0.0",
      defaultDeviceName: "Tablet",
      getLocale: () => ({ languageCodes: ["en"], decimalSeparator: "." }),
    },
    haptics: { play: (pattern) => void output.haptics.push(pattern) },
    wakeLock: {
      acquire() {
        output.wakeLockCount += 1;
        return () => {
          output.wakeLockCount -= 1;
        };
      },
    },
    fileSharing: {
      isAvailable: async () => true,
      shareTextFile: async (file) => void output.textFiles.push(file),
      sharePdf: async (document) => void output.pdfs.push(document),
    },
    filePicker: { pickFile: async () => null },
    clipboard: {
      async setText(text) {
        output.clipboardText = text;
      },
    },
    tcpServer: { listen: async (port) => ({ port, close: async () => {} }) },
  };
}
