import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenStack, ScreenStackItem } from "react-native-screens";

import type { StackViewProps } from "../platform";
import { useThemeColors } from "../theme/ThemeProvider";

const HIDDEN_HEADER = { hidden: true };

export function NativeStackView({ screens, onDismiss }: StackViewProps): ReactElement {
  const { background } = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <ScreenStack style={styles.stack}>
      {screens.map(({ key, isSwipeBackEnabled, content }, index) => (
        <ScreenStackItem
          key={key}
          screenId={key}
          activityState={2}
          style={StyleSheet.absoluteFill}
          contentStyle={{ backgroundColor: background }}
          aria-hidden={index < screens.length - 1}
          headerConfig={HIDDEN_HEADER}
          stackAnimation={isMotionReduced ? "fade" : "default"}
          replaceAnimation="push"
          gestureEnabled={isSwipeBackEnabled}
          // Android's back button goes through navigation, so that a screen can prevent removal.
          nativeBackButtonDismissalEnabled={false}
          onDismissed={({ nativeEvent }) => onDismiss(key, nativeEvent.dismissCount)}
        >
          {content}
        </ScreenStackItem>
      ))}
    </ScreenStack>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
