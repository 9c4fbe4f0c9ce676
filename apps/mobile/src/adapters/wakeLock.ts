import type { WakeLock } from "@waypick/platform";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export const wakeLock: WakeLock = {
  acquire() {
    const tag = randomUUID();
    // Android rejects both calls while the app has no activity, when there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
      deactivateKeepAwake(tag).catch(() => {});
    };
  },
};
