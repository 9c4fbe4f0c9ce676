import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from "react";
import { ScrollView, View } from "react-native";

const FIELD_MARGIN = 16;

/** A text field reports itself on focus, and null on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

type FormScrollViewProps = { className?: string; contentClassName?: string; children: ReactNode };

/** Keeps the focused field in view when the keyboard shrinks the viewport, which iOS does not. */
export function FormScrollView({
  className,
  contentClassName,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollToFocusedField = useCallback(() => {
    if (contentRef.current === null) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const minOffsetY = Math.min(top, top + height + FIELD_MARGIN - viewportRef.current.height);
      if (viewportRef.current.offsetY < minOffsetY) {
        scrollViewRef.current?.scrollTo({ y: minOffsetY });
      }
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      className={className}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToFocusedField();
      }}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
