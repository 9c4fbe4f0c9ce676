import { idSchema, runConflictSchema, runSchema } from "@waypick/domain";
import * as z from "zod/mini";

/** A repeat of an older upsert is merged like any stale version. */
export const MAX_PROCESSED_UPSERT_COUNT = 12;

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
  /** At most one of each kind for each device. */
  conflicts: z.array(runConflictSchema),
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
