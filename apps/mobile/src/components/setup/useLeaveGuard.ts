import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useRootNavigation } from "../../routes";
import { selectHasChanges, useSetupState } from "./setupStore";

type LeaveGuard = {
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Leaves without asking, once the changes are saved. */
  leaveToDashboard(eventId: string): void;
};

/** Holds back any navigation that would drop unsaved changes, Android's back button included. */
export function useLeaveGuard(): LeaveGuard {
  const navigation = useRootNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(useSetupState(selectHasChanges), ({ data }) => {
    Keyboard.dismiss();
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave: () => blockedAction && navigation.dispatch(blockedAction),
    cancelLeave: () => setBlockedAction(null),
    leaveToDashboard(eventId) {
      isSavedRef.current = true;
      navigation.popTo("Dashboard", { eventId });
    },
  };
}
