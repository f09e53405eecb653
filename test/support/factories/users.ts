import { createApiClient, getSuccessBody } from "./apiClient";

export const PASSWORD = "correct horse battery";

let userCount = 0;

export function buildSignUpBody(overrides = {}) {
  userCount += 1;
  return {
    fullName: "Ana Souza",
    email: `user${userCount}@example.com`,
    phone: "+5511987654321",
    password: PASSWORD,
    ...overrides,
  };
}

/** Returns a signed-in API client that also has `id`, `user` and `session`. */
export async function createUser(server, { roles, ...overrides } = {}) {
  const session = await getSuccessBody(
    createApiClient(server).post("/auth/signup", buildSignUpBody(overrides)),
  );
  const client = createApiClient(server, session);
  if (roles) session.user = await getSuccessBody(client.patch("/me", { roles }));
  return { ...client, id: session.user.id, user: session.user, session };
}

export function postLogin(server, email, password = PASSWORD) {
  return createApiClient(server).post("/auth/login", { email, password });
}

/** Returns an API client with a new session of an existing user, and that user's `id`. */
export async function logIn(server, email, password = PASSWORD) {
  const session = await getSuccessBody(postLogin(server, email, password));
  return { ...createApiClient(server, session), id: session.user.id };
}

/** Permits the calls that require recent authentication. */
export function reauthenticate(user) {
  return getSuccessBody(user.post("/auth/reauthenticate", { password: PASSWORD }));
}

export function createDentist(server, overrides = {}) {
  return createUser(server, { roles: ["dentist"], cro: "123456", croUf: "SP", ...overrides });
}

/** An owner without a payout account. */
export function createUnverifiedOwner(server, overrides = {}) {
  return createUser(server, {
    roles: ["advertiser"],
    fullName: "Carlos Lima",
    phone: "+5511912345678",
    ...overrides,
  });
}

/** Has the CNPJ 11.444.777/0001-61. */
export async function createOwnerWithTaxId(server) {
  const owner = await createOwner(server);
  await getSuccessBody(owner.patch("/me", { taxId: "11444777000161" }));
  return owner;
}

/** Applies `action`, "verify" or "restrict", at the fake provider, which sends its webhook. */
export async function changePayoutAccount(owner, action) {
  const { payoutAccountId } = await getSuccessBody(owner.get("/me"));
  await getSuccessBody(owner.post(`/dev/payout-accounts/${payoutAccountId}/${action}`));
}

/** An owner with a verified payout account. */
export async function createOwner(server, overrides = {}) {
  const owner = await createUnverifiedOwner(server, overrides);
  await getSuccessBody(owner.post("/me/payout-link"));
  await changePayoutAccount(owner, "verify");
  owner.session.user = await getSuccessBody(owner.get("/me"));
  return { ...owner, user: owner.session.user };
}
