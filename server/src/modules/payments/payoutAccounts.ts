import type { PayoutAccountStatus } from "@meumocho/contracts";

import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import type { QueueJob } from "../../jobs/types";
import { callProvider } from "./providerCall";
import { buildPayoutReturnUrl } from "./returnPage";

export async function createPayoutLink(
  dependencies: Dependencies,
  user: CurrentUser,
  origin: string,
): Promise<{ url: string }> {
  const { id, fullName, email, phone, taxId } = user;
  const link = await callProvider(dependencies, (gateway) =>
    gateway.createOnboardingLink({
      owner: { id, fullName, email, phone, taxId },
      payoutAccountId: user.payoutAccountId,
      returnUrl: buildPayoutReturnUrl(origin),
    }),
  );
  const { payoutAccountId } = await dependencies.db
    .updateTable("users")
    .set(({ fn, val }) => ({
      payoutAccountId: fn.coalesce("payoutAccountId", val(link.payoutAccountId)),
      payoutAccountStatus: fn.coalesce("payoutAccountStatus", val("pending" as const)),
    }))
    .where("id", "=", id)
    .returning("payoutAccountId")
    .executeTakeFirstOrThrow();

  // Two first requests at once create two accounts. The owner must onboard the one that was stored.
  const isLinkForOtherAccount =
    user.payoutAccountId === null && payoutAccountId !== link.payoutAccountId;
  return isLinkForOtherAccount
    ? createPayoutLink(dependencies, { ...user, payoutAccountId }, origin)
    : link;
}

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
