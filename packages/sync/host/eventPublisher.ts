import { indexById, type Run, type SharedConfig, sharedConfigSchema } from "@waypick/domain";

import type { HostEvent, HostEventState } from "../hostEvent";
import type { HostChannel } from "../protocol/messageChannel";
import { isPlaceholderRun } from "./applyRunUpsert";

/** An event as helpers may see it: only allowlisted fields, and only what is in storage. */
export type EventPublisher = {
  getConfig(): SharedConfig;
  getRuns(): Run[];
  getRun(runId: string): Run | null;
  close(): void;
};

async function getWrittenState(hostEvent: HostEvent): Promise<HostEventState> {
  const state = hostEvent.store.getState();
  await hostEvent.waitForWrites();
  return state === hostEvent.store.getState() ? state : getWrittenState(hostEvent);
}

/** Broadcasts each written change of `hostEvent` through `broadcast`. */
export async function createEventPublisher(
  hostEvent: HostEvent,
  broadcast: HostChannel["send"],
): Promise<EventPublisher> {
  const state = await getWrittenState(hostEvent);
  const runsById = indexById(state.runs.filter((run) => !isPlaceholderRun(run)));
  // Parsing strips every field that the schema does not list.
  let config = sharedConfigSchema.parse(state);

  const close = hostEvent.subscribeToWrites((write) => {
    if (write.type === "config") {
      config = sharedConfigSchema.parse(write.config);
      broadcast("config:update", { config });
      return;
    }
    for (const { run } of write.records) {
      if (isPlaceholderRun(run) || runsById.get(run.id) === run) continue;
      runsById.set(run.id, run);
      broadcast("run:state", { run });
    }
  });

  return {
    getConfig: () => config,
    getRuns: () => [...runsById.values()],
    getRun: (runId) => runsById.get(runId) ?? null,
    close,
  };
}
