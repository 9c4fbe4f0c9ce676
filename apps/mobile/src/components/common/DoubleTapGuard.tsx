import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { type GestureResponderEvent, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 28;

type Area = { left: number; top: number; width: number; height: number };

const BlockLastTouchContext = createContext(() => {});

/** Provides `useDoubleTapGuard`. It must fill the window, because it uses page coordinates. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const lastTouchArea = useRef<Area | null>(null);
  const [blockedArea, setBlockedArea] = useState<Area | null>(null);
  const blockLastTouch = useCallback(() => setBlockedArea(lastTouchArea.current), []);

  useEffect(() => {
    if (blockedArea === null) return;
    const timer = setTimeout(() => setBlockedArea(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [blockedArea]);

  function recordTouch({ nativeEvent }: GestureResponderEvent): false {
    lastTouchArea.current = {
      left: nativeEvent.pageX - DOUBLE_TAP_RADIUS,
      top: nativeEvent.pageY - DOUBLE_TAP_RADIUS,
      width: 2 * DOUBLE_TAP_RADIUS,
      height: 2 * DOUBLE_TAP_RADIUS,
    };
    return false;
  }

  return (
    <View className="flex-1" onStartShouldSetResponderCapture={recordTouch}>
      <BlockLastTouchContext value={blockLastTouch}>{children}</BlockLastTouchContext>
      {blockedArea && <View className="absolute" collapsable={false} style={blockedArea} />}
    </View>
  );
}

/**
 * When a tap mounts or unmounts the caller, a different control moves under the finger. This
 * blocks that position briefly, so that a double tap does not press it. Other positions stay live.
 */
export function useDoubleTapGuard(): void {
  const blockLastTouch = useContext(BlockLastTouchContext);
  useLayoutEffect(() => {
    blockLastTouch();
    return blockLastTouch;
  }, [blockLastTouch]);
}
