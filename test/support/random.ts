import { hash } from "node:crypto";

export interface Random {
  /** Both ends are included. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    return Number.parseInt(hash("md5", `${seed}:${drawCount}`).slice(0, 8), 16) / 2 ** 32;
  }

  return {
    drawInteger: (min, max) => min + Math.floor(drawFraction() * (max - min + 1)),
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem(items) {
      const item = items[Math.floor(drawFraction() * items.length)];
      if (item === undefined) throw new Error("items must not be empty");
      return item;
    },
  };
}
