import { idSchema, runSchema } from "@waypick/domain";
import * as z from "zod/mini";

/** A run on the teacher's device, stored with its sync bookkeeping so that one write covers both. */
export const hostRunRecordSchema = z.object({
  run: runSchema,
  /** The values before the first correction in the run editor. */
  originalRun: z.nullable(runSchema),
  processedUpsertIds: z.array(idSchema),
});

export type HostRunRecord = z.infer<typeof hostRunRecordSchema>;

export function createHostRunRecord(run: HostRunRecord["run"]): HostRunRecord {
  return { run, originalRun: null, processedUpsertIds: [] };
}
