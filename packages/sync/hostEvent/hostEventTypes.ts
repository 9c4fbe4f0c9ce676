import type { EventConfig, EventData } from "@waypick/domain";
import type { Unsubscribe } from "@waypick/platform";
import type { HostRunRecord } from "@waypick/storage";

import type { TimingSession } from "../timingSession";

export type HostEventState = EventData & {
  recordsByRunId: ReadonlyMap<string, HostRunRecord>;
};

export type HostEventWrite =
  { type: "config"; config: EventConfig } | { type: "runs"; records: readonly HostRunRecord[] };

/**
 * One open event on the teacher's device. Screens and the host session share one instance.
 * Each commit updates `store` synchronously and resolves once the change is in storage.
 */
export type HostEvent = TimingSession<HostEventState> & {
  commitConfig(config: EventConfig): Promise<void>;
  commitRunRecords(records: readonly HostRunRecord[]): Promise<void>;
  /** Resolves once every commit made before this call is in storage. */
  waitForWrites(): Promise<void>;
  /** Reports each commit after it reaches storage, in commit order. */
  subscribeToWrites(listener: (write: HostEventWrite) => void): Unsubscribe;
};
