import type { BoardData, RunChange } from "@waypick/domain";
import type { StoreApi } from "zustand/vanilla";

export type ReadonlyStore<TState> = Pick<
  StoreApi<TState>,
  "getState" | "getInitialState" | "subscribe"
>;

/**
 * What the timing board needs from a teacher's event or a helper's joined event.
 * State updates are immutable, and records that did not change keep their identity.
 */
export type TimingSession<TState extends BoardData = BoardData> = {
  store: ReadonlyStore<TState>;
  deviceId: string;
  /** The current instant in host time, as integer epoch milliseconds. */
  getTimeMs(): number;
  /**
   * Applies `changes` to `store` synchronously, then resolves once they are in storage.
   * Never rejects: a failed write is retried.
   */
  commitRunChanges(changes: readonly RunChange[]): Promise<void>;
};
