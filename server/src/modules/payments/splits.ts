import { sumCents } from "@meumocho/contracts";

import type { Split } from "./paymentGateway";

export function getSplitTotal(split: Split): number {
  return split.ownerCents + split.platformCents;
}

export function sumSplits(splits: Split[]): Split {
  return {
    ownerCents: sumCents(splits.map((split) => split.ownerCents)),
    platformCents: sumCents(splits.map((split) => split.platformCents)),
  };
}

/** Neither part goes below zero. */
export function subtractSplit(split: Split, subtrahend: Split): Split {
  return {
    ownerCents: Math.max(0, split.ownerCents - subtrahend.ownerCents),
    platformCents: Math.max(0, split.platformCents - subtrahend.platformCents),
  };
}

export function capSplit(split: Split, limit: Split): Split {
  return {
    ownerCents: Math.min(split.ownerCents, limit.ownerCents),
    platformCents: Math.min(split.platformCents, limit.platformCents),
  };
}

/**
 * Splits `amountCents`, taking up to `preferred.ownerCents` from the owner and the rest from the
 * platform. What exceeds one party's part of `available` moves to the other party.
 */
export function takeSplit(
  amountCents: number,
  { preferred, available }: { preferred: Split; available: Split },
): Split {
  const ownerCents = Math.max(
    Math.min(amountCents, preferred.ownerCents, available.ownerCents),
    amountCents - available.platformCents,
  );
  return { ownerCents, platformCents: amountCents - ownerCents };
}
