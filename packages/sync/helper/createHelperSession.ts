import type { RandomSource } from "@waypick/platform";
import type { JoinedEvent, StoredJoinedEvent } from "@waypick/storage";
import { createStore } from "zustand/vanilla";

import { createRunUpsert } from "../protocol/runUpsert";
import type { HelperSession, HelperSessionState } from "./helperTypes";
import { createHostLink } from "./hostLink";
import type { HelperIdentity, JoinedConnection } from "./joinHost";
import { reuseConfigRecords, reuseIfEqual } from "./reuseRecords";
import { createRunReplica } from "./runReplica";

/** A session with the controls that only the helper client uses. */
export type ManagedHelperSession = HelperSession & {
  getActivationIndex(): number;
  saveActivationIndex(activationIndex: number): Promise<void>;
  /** An inactive session stays connected only while it has pending upserts. */
  setActive(isActive: boolean): void;
  /** Makes the session active, with a connection that has just joined by code. */
  adoptConnection(connection: JoinedConnection): void;
  sendLeave(): void;
  close(): void;
};

function createIdSet(ids: readonly string[] | null): ReadonlySet<string> | null {
  return ids && new Set(ids);
}

export function createHelperSession(
  storedEvent: StoredJoinedEvent,
  options: HelperIdentity & { random: RandomSource },
): ManagedHelperSession {
  let { joinedEvent } = storedEvent;
  let isActive = false;
  let isClosed = false;

  const replica = createRunReplica(storedEvent, () => {
    store.setState({ runs: replica.getRuns(), pendingCount: replica.getPendingCount() });
    updateLink();
  });

  const store = createStore<HelperSessionState>(() => ({
    ...joinedEvent.config,
    runs: replica.getRuns(),
    connectionStatus: "offline",
    pendingCount: replica.getPendingCount(),
    hostId: joinedEvent.hostId,
    hostAddress: joinedEvent.hostAddress,
    visibleRunnerIds: createIdSet(joinedEvent.visibleRunnerIds),
  }));

  const link = createHostLink({
    identity: options,
    replica,
    getJoinedEvent: () => joinedEvent,
    onHostUpdate: updateJoinedEvent,
    onStatusChange(connectionStatus) {
      if (connectionStatus !== store.getState().connectionStatus)
        store.setState({ connectionStatus });
    },
  });

  function updateLink(): void {
    link.setEnabled(!isClosed && (isActive || replica.getPendingCount() > 0));
  }

  async function updateJoinedEvent(fields: Partial<JoinedEvent>): Promise<void> {
    // A write after `leaveEvent` would put the class list back in storage.
    if (isClosed) return;
    joinedEvent = { ...joinedEvent, ...fields };
    const whenSaved = storedEvent.saveJoinedEvent(joinedEvent);
    store.setState((state) => ({
      ...reuseConfigRecords(state, joinedEvent.config),
      hostId: joinedEvent.hostId,
      hostAddress: reuseIfEqual(state.hostAddress, joinedEvent.hostAddress),
      visibleRunnerIds: reuseIfEqual(
        state.visibleRunnerIds,
        createIdSet(joinedEvent.visibleRunnerIds),
      ),
    }));
    await whenSaved;
  }

  return {
    store,
    eventId: joinedEvent.config.event.id,
    deviceId: options.deviceId,
    getTimeMs: () => options.getTimeMs() + joinedEvent.clockOffsetMs,
    getPendingRuns: replica.getPendingRuns,
    reconnect: link.reconnect,
    sendLeave: link.sendLeave,

    async commitRunChanges(changes) {
      if (isClosed) return;
      const { clockOffsetMs } = joinedEvent;
      await replica.enqueueUpserts(
        changes.map((change) =>
          createRunUpsert(change, { upsertId: options.random.createUuid(), clockOffsetMs }),
        ),
      );
      link.sendQueuedUpserts();
    },

    setHostAddress({ host, port }) {
      const whenSaved = updateJoinedEvent({ hostAddress: { host, port } });
      link.reconnect();
      return whenSaved;
    },

    setVisibleRunnerIds: (runnerIds) =>
      updateJoinedEvent({ visibleRunnerIds: runnerIds && [...runnerIds] }),

    getActivationIndex: () => joinedEvent.activationIndex,
    saveActivationIndex: (activationIndex) => updateJoinedEvent({ activationIndex }),

    setActive(isNowActive) {
      isActive = isNowActive;
      updateLink();
    },

    adoptConnection(connection) {
      isActive = true;
      link.adoptConnection(connection);
    },

    close() {
      isClosed = true;
      updateLink();
    },
  };
}
