import { PERIODS, type Period, type PeriodPrice } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { Address } from "./address";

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

export function listPrices(transaction: Transaction, officeId: string): Promise<PeriodPrice[]> {
  return transaction
    .selectFrom("periodPrices")
    .select(["period", "priceCents"])
    .where("officeId", "=", officeId)
    .execute();
}

/** A null in `centsByPeriod` removes the period's price, and an absent period keeps it. */
export async function changePrices(
  transaction: Transaction,
  officeId: string,
  centsByPeriod: Partial<Record<Period, number | null>>,
): Promise<void> {
  const currentPrices = await listPrices(transaction, officeId);
  const keptPrices = currentPrices.filter(({ period }) => centsByPeriod[period] === undefined);
  const newPrices = PERIODS.flatMap((period) => {
    const priceCents = centsByPeriod[period];
    return priceCents ? [{ period, priceCents }] : [];
  });
  await replacePrices(transaction, officeId, [...keptPrices, ...newPrices]);
}

/** Search by price reads these copies. Call it after a published office's city or prices change. */
export async function copyLocationToPrices(
  transaction: Transaction,
  officeId: string,
  { uf, cityCode }: Address,
): Promise<void> {
  await transaction
    .updateTable("periodPrices")
    .set({ uf, cityCode })
    .where("officeId", "=", officeId)
    .execute();
}
