import type { BoardData, Result, Run } from "@waypick/domain";

import type { ReadonlyStore, TimingSession } from "../timingSession";

export type HostAddress = { host: string; port: number };

export type JoinRefusal =
  | { reason: "blocked"; retryInSec: number }
  | {
      reason:
        | "invalidCode"
        | "invalidToken"
        | "attemptLimitExceeded"
        | "invalidMessage"
        | "versionMismatch"
        | "unreachable"
        | "timeout";
    };

/**
 * `connecting` covers the first attempt and a requested one; automatic retries stay `offline`.
 * `invalidToken` is final until the event is joined again by code.
 */
export type ConnectionStatus =
  "connecting" | "online" | "offline" | "invalidToken" | "versionMismatch";

export type HelperSessionState = BoardData & {
  connectionStatus: ConnectionStatus;
  /** The number of upserts that the host has not acknowledged. */
  pendingCount: number;
  hostId: string;
  hostAddress: HostAddress;
  /** The runners that this device's board shows, or null for all of them. */
  visibleRunnerIds: ReadonlySet<string> | null;
};

/** One joined event on a helper's device. */
export type HelperSession = TimingSession<HelperSessionState> & {
  eventId: string;
  /** Stores a rediscovered or retyped address, and reconnects to it. */
  setHostAddress(hostAddress: HostAddress): Promise<void>;
  setVisibleRunnerIds(runnerIds: readonly string[] | null): Promise<void>;
  /** The latest local version of each run that has an unacknowledged upsert, in host time. */
  getPendingRuns(): Run[];
  /** Starts a new connection attempt now. */
  reconnect(): void;
};

export type HelperClientState = {
  /** The active session comes first. The others connect only while they have pending upserts. */
  sessions: readonly HelperSession[];
  /** Joined events whose stored values fail validation. They stay untouched until `leaveEvent`. */
  unreadableEventIds: readonly string[];
};

/** The helper's side of sync. One instance holds every joined event of the device. */
export type HelperClient = {
  store: ReadonlyStore<HelperClientState>;
  /** Joins by code and activates the session. An event joined before keeps its queue. */
  joinEvent(hostAddress: HostAddress, code: string): Promise<Result<HelperSession, JoinRefusal>>;
  /** Makes the session the one that stays connected, here and after a restart. */
  activateSession(eventId: string): Promise<void>;
  /** Disconnects and removes the event's class list, runs and pending upserts from this device. */
  leaveEvent(eventId: string): Promise<void>;
  /** Closes every connection and timer. Stored data is kept. */
  close(): void;
};
