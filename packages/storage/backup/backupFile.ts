import { createRefusal, createSuccess, type Result } from "@waypick/domain";
import type { PickedFile } from "@waypick/platform";

import { getUtf8ByteCount, parseJson } from "../common";
import type { EventSnapshot } from "../events";
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type Backup,
  type BackupEvent,
  backupEventSchema,
  backupHeaderSchema,
  backupSchema,
  MAX_BACKUP_BYTES,
} from "./backupSchema";

export type BackupRefusal = { reason: "tooLarge" } | { reason: "invalidEvent"; eventName: string };

export type RestoreRefusal = "tooLarge" | "foreign" | "truncated" | "newerVersion" | "invalid";

/** Applies the checks of `readBackup`, so that every text that it returns can be restored. */
export function createBackupText(
  snapshots: readonly EventSnapshot[],
  createdAt: number,
): Result<string, BackupRefusal> {
  const events: BackupEvent[] = [];
  for (const snapshot of snapshots) {
    const event = backupEventSchema.safeParse(snapshot).data;
    const eventName = snapshot.config.event.name;
    if (!event) return createRefusal({ reason: "invalidEvent", eventName });
    events.push(event);
  }
  const backup: Backup = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    events,
  };
  const text = JSON.stringify(backup);
  if (getUtf8ByteCount(text) > MAX_BACKUP_BYTES) return createRefusal({ reason: "tooLarge" });
  return createSuccess(text);
}

export async function readBackup(file: PickedFile): Promise<Result<Backup, RestoreRefusal>> {
  if (file.byteCount > MAX_BACKUP_BYTES) return createRefusal("tooLarge");

  // trim() also removes a byte order mark, which a text editor may have added.
  const text = (await file.readText()).trim();
  const json = parseJson(text);
  if (json === undefined) {
    const isTruncated = text === "" || text.slice(0, 100).includes(`"${BACKUP_FORMAT}"`);
    return createRefusal(isTruncated ? "truncated" : "foreign");
  }

  const header = backupHeaderSchema.safeParse(json).data;
  if (!header) return createRefusal("foreign");
  if (header.formatVersion > BACKUP_FORMAT_VERSION) return createRefusal("newerVersion");

  const backup = backupSchema.safeParse(json).data;
  return backup ? createSuccess(backup) : createRefusal("invalid");
}
