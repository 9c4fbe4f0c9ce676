import { type EventConfig, eventConfigSchema } from "@waypick/domain";

import {
  createRunPages,
  decodeValue,
  encodeValue,
  getKeysWithPrefix,
  loadRunPages,
  type RunPages,
  removeKeysWithPrefix,
  type StorageContext,
} from "../common";
import { type HostRunRecord, hostRunRecordSchema } from "../hostRunRecord";
import { loadEventIndex } from "./eventIndex";
import { getConfigKey, getEventKeyPrefix, getRunPageKeyPrefix } from "./eventKeys";
import { areSummariesEqual, createEventSummary, type EventSummary } from "./eventSummary";

export type EventSnapshot = { config: EventConfig; records: readonly HostRunRecord[] };

/** An event as it was loaded, with its writers. Keep at most one per event for writing. */
export type StoredEvent = EventSnapshot & {
  saveConfig(config: EventConfig): Promise<void>;
  saveRunRecords(records: readonly HostRunRecord[]): Promise<void>;
};

export type EventRepository = {
  /** Every event in storage. A null summary marks an event whose config failed validation. */
  summariesById: ReadonlyMap<string, EventSummary | null>;
  /** Resolves to null when the event is missing, or any of its values is unreadable. */
  loadEvent(eventId: string): Promise<StoredEvent | null>;
  /** Returns at once. `whenSaved` resolves when the event is in storage. */
  createEvent(snapshot: EventSnapshot): { storedEvent: StoredEvent; whenSaved: Promise<void> };
  /** Writes the event without retrying. On failure it leaves nothing and resolves to false. */
  importEvent(snapshot: EventSnapshot): Promise<boolean>;
  deleteEvent(eventId: string): Promise<void>;
  /** The unvalidated text of the event's config and run pages, or null where a read fails. */
  readRawValues(eventId: string): Promise<Record<string, string | null>>;
};

export async function loadEventRepository(context: StorageContext): Promise<EventRepository> {
  const { storage, writeQueue } = context;
  const index = await loadEventIndex(context);
  // An increment cancels the event's queued writes, even if a restore then reuses its id.
  const deletionCountsById = new Map<string, number>();

  async function writeEvent(config: EventConfig, writeRuns?: () => Promise<void>): Promise<void> {
    const { event, runners, courses } = config;
    const summary = createEventSummary(config);
    const indexedSummary = index.summariesById.get(event.id);
    const isIndexStale = !indexedSummary || !areSummariesEqual(indexedSummary, summary);
    if (isIndexStale) await index.invalidateShard(event.id);
    await writeRuns?.();
    await storage.setItem(getConfigKey(event.id), encodeValue({ event, runners, courses }));
    if (isIndexStale) await index.saveSummary(summary);
  }

  async function removeEvent(eventId: string): Promise<void> {
    await index.removeSummary(eventId);
    await storage.multiRemove([getConfigKey(eventId)]);
    await removeKeysWithPrefix(storage, getEventKeyPrefix(eventId));
  }

  function createEnqueue(eventId: string): (write: () => Promise<void>) => Promise<void> {
    const deletionCount = deletionCountsById.get(eventId);
    return (write) =>
      writeQueue.enqueue(async () => {
        if (deletionCountsById.get(eventId) === deletionCount) await write();
      });
  }

  function createStoredEvent(config: EventConfig, runPages: RunPages<HostRunRecord>): StoredEvent {
    const enqueue = createEnqueue(config.event.id);
    return {
      config,
      records: runPages.getRecords(),
      saveConfig: (newConfig) => enqueue(() => writeEvent(newConfig)),
      saveRunRecords: (records) => enqueue(runPages.putRecords(records)),
    };
  }

  return {
    summariesById: index.summariesById,

    async loadEvent(eventId) {
      try {
        const config = decodeValue(await storage.getItem(getConfigKey(eventId)), eventConfigSchema);
        const runPages = await loadRunPages(
          storage,
          getRunPageKeyPrefix(eventId),
          hostRunRecordSchema,
        );
        return config && runPages ? createStoredEvent(config, runPages) : null;
      } catch {
        // AsyncStorage rejects the read of a damaged file or row.
        return null;
      }
    },

    createEvent({ config, records }) {
      const runPages = createRunPages<HostRunRecord>(storage, getRunPageKeyPrefix(config.event.id));
      const writeRuns = runPages.putRecords(records);
      return {
        storedEvent: createStoredEvent(config, runPages),
        whenSaved: createEnqueue(config.event.id)(() => writeEvent(config, writeRuns)),
      };
    },

    async importEvent({ config, records }) {
      const runPages = createRunPages<HostRunRecord>(storage, getRunPageKeyPrefix(config.event.id));
      let isImported = false;
      await writeQueue.enqueue(async () => {
        try {
          await writeEvent(config, runPages.putRecords(records));
          isImported = true;
        } catch {
          await removeEvent(config.event.id);
        }
      });
      return isImported;
    },

    async deleteEvent(eventId) {
      deletionCountsById.set(eventId, (deletionCountsById.get(eventId) ?? 0) + 1);
      await writeQueue.enqueueFirst(() => removeEvent(eventId));
      void writeQueue.enqueue(() => index.saveShard(eventId));
    },

    async readRawValues(eventId) {
      const pageKeys = await getKeysWithPrefix(storage, getRunPageKeyPrefix(eventId));
      const textsByKey: Record<string, string | null> = {};
      for (const key of [getConfigKey(eventId), ...pageKeys]) {
        textsByKey[key] = await storage.getItem(key).catch(() => null);
      }
      return textsByKey;
    },
  };
}
