import type { Unsubscribe } from "@waypick/platform";
import type { SocketServer } from "@waypick/socket-server";

import type { ReadonlyStore } from "../timingSession";

export type HelperDevice = {
  id: string;
  name: string;
  /** Host time of the device's last join or heartbeat. */
  lastSeenAt: number;
  /** The queue length that the device last reported. */
  pendingCount: number;
  /** True while the device is not connected, or its heartbeats have stopped. */
  isHeartbeatExpired: boolean;
};

export type HostSessionState = {
  /** The event that the join code admits to. Persisted, so that hosting resumes after a restart. */
  hostedEventId: string | null;
  /** Four digits, or null before any event is hosted. */
  joinCode: string | null;
  /** Set by too many wrong codes, and cleared by `replaceJoinCode`. */
  isCodeJoinPaused: boolean;
  /** In join order. An event appears after `loadDevices`, `startHosting` or a helper's join. */
  devicesByEventId: Readonly<Record<string, readonly HelperDevice[]>>;
};

/** The teacher's side of sync. One instance serves every event of the device. */
export type HostSession = {
  store: ReadonlyStore<HostSessionState>;
  /** Serves the connections of `server`. The returned function disconnects them. */
  attachServer(server: SocketServer): Unsubscribe;
  /** Admits code joins to `eventId`. The code is kept if that event was the last one hosted. */
  startHosting(eventId: string): Promise<void>;
  stopHosting(): Promise<void>;
  replaceJoinCode(): Promise<void>;
  loadDevices(eventId: string): Promise<void>;
  /** Revokes the device's token, disconnects it, and replaces the event's join code. */
  removeDevice(eventId: string, deviceId: string): Promise<void>;
  /** For a deleted event: revokes its tokens, disconnects its helpers, and stops hosting it. */
  removeEvent(eventId: string): Promise<void>;
};
