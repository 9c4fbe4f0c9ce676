import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";

import { usePlatform } from "../../platform";

/** Takes over Android's back button, which would otherwise pop the screen. */
export function useBackButton(onPress: () => void): void {
  const { backButton } = usePlatform();

  // The latest subscriber wins, so the subscription must not be renewed on each render.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });

  useFocusEffect(useCallback(() => backButton.subscribe(() => onPressRef.current()), [backButton]));
}
