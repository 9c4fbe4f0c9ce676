import type { KeyValueStorage } from "@waypick/platform";

import type { WriteQueue } from "./writeQueue";

/** Repositories read from `storage` directly, and write to it only inside `writeQueue`. */
export type StorageContext = {
  storage: KeyValueStorage;
  writeQueue: WriteQueue;
};

export async function getKeysWithPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function removeKeysWithPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<void> {
  await storage.multiRemove(await getKeysWithPrefix(storage, keyPrefix));
}
