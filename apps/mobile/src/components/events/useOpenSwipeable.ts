import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

export type SetOpenSwipeable = (swipeable: SwipeableMethods | null) => void;

/** Keeps at most one row swiped open. Passing null, or leaving the screen, closes it. */
export function useOpenSwipeable(): SetOpenSwipeable {
  const openSwipeableRef = useRef<SwipeableMethods | null>(null);
  const setOpenSwipeable = useCallback<SetOpenSwipeable>((swipeable) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  useFocusEffect(useCallback(() => () => setOpenSwipeable(null), [setOpenSwipeable]));
  return setOpenSwipeable;
}
