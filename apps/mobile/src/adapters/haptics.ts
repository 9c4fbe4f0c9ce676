import type { HapticPattern, Haptics } from "@waypick/platform";
import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from "expo-haptics";

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  play(pattern) {
    // Many tablets have no vibration motor, and timing does not depend on one.
    PLAYERS[pattern]().catch(() => {});
  },
};
