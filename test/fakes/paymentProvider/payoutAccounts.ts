import { randomUUID } from "node:crypto";

import type { PayoutAccountStatus } from "@meumocho/contracts";
import type {
  OnboardingLink,
  OnboardingRequest,
  OnboardingReturn,
} from "@meumocho/server/modules/payments/paymentGateway";

import { getProviderBehaviour, type FakeProvider } from "./state";

async function createPayoutAccount({ db }: FakeProvider): Promise<string> {
  const { id } = await db
    .insertInto("payoutAccounts")
    .defaultValues()
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function createOnboardingLink(
  provider: FakeProvider,
  request: OnboardingRequest,
): Promise<OnboardingLink> {
  const isOAuth = (await getProviderBehaviour(provider)).onboarding === "oauth";
  const payoutAccountId = request.payoutAccountId ?? (await createPayoutAccount(provider));
  const link = await provider.db
    .insertInto("onboardingLinks")
    .values({
      payoutAccountId,
      returnUrl: request.returnUrl,
      state: isOAuth ? request.state : null,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return {
    payoutAccountId: isOAuth ? null : payoutAccountId,
    // The return URL has the host by which the phone reaches the dev server.
    url: new URL(`/dev/onboarding/${link.id}`, request.returnUrl).href,
  };
}

/**
 * Submits the page at a link, which works once. Returns the account and the URL that the owner is
 * redirected to, or undefined if the link was used.
 */
export async function submitOnboarding(
  { db }: FakeProvider,
  linkId: string,
  status: PayoutAccountStatus,
): Promise<{ payoutAccountId: string; redirectUrl: URL } | undefined> {
  const link = await db
    .deleteFrom("onboardingLinks")
    .where("id", "=", linkId)
    .returningAll()
    .executeTakeFirst();
  if (!link) return undefined;

  const { payoutAccountId, returnUrl, state } = link;
  const code = randomUUID();
  await db
    .updateTable("payoutAccounts")
    .set({ status, authorizationCode: code })
    .where("id", "=", payoutAccountId)
    .execute();
  const redirectUrl = new URL(returnUrl);
  if (state !== null) redirectUrl.search = new URLSearchParams({ code, state }).toString();
  return { payoutAccountId, redirectUrl };
}

/** Exchanges an OAuth `code`, which works once. */
export async function completeOnboarding(
  { db }: FakeProvider,
  { query }: OnboardingReturn,
): Promise<{ payoutAccountId: string } | null> {
  const account = await db
    .updateTable("payoutAccounts")
    .set({ authorizationCode: null })
    .where("authorizationCode", "=", query.get("code"))
    .returning("id as payoutAccountId")
    .executeTakeFirst();
  return account ?? null;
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
