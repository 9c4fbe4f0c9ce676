export type Unsubscribe = () => void;

export type Clock = {
  /** Epoch milliseconds. Jumps when the user or the network sets the device's clock. */
  getWallTimeMs(): number;
  /** Milliseconds from an arbitrary origin. Never jumps, but stops while the device sleeps. */
  getMonotonicTimeMs(): number;
};

export type RandomSource = {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
};

export type AppLifecycle = {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type DeviceLocale = {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[];
  decimalSeparator: "." | ",";
};

export type DeviceInfo = {
  appVersion: string;
  defaultDeviceName: string | null;
  getLocale(): DeviceLocale;
};

export type HapticPattern = "tap" | "success" | "warning";

export type Haptics = {
  play(pattern: HapticPattern): void;
};

export type WakeLock = {
  /** Keeps the screen on until every acquired lock is released. Returns the release function. */
  acquire(): () => void;
};

export type DeepLinks = {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
};

export type BackButton = {
  /** Until it unsubscribes, the latest listener receives Android's back button instead of navigation. */
  subscribe(listener: () => void): Unsubscribe;
};
