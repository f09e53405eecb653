import { hash, randomUUID } from "node:crypto";

import { isConstraintViolation } from "../../db/errors";
import { lockUser } from "../../db/locks";
import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { enqueueJob } from "../../jobs/jobQueue";
import { addMilliseconds, HOUR_MS } from "../../time/durations";
import { getUser } from "../users/userRows";
import { syncPayoutAccountJob } from "./payoutAccounts";
import { callProvider } from "./providerCall";
import { buildPayoutReturnUrl, type OnboardingFailure } from "./returnPage";

const STATE_LIFETIME_MS = HOUR_MS;

function hashState(state: string): string {
  return hash("sha256", state);
}

export async function createPayoutLink(
  dependencies: Dependencies,
  user: CurrentUser,
  origin: string,
): Promise<{ url: string }> {
  const { clock, db, paymentGateway } = dependencies;
  const owner = await getUser(db, user.id);
  const { id, fullName, email, phone, taxId } = owner;
  const state = randomUUID();
  const link = await callProvider(dependencies, (gateway) =>
    gateway.createOnboardingLink({
      owner: { id, fullName, email, phone, taxId },
      payoutAccountId: owner.payoutAccountId,
      returnUrl: buildPayoutReturnUrl(origin),
      state,
    }),
  );
  if (paymentGateway.completeOnboarding) {
    const values = {
      stateHash: hashState(state),
      expiresAt: addMilliseconds(clock.now(), STATE_LIFETIME_MS),
    };
    await db
      .insertInto("onboardingStates")
      .values({ sessionId: user.sessionId, ...values })
      .onConflict((conflict) => conflict.column("sessionId").doUpdateSet(values))
      .execute();
  }
  if (owner.payoutAccountId !== null || link.payoutAccountId === null) return link;

  const { payoutAccountId } = await db
    .updateTable("users")
    .set(({ fn, val }) => ({
      payoutAccountId: fn.coalesce("payoutAccountId", val(link.payoutAccountId)),
      payoutAccountStatus: fn.coalesce("payoutAccountStatus", val("pending" as const)),
    }))
    .where("id", "=", id)
    .returning("payoutAccountId")
    .executeTakeFirstOrThrow();
  // Two concurrent first requests create two accounts. The link must be for the stored one.
  return payoutAccountId === link.payoutAccountId
    ? link
    : createPayoutLink(dependencies, user, origin);
}

/** Consumes `state` and replaces the owner's account. Returns false if `state` no longer exists. */
function linkPayoutAccount(
  { db, jobQueue }: Dependencies,
  ownerId: string,
  state: string,
  payoutAccountId: string,
): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, ownerId);
    const { numDeletedRows } = await transaction
      .deleteFrom("onboardingStates")
      .where("stateHash", "=", hashState(state))
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) return false;

    await transaction
      .updateTable("users")
      .set({ payoutAccountId, payoutAccountStatus: "pending" })
      .where("id", "=", ownerId)
      .where("payoutAccountId", "is distinct from", payoutAccountId)
      .execute();
    await enqueueJob(jobQueue, transaction, syncPayoutAccountJob, { payoutAccountId });
    return true;
  });
}

/**
 * Links the account of an OAuth return to the owner whose session created its `state`. Returns null
 * on success, and for a return from hosted onboarding, which has no `state`.
 */
export async function completeOnboarding(
  dependencies: Dependencies,
  origin: string,
  query: URLSearchParams,
): Promise<OnboardingFailure | null> {
  const { clock, db, paymentGateway } = dependencies;
  const state = query.get("state");
  if (state === null || !paymentGateway.completeOnboarding) return null;

  const session = await db
    .selectFrom("onboardingStates")
    .innerJoin("sessions", "sessions.id", "onboardingStates.sessionId")
    .select("sessions.userId")
    .where("stateHash", "=", hashState(state))
    .where("onboardingStates.expiresAt", ">", clock.now())
    .executeTakeFirst();
  if (!session) return "invalid_state";

  try {
    const account = await callProvider(dependencies, async (gateway) =>
      gateway.completeOnboarding?.({ returnUrl: buildPayoutReturnUrl(origin), query }),
    );
    if (!account) return "access_denied";
    const isLinked = await linkPayoutAccount(
      dependencies,
      session.userId,
      state,
      account.payoutAccountId,
    );
    return isLinked ? null : "invalid_state";
  } catch (error) {
    if (isConstraintViolation(error, "users_payout_account_key")) return "account_in_use";
    dependencies.logger.error({ error }, "onboarding return failed");
    return "service_unavailable";
  }
}
