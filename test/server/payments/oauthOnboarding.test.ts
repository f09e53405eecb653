import { beforeEach, describe, expect, it, vi } from "vitest";

import { setProviderBehaviour } from "../../fakes/paymentProvider/state";
import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

beforeEach(() => setProviderBehaviour(server.provider, { onboarding: "oauth" }));

/** Returns the query that the provider adds to the return URL. */
async function grantAccess(owner) {
  const { url } = await getSuccessBody(owner.post("/me/payout-link"));
  const redirect = await owner.post(new URL(url).pathname, { status: "verified" });
  return Object.fromEntries(new URL(redirect.headers.location).searchParams);
}

async function startOnboarding() {
  const owner = await createUser(server, { roles: ["advertiser"] });
  return { owner, query: await grantAccess(owner) };
}

/** The browser has no session. */
async function fetchReturnPage(query) {
  const path = `/return/payout?${new URLSearchParams(query)}`;
  return (await createApiClient(server).get(path, { "accept-language": "en" })).text;
}

async function getPayoutAccountId(owner) {
  const { payoutAccountId } = await server.dependencies.db
    .selectFrom("users")
    .select("payoutAccountId")
    .where("id", "=", owner.id)
    .executeTakeFirstOrThrow();
  return payoutAccountId;
}

describe("OAuth onboarding", () => {
  it("stores no account before the return", async () => {
    const { owner } = await startOnboarding();

    expect(await getPayoutAccountId(owner)).toBeNull();
  });

  it("links and verifies the account of the owner who created the link", async () => {
    const { owner, query } = await startOnboarding();
    await startOnboarding();

    await fetchReturnPage(query);
    await runDueJobs(server);

    expect((await owner.get("/me")).body.payoutVerified).toBe(true);
  });

  it("redirects to meumocho://payout without the query", async () => {
    const { query } = await startOnboarding();

    expect(await fetchReturnPage(query)).toContain('url=meumocho://payout"');
  });

  it("keeps a verified account verified when access is granted again", async () => {
    const { owner, query } = await startOnboarding();
    await fetchReturnPage(query);
    await runDueJobs(server);

    await fetchReturnPage(await grantAccess(owner));

    expect((await owner.get("/me")).body.payoutVerified).toBe(true);
  });

  it.each([
    ["no state", {}],
    ["an unknown state", { state: "unknown" }],
  ])("links nothing with %s", async (_description, stateQuery) => {
    const { owner, query } = await startOnboarding();

    await fetchReturnPage({ code: query.code, ...stateQuery });

    expect(await getPayoutAccountId(owner)).toBeNull();
  });

  it("keeps the account when a used state returns with another account's code", async () => {
    const { owner, query } = await startOnboarding();
    await fetchReturnPage(query);
    const payoutAccountId = await getPayoutAccountId(owner);
    const { code } = (await startOnboarding()).query;

    await fetchReturnPage({ ...query, code });

    expect(await getPayoutAccountId(owner)).toBe(payoutAccountId);
  });

  it("refuses a state after 1 hour", async () => {
    const { query } = await startOnboarding();

    await advanceClock(server, { hours: 1 });

    expect(await fetchReturnPage(query)).toContain("This link has expired");
  });

  it("links nothing after the session that created the link has ended", async () => {
    const { owner, query } = await startOnboarding();
    await owner.post("/auth/logout", { refreshToken: owner.session.refreshToken });

    await fetchReturnPage(query);

    expect(await getPayoutAccountId(owner)).toBeNull();
  });

  it("reports denied access", async () => {
    const { state } = (await startOnboarding()).query;

    expect(await fetchReturnPage({ state, error: "access_denied" })).toContain("not authorised");
  });

  it("refuses an account that another owner has linked", async () => {
    const first = await startOnboarding();
    await fetchReturnPage(first.query);
    const second = await startOnboarding();
    vi.spyOn(server.dependencies.paymentGateway, "completeOnboarding").mockResolvedValueOnce({
      payoutAccountId: await getPayoutAccountId(first.owner),
    });

    expect(await fetchReturnPage(second.query)).toContain("already connected to another");
  });

  it("links the account on a reload after a provider outage", async () => {
    const { owner, query } = await startOnboarding();
    await setProviderBehaviour(server.provider, { isAvailable: false });
    await fetchReturnPage(query);
    await setProviderBehaviour(server.provider, { isAvailable: true });

    await fetchReturnPage(query);

    expect(await getPayoutAccountId(owner)).toMatch(/^acct_/);
  });
});
