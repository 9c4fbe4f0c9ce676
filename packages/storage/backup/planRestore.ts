import { MAX_EVENT_NAME_LENGTH } from "@waypick/domain";

import type { EventSnapshot, EventSummary } from "../events";
import { createHostRunRecord } from "../hostRunRecord";
import { type Backup, type BackupEvent, backupEventSchema } from "./backupSchema";
import { replaceIds } from "./replaceIds";

/** `skip`: the content is already stored. `copy`: the id is in use by other content. */
type RestoreAction = "add" | "copy" | "skip";

export type RestoreItem = { action: RestoreAction; snapshot: EventSnapshot };

type RestoreTarget = {
  summariesById: ReadonlyMap<string, EventSummary | null>;
  readEvent(eventId: string): Promise<EventSnapshot | null>;
  createId: () => string;
};

/** The same in every language, so that a later restore recognises the copy. */
const COPY_NAME_SUFFIX = " (2)";

function getCopyName(name: string): string {
  const prefix = name.slice(0, MAX_EVENT_NAME_LENGTH - COPY_NAME_SUFFIX.length);
  // The cut may leave the first half of a surrogate pair.
  return prefix.replace(/[\uD800-\uDBFF]$/, "") + COPY_NAME_SUFFIX;
}

function createCopy(source: BackupEvent, createId: () => string): BackupEvent {
  const { config, records } = replaceIds(source, createId);
  const event = { ...config.event, name: getCopyName(config.event.name) };
  return { config: { ...config, event }, records };
}

/** Equal for two events that differ only in their ids, `name`, `updatedAt` and run order. */
function serializeContent(event: BackupEvent): string {
  let idCount = 0;
  const { config, records } = replaceIds(event, () => String(idCount++).padStart(10, "0"));
  return JSON.stringify([
    { ...config, event: { ...config.event, name: "", updatedAt: 0 } },
    records.sort((a, b) => Number(a.run.id) - Number(b.run.id)),
  ]);
}

async function isContentStored(event: BackupEvent, target: RestoreTarget): Promise<boolean> {
  const { createdAt, name } = event.config.event;
  const names = [name, getCopyName(name)];
  for (const [eventId, summary] of target.summariesById) {
    if (summary?.createdAt !== createdAt || !names.includes(summary.name)) continue;
    // Parsing also puts the fields in the schema's order.
    const storedEvent = backupEventSchema.safeParse(await target.readEvent(eventId)).data;
    if (storedEvent && serializeContent(storedEvent) === serializeContent(event)) return true;
  }
  return false;
}

async function getAction(event: BackupEvent, target: RestoreTarget): Promise<RestoreAction> {
  if (await isContentStored(event, target)) return "skip";
  return target.summariesById.has(event.config.event.id) ? "copy" : "add";
}

/** Decides what happens to each event of `backup`. Writes nothing. */
export async function planRestore(backup: Backup, target: RestoreTarget): Promise<RestoreItem[]> {
  const items: RestoreItem[] = [];
  for (const event of backup.events) {
    const action = await getAction(event, target);
    const { config, records } = action === "copy" ? createCopy(event, target.createId) : event;
    const fullRecords = records.map((record) => ({
      ...createHostRunRecord(record.run),
      ...record,
    }));
    items.push({ action, snapshot: { config, records: fullRecords } });
  }
  return items;
}
