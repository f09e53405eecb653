import { hash } from "node:crypto";

/** The same `seed` gives the same choices. Their interleaving still depends on timing. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** From 0 up to, and excluding, `limit`. */
  function drawInteger(limit: number) {
    drawCount += 1;
    return hash("sha256", `${seed} ${drawCount}`, "buffer").readUInt32BE() % limit;
  }

  return {
    drawInteger,
    drawBoolean: (truePercentage: number) => drawInteger(100) < truePercentage,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(items.length)],
  };
}
