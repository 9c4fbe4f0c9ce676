import type { EventSnapshot, EventSummary } from "../events";
import { createHostRunRecord } from "../hostRunRecord";
import { type Backup, type BackupEvent, backupEventSchema } from "./backupSchema";
import { replaceIds } from "./replaceIds";

/** `skip`: the content is already stored. `copy`: the id is in use by other content. */
export type RestoreAction = "add" | "copy" | "skip";

export type RestoreItem = { action: RestoreAction; snapshot: EventSnapshot };

export type RestoreTarget = {
  summariesById: ReadonlyMap<string, EventSummary | null>;
  readEvent(eventId: string): Promise<EventSnapshot | null>;
  createId: () => string;
};

/** Equal for two events that differ only in their ids, `updatedAt` and the order of their runs. */
function serializeContent(event: BackupEvent): string {
  let idCount = 0;
  const { config, records } = replaceIds(event, () => String(idCount++).padStart(10, "0"));
  return JSON.stringify([
    { ...config, event: { ...config.event, updatedAt: 0 } },
    records.sort((a, b) => Number(a.run.id) - Number(b.run.id)),
  ]);
}

async function isContentStored(event: BackupEvent, target: RestoreTarget): Promise<boolean> {
  const { createdAt, name } = event.config.event;
  for (const [eventId, summary] of target.summariesById) {
    if (summary?.createdAt !== createdAt || summary.name !== name) continue;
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
    const { config, records } = action === "copy" ? replaceIds(event, target.createId) : event;
    const fullRecords = records.map((record) => ({
      ...createHostRunRecord(record.run),
      ...record,
    }));
    items.push({ action, snapshot: { config, records: fullRecords } });
  }
  return items;
}
