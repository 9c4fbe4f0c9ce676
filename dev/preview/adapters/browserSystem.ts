import appPackage from "@waypick/mobile/package.json";
import type { AppLifecycle, Clock, DeviceInfo, RandomSource } from "@waypick/platform";

import { CLOCK_OFFSET_KEY } from "../previewOptions";

const getClockOffsetMs = (): number => Number(localStorage.getItem(CLOCK_OFFSET_KEY));

export const browserClock: Clock = {
  getWallTimeMs: () => Date.now() + getClockOffsetMs(),
  // Derived from wall time: a tab has no background state in which to discard a baseline, so
  // performance.now() stopping while the computer sleeps would read as a clock change.
  getMonotonicTimeMs: () => browserClock.getWallTimeMs(),
};

export const browserRandom: RandomSource = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};

/** A hidden tab stays in the foreground, so that it keeps hosting while another tab is in use. */
export const browserLifecycle: AppLifecycle = {
  isForeground: () => true,
  subscribe: () => () => {},
};

export function createBrowserDeviceInfo(deviceName: string): DeviceInfo {
  return {
    appVersion: appPackage.version,
    defaultDeviceName: deviceName,
    getLocale: () => ({
      languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
      decimalSeparator: (1.5).toLocaleString(navigator.language).includes(",") ? "," : ".",
    }),
  };
}

/** Font sizes are in rem, so the root font size stands for a phone's text size setting. */
export function getBrowserFontScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
}
