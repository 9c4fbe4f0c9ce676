import type { Unsubscribe } from "@waypick/platform";

export const TICK_INTERVAL_MS = 500;

export type SubscribeToTicks = (listener: () => void) => Unsubscribe;

/** One timer for any number of listeners. It runs only while there is a listener. */
export function createTicker(): SubscribeToTicks {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  return (listener) => {
    if (listeners.size === 0) timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(timer);
    };
  };
}
