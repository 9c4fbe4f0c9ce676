import { eventConfigSchema, timestampSchema } from "@waypick/domain";
import * as z from "zod/mini";

import { encodeValue, getUtf8ByteCount, MAX_VALUE_BYTES } from "../common";
import { hostRunRecordSchema } from "../hostRunRecord";

export const BACKUP_FORMAT = "waypick-backup";
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** An allowlist: parsing an `EventSnapshot` with it drops the sync bookkeeping. */
const eventShapeSchema = z.object({
  config: eventConfigSchema,
  records: z.array(z.pick(hostRunRecordSchema, { run: true, originalRun: true, conflicts: true })),
});

export type BackupEvent = z.infer<typeof eventShapeSchema>;

function areUnique(ids: readonly string[]): boolean {
  return new Set(ids).size === ids.length;
}

function hasValidReferences({ config, records }: BackupEvent): boolean {
  const { event, runners, courses } = config;
  const runs = records.map((record) => record.run);
  const children = [...runners, ...courses, ...runs];
  const runnerIds = new Set(runners.map((runner) => runner.id));
  const courseIds = new Set(courses.map((course) => course.id));
  return (
    areUnique(children.map((child) => child.id)) &&
    children.every((child) => child.eventId === event.id) &&
    runs.every((run) => runnerIds.has(run.runnerId) && courseIds.has(run.courseId))
  );
}

function isConfigWithinValueLimit({ config }: BackupEvent): boolean {
  return getUtf8ByteCount(encodeValue(config)) <= MAX_VALUE_BYTES;
}

export const backupEventSchema = eventShapeSchema.check(
  z.refine(hasValidReferences),
  z.refine(isConfigWithinValueLimit),
);

/** Every version of the format keeps these two fields. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int(),
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  createdAt: timestampSchema,
  events: z
    .array(backupEventSchema)
    .check(z.refine((events) => areUnique(events.map(({ config }) => config.event.id)))),
});

export type Backup = z.infer<typeof backupSchema>;
