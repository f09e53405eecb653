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

/** What each party still holds of a payment, after the refunds that are owed or settled. */
export function getHeldSplit(
  payment: Split & { ownerRefundCents: number; platformRefundCents: number },
): Split {
  return subtractSplit(payment, {
    ownerCents: payment.ownerRefundCents,
    platformCents: payment.platformRefundCents,
  });
}
