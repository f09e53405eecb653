import type { PayoutAccountStatus } from "@meumocho/contracts";
import type { OnboardingRequest } from "@meumocho/server/modules/payments/paymentGateway";

import type { FakeProvider } from "./state";

export async function createOnboardingLink(
  { db }: FakeProvider,
  request: OnboardingRequest,
): Promise<{ payoutAccountId: string; url: string }> {
  const payoutAccountId =
    request.payoutAccountId ??
    (
      await db
        .insertInto("payoutAccounts")
        .defaultValues()
        .returning("id")
        .executeTakeFirstOrThrow()
    ).id;
  const link = await db
    .insertInto("onboardingLinks")
    .values({ payoutAccountId, returnUrl: request.returnUrl })
    .returning("id")
    .executeTakeFirstOrThrow();
  // The return URL has the host by which the phone reaches the dev server.
  return { payoutAccountId, url: new URL(`/dev/onboarding/${link.id}`, request.returnUrl).href };
}

/** A link works once. */
export function consumeOnboardingLink(
  { db }: FakeProvider,
  linkId: string,
): Promise<{ payoutAccountId: string; returnUrl: string } | undefined> {
  return db
    .deleteFrom("onboardingLinks")
    .where("id", "=", linkId)
    .returningAll()
    .executeTakeFirst();
}

export function getPayoutAccount(
  { db }: FakeProvider,
  payoutAccountId: string,
): Promise<{ status: PayoutAccountStatus }> {
  return db
    .selectFrom("payoutAccounts")
    .select("status")
    .where("id", "=", payoutAccountId)
    .executeTakeFirstOrThrow();
}

export async function setPayoutAccountStatus(
  { db }: FakeProvider,
  payoutAccountId: string,
  status: PayoutAccountStatus,
): Promise<void> {
  await db
    .updateTable("payoutAccounts")
    .set({ status })
    .where("id", "=", payoutAccountId)
    .returning("id")
    .executeTakeFirstOrThrow();
}
