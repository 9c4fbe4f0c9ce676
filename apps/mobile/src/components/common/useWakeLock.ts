import { useEffect } from "react";

import { usePlatform } from "../../platform";

export function useWakeLock(isEnabled: boolean): void {
  const { wakeLock } = usePlatform();
  useEffect(() => (isEnabled ? wakeLock.acquire() : undefined), [isEnabled, wakeLock]);
}
