import type { EventData } from "@waypick/domain";
import type { KeyValueStorage } from "@waypick/platform";

import { createWriteQueue } from "../common";
import { createHostRunRecord } from "../hostRunRecord";
import { type EventSnapshot, loadEventRepository } from "./eventRepository";

export function createEventSnapshot(data: EventData): EventSnapshot {
  const { event, runners, courses, runs } = data;
  return {
    config: { event, runners, courses },
    records: runs.map((run) => createHostRunRecord(run)),
  };
}

/** Adds new events to a storage that no running app is using. */
export async function writeEvents(
  storage: KeyValueStorage,
  events: readonly EventData[],
): Promise<void> {
  const writeQueue = createWriteQueue();
  const repository = await loadEventRepository({ storage, writeQueue });
  for (const data of events) repository.createEvent(createEventSnapshot(data));
  await writeQueue.waitForWrites();
}
