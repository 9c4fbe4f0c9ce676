import type { Adapters, DiscoveredHost, Unsubscribe } from "@waypick/platform";
import type { HelperClient, HelperSession } from "@waypick/sync";

/** Scans while a joined event cannot reach its host, and follows that host to a new address. */
export function startHostRediscovery(
  helperClient: HelperClient,
  { hostDiscovery, lifecycle }: Pick<Adapters, "hostDiscovery" | "lifecycle">,
): void {
  let stopScan: Unsubscribe | null = null;
  let sessionSubscriptions: Unsubscribe[] = [];

  /** Only the active session, which is first, and sessions with pending upserts try to connect. */
  function selectOfflineSessions(): HelperSession[] {
    return helperClient.store.getState().sessions.filter((session, index) => {
      const { connectionStatus, pendingCount } = session.store.getState();
      return connectionStatus === "offline" && (index === 0 || pendingCount > 0);
    });
  }

  function updateHostAddresses(hosts: DiscoveredHost[]): void {
    for (const session of selectOfflineSessions()) {
      const { hostId, hostAddress } = session.store.getState();
      const host = hosts.find((candidate) => candidate.hostId === hostId);
      if (host && (host.address !== hostAddress.host || host.port !== hostAddress.port)) {
        void session.setHostAddress({ host: host.address, port: host.port });
      }
    }
  }

  function updateScan(): void {
    if (lifecycle.isForeground() && selectOfflineSessions().length > 0) {
      stopScan ??= hostDiscovery.scan(updateHostAddresses);
    } else {
      stopScan?.();
      stopScan = null;
    }
  }

  function subscribeToSessions(): void {
    for (const unsubscribe of sessionSubscriptions) unsubscribe();
    const { sessions } = helperClient.store.getState();
    sessionSubscriptions = sessions.map((session) => session.store.subscribe(updateScan));
    updateScan();
  }

  helperClient.store.subscribe(subscribeToSessions);
  lifecycle.subscribe(updateScan);
  subscribeToSessions();
}
