import type { KeyValueStorage } from "@waypick/platform";

export type StorageWrite = { key: string; value: string | null };

export type FaultyStorage = KeyValueStorage & {
  /** Each key written or removed (`value` null), in order. */
  writes: StorageWrite[];
  readKeys: string[];
  /** After `writeCount` more values, every write is rejected. Removals still succeed. */
  fillDiskAfter(writeCount: number): void;
  freeDisk(): void;
};

/** Records what reaches `storage`. Like AsyncStorage on iOS, it writes one key at a time. */
export function createFaultyStorage(storage: KeyValueStorage): FaultyStorage {
  const writes: StorageWrite[] = [];
  const readKeys: string[] = [];
  let remainingWriteCount = Infinity;

  async function setItem(key: string, value: string): Promise<void> {
    if (remainingWriteCount === 0) throw new Error(`SQLITE_FULL while writing key ${key}`);
    remainingWriteCount -= 1;
    await storage.setItem(key, value);
    writes.push({ key, value });
  }

  return {
    writes,
    readKeys,
    setItem,
    getAllKeys: () => storage.getAllKeys(),
    getItem(key) {
      readKeys.push(key);
      return storage.getItem(key);
    },
    multiGet(keys) {
      readKeys.push(...keys);
      return storage.multiGet(keys);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await storage.multiRemove([key]);
        writes.push({ key, value: null });
      }
    },
    fillDiskAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    freeDisk() {
      remainingWriteCount = Infinity;
    },
  };
}

/** The entries that a storage holds if the app stops right after `writes`. */
export function replayWrites(writes: readonly StorageWrite[]): Map<string, string> {
  const entries = new Map<string, string>();
  for (const { key, value } of writes) {
    if (value === null) entries.delete(key);
    else entries.set(key, value);
  }
  return entries;
}
