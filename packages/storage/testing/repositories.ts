import type { EventData } from "@waypick/domain";
import { createFaultyStorage, createMemoryStorage } from "@waypick/fakes";
import type { PickedFile } from "@waypick/platform";

import { createWriteQueue } from "../common";
import { type EventSnapshot, loadEventRepository } from "../events";

/** Starts the storage layer over `entries`, as the app does at start-up. */
export async function startRepository(entries = new Map<string, string>()) {
  const storage = createFaultyStorage(createMemoryStorage(entries));
  const writeQueue = createWriteQueue();
  const repository = await loadEventRepository({ storage, writeQueue });
  await writeQueue.waitForWrites();
  return { entries, storage, writeQueue, repository };
}

/** Sorts the runs by id, because pages do not keep the order of insertion. */
export function toEventData(snapshot: EventSnapshot | null): EventData {
  if (!snapshot) throw new Error("snapshot is null");
  const runs = snapshot.records.map((record) => record.run);
  return { ...snapshot.config, runs: runs.sort((a, b) => a.id.localeCompare(b.id)) };
}

export function createPickedFile(text: string, byteCount = text.length): PickedFile {
  return { fileName: "backup.json", byteCount, readText: async () => text };
}
