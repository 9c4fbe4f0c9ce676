import type { RandomSource } from "@waypick/platform";
import { getRandomValues, randomUUID } from "expo-crypto";

export const random: RandomSource = {
  createUuid: () => randomUUID(),
  // expo-crypto's own getRandomBytes falls back to Math.random under a debugger.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
