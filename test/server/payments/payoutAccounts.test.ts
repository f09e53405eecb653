import { describe, expect, it } from "vitest";

import { setPayoutAccountStatus } from "../../fakes/paymentProvider/payoutAccounts";
import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { getSuccessBody } from "../../support/factories/apiClient";
import { createPendingBooking } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice } from "../../support/factories/offices";
import {
  changePayoutAccount,
  createOwner,
  createUnverifiedOwner,
} from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createOnboardingPath(owner) {
  const { url } = await getSuccessBody(owner.post("/me/payout-link"));
  return new URL(url).pathname;
}

describe("payout onboarding", () => {
  it("stores a pending account when the first link is created", async () => {
    const owner = await createUnverifiedOwner(server);

    await owner.post("/me/payout-link");

    expect((await owner.get("/me")).body).toMatchObject({
      payoutAccountStatus: "pending",
      payoutVerified: false,
    });
  });

  it("verifies the account when the hosted page is completed", async () => {
    const owner = await createUnverifiedOwner(server);

    await owner.post(await createOnboardingPath(owner), { status: "verified" });

    expect((await owner.get("/me")).body.payoutVerified).toBe(true);
  });

  it("leads from the hosted page back to meumocho://payout", async () => {
    const owner = await createUnverifiedOwner(server);
    const redirect = await owner.post(await createOnboardingPath(owner), {
      status: "verified",
    });

    const page = await owner.get(new URL(redirect.headers.location).pathname);

    expect(page.text).toContain('href="meumocho://payout"');
  });

  it("creates a working link after the previous one was used", async () => {
    const owner = await createUnverifiedOwner(server);
    await owner.post(await createOnboardingPath(owner), { status: "pending" });

    await owner.post(await createOnboardingPath(owner), { status: "verified" });

    expect((await owner.get("/me")).body.payoutVerified).toBe(true);
  });

  it.each([0, 1])(
    "verifies the stored account through link %i of two concurrent first links",
    async (index) => {
      const owner = await createUnverifiedOwner(server);
      const paths = await Promise.all([createOnboardingPath(owner), createOnboardingPath(owner)]);

      await owner.post(paths[index], { status: "verified" });

      expect((await owner.get("/me")).body.payoutVerified).toBe(true);
    },
  );

  it("records a withdrawn verification on its webhook", async () => {
    const owner = await createOwner(server);

    await changePayoutAccount(owner, "restrict");

    expect((await owner.get("/me")).body).toMatchObject({
      payoutAccountStatus: "restricted",
      payoutVerified: false,
    });
  });

  it("re-reads the account on request when the webhook is lost", async () => {
    const owner = await createOwner(server);
    await setPayoutAccountStatus(server.provider, owner.user.payoutAccountId, "restricted");

    const response = await owner.post("/me/payout-account/sync");

    expect(response.body.payoutAccountStatus).toBe("restricted");
  });

  it("re-reads the account after the provider refuses a checkout when the webhook is lost", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await setPayoutAccountStatus(server.provider, owner.user.payoutAccountId, "restricted");
    await expect(createPendingBooking(server, { owner, office })).rejects.toThrow(
      "payout_account_unavailable",
    );

    await runDueJobs(server);

    expect((await owner.get("/me")).body.payoutAccountStatus).toBe("restricted");
  });

  it("returns 503 during a provider outage", async () => {
    const owner = await createUnverifiedOwner(server);
    await setProviderBehaviour(server.provider, { isAvailable: false });

    const response = await owner.post("/me/payout-link");

    expect(response.body).toMatchObject({ status: 503, code: "payment_provider_unavailable" });
  });
});
