import type { PayoutAccountStatus } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import type { QueueJob } from "../../jobs/types";
import { createNotification } from "../notifications/createNotification";
import { callProvider } from "./providerCall";

/** Stores the status that the provider reports. A change to `restricted` notifies the owner. */
export async function syncPayoutAccount(
  dependencies: Dependencies,
  payoutAccountId: string,
): Promise<PayoutAccountStatus> {
  const { status } = await callProvider(dependencies, (gateway) =>
    gateway.getPayoutAccount(payoutAccountId),
  );
  await dependencies.db.transaction().execute(async (transaction) => {
    // Of concurrent calls, only the one that changes the status gets the row.
    const owner = await transaction
      .updateTable("users")
      .set({ payoutAccountStatus: status })
      .where("payoutAccountId", "=", payoutAccountId)
      .where("payoutAccountStatus", "<>", status)
      .returning("id")
      .executeTakeFirst();
    if (owner && status === "restricted") {
      await createNotification(dependencies, transaction, {
        type: "payout_account_restricted",
        userId: owner.id,
      });
    }
  });
  return status;
}

export const syncPayoutAccountJob: QueueJob<{ payoutAccountId: string }> = {
  name: "sync-payout-account",
  async process(dependencies, { payoutAccountId }) {
    await syncPayoutAccount(dependencies, payoutAccountId);
  },
};
