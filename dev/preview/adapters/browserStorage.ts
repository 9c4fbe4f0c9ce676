import type { KeyValueStorage } from "@waypick/platform";
import { createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

/** One IndexedDB database for each `deviceName`, so that tabs act as separate devices. */
export function createBrowserStorage(deviceName: string): KeyValueStorage {
  const store = createStore(`waypick-${deviceName}`, "values");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    getAllKeys: () => keys<string>(store),
    setItem: (key, value) => set(key, value, store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
