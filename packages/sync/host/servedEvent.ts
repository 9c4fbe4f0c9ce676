import { restoreRunReferences } from "@waypick/domain";
import type { RunUpsert } from "@waypick/storage";

import type { HostEvent } from "../hostEvent";
import type { HostMessages } from "../protocol/messageSchemas";
import { applyRunUpsert, type UpsertContext } from "./applyRunUpsert";
import type { DeviceRegistry } from "./deviceRegistry";
import type { EventPublisher } from "./eventPublisher";

/** An event that a helper has asked to join since the app started. */
export type ServedEvent = {
  hostEvent: HostEvent;
  publisher: EventPublisher;
  devices: DeviceRegistry;
};

/** Applies `upsert` to the store at once, and resolves to its acknowledgement once it is stored. */
export async function commitRunUpsert(
  { hostEvent, publisher }: ServedEvent,
  upsert: RunUpsert,
  context: UpsertContext,
): Promise<HostMessages["run:ack"]> {
  const state = hostEvent.store.getState();
  const { record, rejectionReason } = applyRunUpsert(state, upsert, context);
  if (record) {
    // The configuration is written first: after a crash between the two, the resend adds the run.
    const config = rejectionReason === null && restoreRunReferences(state, record.run);
    if (config) void hostEvent.commitConfig(config);
    void hostEvent.commitRunRecords([record]);
  }
  // A repeat commits nothing, but the write of its first copy can still be pending.
  await hostEvent.waitForWrites();
  return { upsertId: upsert.upsertId, run: publisher.getRun(upsert.run.id), rejectionReason };
}
