import type { AppLifecycle, BackButton, Clock, DeepLinks } from "@waypick/platform";
import { AppState, BackHandler, Linking } from "react-native";

export const clock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
};

// iOS reports "inactive" under a permission prompt or Control Center, where the app keeps running.
export const lifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== "background",
  subscribe(listener) {
    let wasForeground = lifecycle.isForeground();
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = state !== "background";
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};

export const deepLinks: DeepLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export const backButton: BackButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
