import type { NetworkState } from "@waypick/platform";
import { useEffect, useState } from "react";

import { usePlatform } from "../../platform";

/** Returns null until the first reading. */
export function useNetworkState(): NetworkState | null {
  const { localNetwork, lifecycle } = usePlatform();
  const [networkState, setNetworkState] = useState<NetworkState | null>(null);

  useEffect(() => {
    function refreshState(): void {
      localNetwork
        .getState()
        .then(setNetworkState, () => setNetworkState({ isWifiConnected: true, address: null }));
    }
    refreshState();
    const subscriptions = [localNetwork.subscribe(refreshState), lifecycle.subscribe(refreshState)];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [localNetwork, lifecycle]);

  return networkState;
}
