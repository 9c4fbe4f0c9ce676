import type { AppLifecycle } from "@waypick/platform";

export type FakeLifecycle = AppLifecycle & { setForeground(isForeground: boolean): void };

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;
  return {
    isForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      isInForeground = isForeground;
      for (const listener of listeners) listener(isForeground);
    },
  };
}
