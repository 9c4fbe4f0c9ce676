import type { Adapters } from "@waypick/platform";
import { type ComponentType, createContext, type ReactNode, useContext } from "react";

export type DatePickerProps = {
  label: string;
  /** A calendar date, `YYYY-MM-DD`. */
  date: string;
  onChange: (date: string) => void;
};

export type StackScreen = {
  key: string;
  isSwipeBackEnabled: boolean;
  content: ReactNode;
};

export type StackViewProps = {
  /** Bottom to top. The last screen is the visible one. */
  screens: StackScreen[];
  onDismiss: (key: string, dismissCount: number) => void;
};

/** What an entry point passes to `App`: the adapters, and the UI that needs native code. */
export type Platform = Adapters & {
  DatePicker: ComponentType<DatePickerProps>;
  StackView: ComponentType<StackViewProps>;
  useFontScale: () => number;
};

export const PlatformContext = createContext<Platform | null>(null);

export function usePlatform(): Platform {
  const platform = useContext(PlatformContext);
  if (platform === null) throw new Error("usePlatform requires a PlatformContext provider");
  return platform;
}
