import { createMemoryStorage } from "@waypick/fakes";
import type { KeyValueStorage } from "@waypick/platform";
import { createWriteQueue, type StorageContext } from "@waypick/storage";

/** A device's storage across restarts. */
export type TestDisk = {
  entries: Map<string, string>;
  /** How long each later write takes. */
  writeDelayMs: number;
  /** Returns the storage of a new process. Unfinished writes of the previous one never land. */
  mount(): StorageContext;
};

export function createTestDisk(): TestDisk {
  const memory = createMemoryStorage();
  let mountedStorage: KeyValueStorage | null = null;

  const disk: TestDisk = {
    entries: memory.entries,
    writeDelayMs: 0,
    mount() {
      async function delayWrite(apply: () => Promise<void>): Promise<void> {
        if (disk.writeDelayMs > 0) {
          await new Promise((resolve) => setTimeout(resolve, disk.writeDelayMs));
        }
        return mountedStorage === storage ? apply() : new Promise(() => {});
      }
      const storage: KeyValueStorage = {
        ...memory,
        setItem: (key, value) => delayWrite(() => memory.setItem(key, value)),
        multiSet: (entries) => delayWrite(() => memory.multiSet(entries)),
        multiRemove: (keys) => delayWrite(() => memory.multiRemove(keys)),
      };
      mountedStorage = storage;
      return { storage, writeQueue: createWriteQueue() };
    },
  };
  return disk;
}
