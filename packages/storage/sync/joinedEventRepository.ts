import {
  createRunPages,
  createValueRepository,
  getKeysWithPrefix,
  loadRunPages,
  type RunPages,
  removeKeysWithPrefix,
  type StorageContext,
  type ValueRepository,
} from "../common";
import {
  type HelperRunRecord,
  helperRunRecordSchema,
  type JoinedEvent,
  joinedEventSchema,
} from "./joinedEventSchemas";

const JOINED_EVENTS_KEY_PREFIX = "joined/";

/** A joined event as it was loaded, with its writers. */
export type StoredJoinedEvent = {
  joinedEvent: JoinedEvent;
  records: readonly HelperRunRecord[];
  saveJoinedEvent(joinedEvent: JoinedEvent): Promise<void>;
  saveRunRecords(records: readonly HelperRunRecord[]): Promise<void>;
};

type JoinedEventRepository = {
  loadAll(): Promise<{ storedEvents: StoredJoinedEvent[]; unreadableEventIds: string[] }>;
  /** Returns at once, with no runs. The event is in storage after its first `saveJoinedEvent`. */
  create(joinedEvent: JoinedEvent): StoredJoinedEvent;
  removeEvent(eventId: string): Promise<void>;
};

/** The `value` key exists if and only if the event is joined. */
function getKeys(eventId: string): Record<"prefix" | "value" | "pagePrefix", string> {
  const prefix = `${JOINED_EVENTS_KEY_PREFIX}${eventId}/`;
  return { prefix, value: `${prefix}session`, pagePrefix: `${prefix}runs/` };
}

export function createJoinedEventRepository(context: StorageContext): JoinedEventRepository {
  const { storage, writeQueue } = context;

  function getValueRepository(eventId: string): ValueRepository<JoinedEvent> {
    return createValueRepository(context, getKeys(eventId).value, joinedEventSchema);
  }

  function bindWriters(
    joinedEvent: JoinedEvent,
    runPages: RunPages<HelperRunRecord>,
  ): StoredJoinedEvent {
    return {
      joinedEvent,
      records: runPages.getRecords(),
      saveJoinedEvent: getValueRepository(joinedEvent.config.event.id).save,
      saveRunRecords: (records) => writeQueue.enqueue(runPages.putRecords(records)),
    };
  }

  async function loadJoinedEvent(eventId: string): Promise<StoredJoinedEvent | null> {
    try {
      const { pagePrefix } = getKeys(eventId);
      const joinedEvent = await getValueRepository(eventId).load();
      const runPages = await loadRunPages(storage, pagePrefix, helperRunRecordSchema);
      return joinedEvent && runPages && bindWriters(joinedEvent, runPages);
    } catch {
      // AsyncStorage rejects the read of a damaged file or row.
      return null;
    }
  }

  /** Moves the pages of an unreadable event aside, so that joining it again overwrites none. */
  async function archiveRunPages(eventId: string): Promise<void> {
    const { prefix, pagePrefix } = getKeys(eventId);
    for (const key of await getKeysWithPrefix(storage, pagePrefix)) {
      const text = await storage.getItem(key).catch(() => null);
      if (text !== null) await storage.setItem(key.replace(prefix, `${prefix}unreadable/`), text);
    }
    await removeKeysWithPrefix(storage, pagePrefix);
  }

  function removeEvent(eventId: string): Promise<void> {
    const { prefix, value } = getKeys(eventId);
    return writeQueue.enqueue(async () => {
      await storage.multiRemove([value]);
      await removeKeysWithPrefix(storage, prefix);
    });
  }

  return {
    removeEvent,

    create(joinedEvent) {
      const eventId = joinedEvent.config.event.id;
      void writeQueue.enqueue(() => archiveRunPages(eventId));
      return bindWriters(joinedEvent, createRunPages(storage, getKeys(eventId).pagePrefix));
    },

    async loadAll() {
      const keys = await getKeysWithPrefix(storage, JOINED_EVENTS_KEY_PREFIX);
      const storedEvents: StoredJoinedEvent[] = [];
      const unreadableEventIds: string[] = [];
      for (const eventId of new Set(keys.flatMap((key) => key.split("/")[1] ?? []))) {
        const isRemovalInterrupted = !keys.includes(getKeys(eventId).value);
        if (isRemovalInterrupted) {
          void removeEvent(eventId);
          continue;
        }
        const storedEvent = await loadJoinedEvent(eventId);
        if (storedEvent) storedEvents.push(storedEvent);
        else unreadableEventIds.push(eventId);
      }
      return { storedEvents, unreadableEventIds };
    },
  };
}
