import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** A screen's main actions, pinned below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View className="w-full max-w-[720px] gap-2 self-center px-4 pt-2 pb-3">{children}</View>;
}
