import type { Clipboard } from "@waypick/platform";
import { setStringAsync } from "expo-clipboard";

export const clipboard: Clipboard = {
  async setText(text) {
    await setStringAsync(text);
  },
};
