import type { DiscoveredHost } from "@waypick/platform";
import { useEffect, useState, useSyncExternalStore } from "react";

import { usePlatform } from "../../platform";
import { useServices } from "../../stores/servicesContext";

/** After this long the list says that nothing was found. The scan continues. */
const SEARCH_TIMEOUT_MS = 5000;

type Discovery = { hosts: DiscoveredHost[]; isSearching: boolean };

/** The other devices that host an event on this network. */
export function useDiscoveredHosts(): Discovery {
  const { hostDiscovery, lifecycle } = usePlatform();
  const { deviceId } = useServices();
  // iOS ends a suspended app's scan, and the permission may have changed in Settings.
  const isForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
  const [hosts, setHosts] = useState<DiscoveredHost[]>([]);
  const [isSearching, setIsSearching] = useState(true);

  useEffect(() => {
    if (!isForeground) return;
    setHosts([]);
    setIsSearching(true);
    const timer = setTimeout(() => setIsSearching(false), SEARCH_TIMEOUT_MS);
    const stopScan = hostDiscovery.scan(setHosts);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [hostDiscovery, isForeground]);

  return { hosts: hosts.filter((host) => host.hostId !== deviceId), isSearching };
}
