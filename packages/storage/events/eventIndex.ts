import { eventConfigSchema } from "@waypick/domain";
import type { KeyValueStorage } from "@waypick/platform";
import * as z from "zod/mini";

import { decodeValue, encodeValue, getKeysWithPrefix, type StorageContext } from "../common";
import { EVENTS_KEY_PREFIX, getConfigKey, getEventIdFromKey } from "./eventKeys";
import { createEventSummary, type EventSummary, eventSummarySchema } from "./eventSummary";

/** One shard for each last digit of an event id keeps every value far below 1 MB. */
const SHARD_KEYS = [..."0123456789abcdef"].map(getShardKey);

/** A null summary marks an event whose config failed validation. */
const shardSchema = z.array(z.tuple([z.string(), z.nullable(eventSummarySchema)]));

/**
 * A cache of every event's summary, so that start-up reads no config and no run.
 * A write that changes a summary removes its shard first and saves it last. After an
 * interruption the shard is therefore missing, and the next start rebuilds it from the configs.
 */
type EventIndex = {
  summariesById: ReadonlyMap<string, EventSummary | null>;
  invalidateShard(eventId: string): Promise<void>;
  saveShard(eventId: string): Promise<void>;
  saveSummary(summary: EventSummary): Promise<void>;
  /** Leaves the shard invalidated: a removal needs no free space, and saving the shard does. */
  removeSummary(eventId: string): Promise<void>;
};

function getShardKey(eventId: string): string {
  return `eventIndex/${eventId.slice(-1).toLowerCase()}`;
}

function encodeShard(shardKey: string, summariesById: EventIndex["summariesById"]): string {
  return encodeValue([...summariesById].filter(([id]) => getShardKey(id) === shardKey));
}

/** Reads the summaries of `shardKeys` from the configs, and finds the keys that have no config. */
async function scanEvents(
  storage: KeyValueStorage,
  shardKeys: readonly string[],
): Promise<{ summariesById: Map<string, EventSummary | null>; orphanKeys: string[] }> {
  const keys = new Set(await getKeysWithPrefix(storage, EVENTS_KEY_PREFIX));
  const summariesById: Map<string, EventSummary | null> = new Map();
  const orphanKeys: string[] = [];
  for (const key of keys) {
    const eventId = getEventIdFromKey(key);
    const configKey = getConfigKey(eventId);
    if (!keys.has(configKey)) {
      orphanKeys.push(key);
    } else if (key === configKey && shardKeys.includes(getShardKey(eventId))) {
      const config = decodeValue(await storage.getItem(key).catch(() => null), eventConfigSchema);
      summariesById.set(eventId, config ? createEventSummary(config) : null);
    }
  }
  return { summariesById, orphanKeys };
}

export async function loadEventIndex({ storage, writeQueue }: StorageContext): Promise<EventIndex> {
  const summariesById: Map<string, EventSummary | null> = new Map();
  const staleShardKeys: string[] = [];

  // AsyncStorage rejects the read of a damaged file or row.
  const textsByKey = new Map(await storage.multiGet(SHARD_KEYS).catch(() => []));
  for (const shardKey of SHARD_KEYS) {
    const shard = decodeValue(textsByKey.get(shardKey) ?? null, shardSchema);
    if (!shard) staleShardKeys.push(shardKey);
    for (const [id, summary] of shard ?? []) summariesById.set(id, summary);
  }

  if (staleShardKeys.length > 0) {
    const scan = await scanEvents(storage, staleShardKeys);
    for (const [id, summary] of scan.summariesById) summariesById.set(id, summary);
    // An orphan whose shard is intact lost its config to corruption, not to an interruption.
    const orphanKeys = scan.orphanKeys.filter((key) => !summariesById.has(getEventIdFromKey(key)));
    void writeQueue.enqueue(async () => {
      await storage.multiRemove(orphanKeys);
      await storage.multiSet(staleShardKeys.map((key) => [key, encodeShard(key, summariesById)]));
    });
  }

  async function invalidateShard(eventId: string): Promise<void> {
    await storage.multiRemove([getShardKey(eventId)]);
  }

  async function saveShard(eventId: string): Promise<void> {
    const shardKey = getShardKey(eventId);
    await storage.setItem(shardKey, encodeShard(shardKey, summariesById));
  }

  return {
    summariesById,
    invalidateShard,
    saveShard,
    async saveSummary(summary) {
      const shardKey = getShardKey(summary.id);
      const newSummariesById = new Map(summariesById).set(summary.id, summary);
      await storage.setItem(shardKey, encodeShard(shardKey, newSummariesById));
      summariesById.set(summary.id, summary);
    },
    async removeSummary(eventId) {
      await invalidateShard(eventId);
      summariesById.delete(eventId);
    },
  };
}
