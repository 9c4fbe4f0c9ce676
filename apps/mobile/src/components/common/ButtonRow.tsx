import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useLayout } from "./useLayout";

/** Equal-width buttons, cancel first and the main action last. They stack under large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { isLargeText, isTablet } = useLayout();
  if (isLargeText && !isTablet) return <View className="gap-2">{children}</View>;
  return (
    <View className="flex-row gap-2.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} className="flex-1 justify-center">
            {button}
          </View>
        ))}
    </View>
  );
}
