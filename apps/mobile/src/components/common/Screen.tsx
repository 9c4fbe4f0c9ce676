import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDoubleTapGuard } from "./DoubleTapGuard";
import { SheetHost } from "./SheetHost";
import { useKeyboardVisibility } from "./useKeyboardVisibility";
import { WriteErrorBanner } from "./WriteErrorBanner";

type ScreenProps = {
  /** A tab bar extends under the home indicator and applies the bottom inset itself. */
  hasTabBar?: boolean;
  children: ReactNode;
};

/** The root of every screen: safe areas, keyboard avoidance, sheets and the write error banner. */
export function Screen({ hasTabBar = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  useDoubleTapGuard();
  return (
    // Android draws edge to edge, so like iOS it does not resize the window for the keyboard.
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <SheetHost>
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: hasTabBar || isKeyboardVisible ? 0 : insets.bottom,
          }}
        >
          <WriteErrorBanner />
          {children}
        </View>
      </SheetHost>
    </KeyboardAvoidingView>
  );
}
