import { type RefObject, useContext, useRef, useState } from "react";
import type { View } from "react-native";

import { FocusedFieldContext } from "./FormScrollView";

type FieldFocus = {
  /** For the view that holds the field's label, input and error. */
  fieldRef: RefObject<View | null>;
  isFocused: boolean;
  setIsFocused(isFocused: boolean): void;
  scrollIntoView(): void;
};

/** Tracks an input's focus, and has the enclosing `FormScrollView` keep it above the keyboard. */
export function useFieldFocus(): FieldFocus {
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocusedState] = useState(false);
  return {
    fieldRef,
    isFocused,
    setIsFocused(hasFocus) {
      setIsFocusedState(hasFocus);
      setFocusedField(hasFocus ? fieldRef.current : null);
    },
    scrollIntoView: () => setFocusedField(fieldRef.current),
  };
}
