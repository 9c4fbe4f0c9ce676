import { createRefusal, createSuccess } from "@waypick/domain";
import type { AppLifecycle, RandomSource } from "@waypick/platform";
import { createJoinedEventRepository, type StorageContext } from "@waypick/storage";
import { createStore } from "zustand/vanilla";

import { createHelperSession, type ManagedHelperSession } from "./createHelperSession";
import type { HelperClient, HelperClientState } from "./helperTypes";
import { type HelperIdentity, type JoinedConnection, joinHost } from "./joinHost";

type HelperClientOptions = StorageContext &
  HelperIdentity & { random: RandomSource; lifecycle: AppLifecycle };

type ClientState = Pick<HelperClientState, "unreadableEventIds"> & {
  sessions: readonly ManagedHelperSession[];
};

export async function createHelperClient(options: HelperClientOptions): Promise<HelperClient> {
  const repository = createJoinedEventRepository(options);
  const { storedEvents, unreadableEventIds } = await repository.loadAll();
  const store = createStore<ClientState>(() => ({ sessions: [], unreadableEventIds }));
  const getSessions = (): ClientState["sessions"] => store.getState().sessions;

  function setSessions(unsortedSessions: readonly ManagedHelperSession[]): void {
    const sessions = [...unsortedSessions].sort(
      (a, b) => b.getActivationIndex() - a.getActivationIndex(),
    );
    for (const session of sessions) session.setActive(session === sessions[0]);
    store.setState({ sessions });
  }

  function findSession(eventId: string): ManagedHelperSession | undefined {
    return getSessions().find((session) => session.eventId === eventId);
  }

  function getOtherSessions(eventId: string): ManagedHelperSession[] {
    return getSessions().filter((session) => session.eventId !== eventId);
  }

  function clearUnreadable(eventId: string): void {
    const ids = store.getState().unreadableEventIds;
    if (ids.includes(eventId))
      store.setState({ unreadableEventIds: ids.filter((id) => id !== eventId) });
  }

  async function moveToFront(session: ManagedHelperSession): Promise<void> {
    const [activeSession] = getSessions();
    if (session === activeSession) return;
    const whenSaved = session.saveActivationIndex((activeSession?.getActivationIndex() ?? 0) + 1);
    setSessions([session, ...getOtherSessions(session.eventId)]);
    await whenSaved;
  }

  function leaveEvent(eventId: string): Promise<void> {
    const session = findSession(eventId);
    session?.sendLeave();
    session?.close();
    clearUnreadable(eventId);
    setSessions(getOtherSessions(eventId));
    return repository.removeEvent(eventId);
  }

  function createSession(connection: JoinedConnection): ManagedHelperSession {
    const { config, hostId, hostAddress, sessionToken, clockOffsetMs } = connection;
    const hostFields = { config, hostId, hostAddress, sessionToken, clockOffsetMs };
    const joinedEvent = { ...hostFields, visibleRunnerIds: null, activationIndex: 0 };
    clearUnreadable(config.event.id);
    return createHelperSession(repository.create(joinedEvent), options);
  }

  function adoptConnection(connection: JoinedConnection): ManagedHelperSession {
    const eventId = connection.config.event.id;
    const session = findSession(eventId) ?? createSession(connection);
    session.adoptConnection(connection);
    void moveToFront(session);

    // A shared tablet would otherwise keep the class list of every lesson that it has timed.
    for (const otherSession of getOtherSessions(eventId)) {
      const { event, pendingCount } = otherSession.store.getState();
      if (event.status === "closed" && pendingCount === 0) void leaveEvent(event.id);
    }
    return session;
  }

  setSessions(storedEvents.map((storedEvent) => createHelperSession(storedEvent, options)));

  // The clock can be changed in the background, and only a join measures its offset.
  const unsubscribe = options.lifecycle.subscribe((isForeground) => {
    if (isForeground) for (const session of getSessions()) session.reconnect();
  });

  return {
    store,
    leaveEvent,

    joinEvent: (hostAddress, code) =>
      new Promise((resolve) => {
        joinHost(options, {
          hostAddress,
          credentials: { code },
          onJoined: (connection) => resolve(createSuccess(adoptConnection(connection))),
          onRefused: (refusal) => resolve(createRefusal(refusal)),
        });
      }),

    async activateSession(eventId) {
      const session = findSession(eventId);
      if (session) await moveToFront(session);
    },

    close() {
      unsubscribe();
      for (const session of getSessions()) session.close();
    },
  };
}
