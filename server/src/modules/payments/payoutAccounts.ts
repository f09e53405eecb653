import type { PayoutAccountStatus } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import type { QueueJob } from "../../jobs/types";
import { callProvider } from "./providerCall";

/** Reads the account's status from the provider and stores it. */
export async function syncPayoutAccount(
  dependencies: Dependencies,
  payoutAccountId: string,
): Promise<PayoutAccountStatus> {
  const { status } = await callProvider(dependencies, (gateway) =>
    gateway.getPayoutAccount(payoutAccountId),
  );
  await dependencies.db
    .updateTable("users")
    .set({ payoutAccountStatus: status })
    .where("payoutAccountId", "=", payoutAccountId)
    .execute();
  return status;
}

export const syncPayoutAccountJob: QueueJob<{ payoutAccountId: string }> = {
  name: "sync-payout-account",
  async process(dependencies, { payoutAccountId }) {
    await syncPayoutAccount(dependencies, payoutAccountId);
  },
};
