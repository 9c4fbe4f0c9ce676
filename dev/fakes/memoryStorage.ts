import type { KeyValueStorage } from "@waypick/platform";

export type MemoryStorage = KeyValueStorage & { entries: Map<string, string> };

export function createMemoryStorage(entries = new Map<string, string>()): MemoryStorage {
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      entries.set(key, value);
    },
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) entries.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}
