import { hash } from "node:crypto";

export interface Random {
  /** Both ends are included. */
  sampleInteger(min: number, max: number): number;
  sampleBoolean(probability: number): boolean;
  sampleItem<Item>(items: readonly Item[]): Item;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let sampleCount = 0;

  function sampleFraction(): number {
    sampleCount += 1;
    return Number.parseInt(hash("md5", `${seed}:${sampleCount}`).slice(0, 8), 16) / 2 ** 32;
  }

  return {
    sampleInteger: (min, max) => min + Math.floor(sampleFraction() * (max - min + 1)),
    sampleBoolean: (probability) => sampleFraction() < probability,
    sampleItem(items) {
      const item = items[Math.floor(sampleFraction() * items.length)];
      if (item === undefined) throw new Error("items must not be empty");
      return item;
    },
  };
}
