import type { PeriodPrice } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";

export async function replacePrices(
  transaction: Transaction,
  officeId: string,
  prices: PeriodPrice[],
): Promise<void> {
  await transaction.deleteFrom("periodPrices").where("officeId", "=", officeId).execute();
  if (prices.length === 0) return;
  await transaction
    .insertInto("periodPrices")
    .values(prices.map((price) => ({ ...price, officeId })))
    .execute();
}
