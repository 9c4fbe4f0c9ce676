import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "./useBackButton";
import { useKeyboardVisibility } from "./useKeyboardVisibility";
import { useLayout } from "./useLayout";

const HANDLE_HEIGHT = 20;
const TOP_MARGIN = 8;
const MAX_WIDTH = 600;
const ANIMATION_CONFIG = { duration: 160 };

type SheetFrameProps = {
  label: string;
  onClose: () => void;
  children: ReactNode;
};

/**
 * The sliding panel and its scrim. `Screen` shrinks this frame above the keyboard, so fields in
 * a sheet are ordinary text inputs: `BottomSheetTextInput` would offset the panel a second time.
 */
export function SheetFrame({ label, onClose, children }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisibility();
  const windowHeight = useLayout().height;
  const [frameHeight, setFrameHeight] = useState(windowHeight);
  const sheetRef = useRef<BottomSheet>(null);
  useBackButton(onClose);

  function handleSwipeDown(): void {
    onClose();
    // `onClose` may keep the sheet mounted, to confirm discarding its edits.
    sheetRef.current?.snapToIndex(0);
  }

  return (
    <>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <View
        style={styles.column}
        onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          onClose={handleSwipeDown}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-label={label}
              aria-modal
              onAccessibilityEscape={onClose}
              className="border-border border-x bg-surface"
              style={{
                maxHeight: frameHeight - insets.top - TOP_MARGIN - HANDLE_HEIGHT,
                paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
              }}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </>
  );
}

function SheetHandle(): ReactElement {
  // The panel is taller than the handle so that its corners keep their full radius.
  return (
    <View className="items-center overflow-hidden pt-2" style={styles.handle}>
      <View className="absolute inset-x-0 top-0 h-12 rounded-t-sheet border border-border bg-surface" />
      <View className="h-1 w-10 rounded-full bg-border-strong" />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_WIDTH,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
  handle: { height: HANDLE_HEIGHT },
});
