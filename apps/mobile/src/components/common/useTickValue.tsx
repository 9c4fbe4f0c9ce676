import { useIsFocused } from "@react-navigation/native";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
  useSyncExternalStore,
} from "react";

import { createTicker, type SubscribeToTicks } from "./ticker";

const subscribeToNothing: SubscribeToTicks = () => () => {};
const TickContext = createContext(subscribeToNothing);

/** Drives every clock of one screen, and stops while another screen covers it. */
export function TickProvider({ children }: { children: ReactNode }): ReactElement {
  const [subscribeToTicks] = useState(createTicker);
  const isFocused = useIsFocused();
  return (
    <TickContext value={isFocused ? subscribeToTicks : subscribeToNothing}>{children}</TickContext>
  );
}

/** Calls `getValue` on each tick, and re-renders the caller only when the result changes. */
export function useTickValue<TValue extends string | number | boolean | null>(
  getValue: () => TValue,
): TValue {
  return useSyncExternalStore(useContext(TickContext), getValue);
}
