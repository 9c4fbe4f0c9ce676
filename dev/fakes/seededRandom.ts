import type { RandomSource } from "@waypick/platform";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type SeededRandom = RandomSource & {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
};

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const getInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    getInteger,
    createUuid: () =>
      "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => getInteger(0, 15).toString(16)),
    getRandomBytes: (byteCount) => Uint8Array.from({ length: byteCount }, () => getInteger(0, 255)),
  };
}
