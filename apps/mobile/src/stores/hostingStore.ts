import type { Adapters, NetworkState, TcpListener } from "@waypick/platform";
import { createSocketEndpoint, listenOnFreePort } from "@waypick/socket-server";
import type { ValueRepository } from "@waypick/storage";
import type { HostSession } from "@waypick/sync";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { EventsStore } from "./eventsStore";

const REBIND_DELAY_MS = 1000;

export type HostingState = {
  /** `starting` also covers the background, where the hosted event is kept but no port is bound. */
  status: "off" | "starting" | "on" | "failed";
  /** The bound port while `status` is `on`, and otherwise null. */
  port: number | null;
  retryListening(): void;
};

export type HostingStore = StoreApi<HostingState>;

type HostingStoreOptions = {
  adapters: Pick<
    Adapters,
    "tcpServer" | "hostDiscovery" | "localNetwork" | "lifecycle" | "wakeLock"
  >;
  hostId: string;
  hostSession: HostSession;
  eventsStore: EventsStore;
  portRepository: ValueRepository<number>;
};

/**
 * Listens and advertises whenever `hostSession` has a hosted event and the app is in the
 * foreground. iOS kills a suspended app's listener without an error, so each return binds anew.
 */
export function createHostingStore(options: HostingStoreOptions): HostingStore {
  const { adapters, hostId, hostSession, eventsStore, portRepository } = options;
  const { tcpServer, hostDiscovery, localNetwork, lifecycle, wakeLock } = adapters;
  const store = createStore<HostingState>(() => ({
    status: "off",
    port: null,
    retryListening: scheduleUpdate,
  }));
  let listener: TcpListener | null = null;
  let hasListenerFailed = false;
  let withdrawAdvertisement: (() => void) | null = null;
  let lastUpdate = Promise.resolve();

  /** The hosted event's name, or null when no event is hosted. */
  function getHostedEventName(): string | null {
    const { hostedEventId } = hostSession.store.getState();
    if (hostedEventId === null) return null;
    return eventsStore.getState().entriesById.get(hostedEventId)?.summary?.name ?? null;
  }

  async function startListener(): Promise<TcpListener> {
    const endpoint = createSocketEndpoint();
    const lastPort = await portRepository.load();
    const { port, close } = await listenOnFreePort(
      tcpServer,
      lastPort,
      endpoint.acceptConnection,
      handleListenerFailure,
    );
    const detachServer = hostSession.attachServer(endpoint);
    const releaseWakeLock = wakeLock.acquire();
    if (port !== lastPort) void portRepository.save(port);
    return {
      port,
      close() {
        detachServer();
        releaseWakeLock();
        return close();
      },
    };
  }

  async function stopListener(): Promise<void> {
    await listener?.close();
    listener = null;
    hasListenerFailed = false;
  }

  function handleListenerFailure(): void {
    hasListenerFailed = true;
    setTimeout(scheduleUpdate, REBIND_DELAY_MS);
  }

  async function updateListener(): Promise<void> {
    const eventName = getHostedEventName();
    withdrawAdvertisement?.();
    withdrawAdvertisement = null;
    if (eventName === null || !lifecycle.isForeground()) {
      store.setState({ status: eventName === null ? "off" : "starting", port: null });
      await stopListener();
      return;
    }

    if (hasListenerFailed) await stopListener();
    if (!listener) {
      store.setState({ status: "starting", port: null });
      listener = await startListener().catch(() => null);
      store.setState({ status: listener ? "on" : "failed", port: listener?.port ?? null });
    }
    if (!listener) return;
    withdrawAdvertisement = await hostDiscovery
      .publish({ hostId, eventName, port: listener.port })
      .catch(() => null);
  }

  /** Updates run one at a time, and each reads the latest state. */
  function scheduleUpdate(): void {
    lastUpdate = lastUpdate.then(updateListener);
  }

  let hostedEventName = getHostedEventName();
  function handleStateChange(): void {
    if (getHostedEventName() === hostedEventName) return;
    hostedEventName = getHostedEventName();
    scheduleUpdate();
  }

  // The listener is bound to every interface and outlives a change of network. The advertisement
  // may not, and a bind that failed may now succeed.
  let lastAddress: string | null = null;
  function handleNetworkState({ address }: NetworkState): void {
    if (address === lastAddress) return;
    lastAddress = address;
    scheduleUpdate();
  }

  localNetwork.subscribe(() => {
    if (hostedEventName !== null) localNetwork.getState().then(handleNetworkState, scheduleUpdate);
  });
  hostSession.store.subscribe(handleStateChange);
  eventsStore.subscribe(handleStateChange);
  lifecycle.subscribe(scheduleUpdate);
  scheduleUpdate();
  return store;
}
