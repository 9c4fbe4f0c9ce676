import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

export function useKeyboardVisibility(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, []);
  return isVisible;
}
