import { idSchema, runConflictSchema, runSchema } from "@waypick/domain";
import * as z from "zod/mini";

/** These two limits keep a record under 3 KB, and so a page of records within one 64 KB write. */
export const MAX_PROCESSED_UPSERT_COUNT = 12;
export const MAX_RUN_CONFLICT_COUNT = 6;

/** A run on the teacher's device, stored with its sync bookkeeping so that one write covers both. */
export const hostRunRecordSchema = z.object({
  run: runSchema,
  /** The values before the first correction in the run editor. */
  originalRun: z.nullable(runSchema),
  processedUpsertIds: z.array(idSchema).check(z.maxLength(MAX_PROCESSED_UPSERT_COUNT)),
  /**
   * The `lamport` that the last applied upsert carried. It is below `run.lamport` when the host
   * reapplied that upsert, and the helper's next action still names it as its base.
   */
  appliedUpsertLamport: z.nullable(z.int()),
  conflicts: z.array(runConflictSchema).check(z.maxLength(MAX_RUN_CONFLICT_COUNT)),
});

export type HostRunRecord = z.infer<typeof hostRunRecordSchema>;

export function createHostRunRecord(run: HostRunRecord["run"]): HostRunRecord {
  return {
    run,
    originalRun: null,
    processedUpsertIds: [],
    appliedUpsertLamport: null,
    conflicts: [],
  };
}
