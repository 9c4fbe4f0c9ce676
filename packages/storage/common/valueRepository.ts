import type * as z from "zod/mini";

import type { StorageContext } from "./storageContext";
import { decodeValue, encodeValue } from "./versionedValue";

/** One versioned value under one key. */
export type ValueRepository<TData> = {
  /** Resolves to null when the value is missing or invalid. */
  load(): Promise<TData | null>;
  save(data: TData): Promise<void>;
  remove(): Promise<void>;
};

export function createValueRepository<TData>(
  { storage, writeQueue }: StorageContext,
  key: string,
  schema: z.ZodMiniType<TData>,
): ValueRepository<TData> {
  return {
    async load() {
      const text = await storage.getItem(key);
      const data = decodeValue(text, schema);
      if (text !== null && data === undefined) {
        // The copy is enqueued before any save can overwrite the invalid text.
        void writeQueue.enqueue(() => storage.setItem(`${key}.unreadable`, text));
      }
      return data ?? null;
    },
    save: (data) => writeQueue.enqueue(() => storage.setItem(key, encodeValue(data))),
    remove: () => writeQueue.enqueue(() => storage.multiRemove([key])),
  };
}
