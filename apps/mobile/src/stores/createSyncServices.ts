import type { Adapters } from "@waypick/platform";
import { createHostPortRepository } from "@waypick/storage";
import {
  connectSocketIo,
  createHelperClient,
  createHostSession,
  type HelperClient,
  type HostSession,
} from "@waypick/sync";

import type { LocalServices } from "./createServices";
import { createHostingStore, type HostingStore } from "./hostingStore";
import { startHostRediscovery } from "./hostRediscovery";

export type SyncServices = {
  hostSession: HostSession;
  hostingStore: HostingStore;
  helperClient: HelperClient;
};

/** Resumes hosting and rejoins joined events, as they were when the app last ran. */
export async function createSyncServices(
  adapters: Adapters,
  { deviceId, getTimeMs, writeQueue, settingsStore, eventsStore }: LocalServices,
): Promise<SyncServices> {
  const { storage, random, lifecycle } = adapters;
  const sharedOptions = { getTimeMs, random, storage, writeQueue };
  const [hostSession, helperClient] = await Promise.all([
    createHostSession({
      ...sharedOptions,
      hostId: deviceId,
      openEvent: eventsStore.getState().openEvent,
    }),
    createHelperClient({
      ...sharedOptions,
      deviceId,
      lifecycle,
      getDeviceName: () => settingsStore.getState().deviceName,
      connectSocket: connectSocketIo,
    }),
  ]);

  eventsStore.subscribe(({ entriesById }, previousState) => {
    for (const eventId of previousState.entriesById.keys()) {
      if (!entriesById.has(eventId)) void hostSession.removeEvent(eventId);
    }
  });
  startHostRediscovery(helperClient, adapters);
  const hostingStore = createHostingStore({
    adapters,
    hostId: deviceId,
    hostSession,
    eventsStore,
    portRepository: createHostPortRepository({ storage, writeQueue }),
  });

  return { hostSession, hostingStore, helperClient };
}
