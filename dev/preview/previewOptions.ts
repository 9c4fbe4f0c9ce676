import type { EventData } from "@waypick/domain";
import type { NetworkConditions } from "@waypick/fakes";
import type { DiscoveredHost } from "@waypick/platform";

type Fault = "fails" | "hangs";

/** Conditions that a test sets on `window.previewOptions`. Fault switches can change at any time. */
export type PreviewOptions = {
  /** Written to storage only while it is empty, so that a reload keeps later changes. */
  events?: EventData[];
  /** Raw storage values, written after `events`. */
  storageEntries?: [string, string][];
  relayUrl?: string;
  network?: Partial<NetworkConditions>;
  discoveredHosts?: DiscoveredHost[];
  initialUrl?: string;
  readFault?: Fault;
  writeFault?: Fault;
  sharingFault?: Fault | "unavailable";
  listenFault?: Fault;
};

export const DEFAULT_RELAY_PORT = 8091;

/** The `localStorage` key of an offset in milliseconds that moves both clocks forward. */
export const CLOCK_OFFSET_KEY = "clockOffsetMs";

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
  }
}
