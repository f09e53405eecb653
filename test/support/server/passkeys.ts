import { createAuthenticator } from "../../fakes/authenticator";
import { createApiClient, getSuccessBody } from "../factories/apiClient";
import { buildSignUpBody } from "../factories/users";

/** Requests the options of the ceremony at `path`, and posts a new credential there. */
export async function postRegistration(client, path, authenticator, { body, ...overrides } = {}) {
  const options = await getSuccessBody(client.post(`${path}/options`, body));
  const credential = authenticator.createCredential({ ...options, ...overrides });
  return client.post(path, { ...body, credential });
}

/** Requests the options of the ceremony at `path`, and posts an assertion there. */
export async function postAssertion(client, path, authenticator, overrides = {}) {
  const options = await getSuccessBody(client.post(`${path}/options`));
  const credential = authenticator.createAssertion({ ...options, ...overrides });
  return client.post(path, { credential });
}

export async function addPasskey(client, body = {}) {
  const authenticator = createAuthenticator();
  const passkey = await getSuccessBody(
    postRegistration(client, "/me/passkeys", authenticator, { body }),
  );
  return { ...passkey, authenticator };
}

/** Like `createUser`, with an `authenticator` in place of a password. */
export async function createPasskeyUser(server) {
  const authenticator = createAuthenticator();
  const body = buildSignUpBody({ password: undefined });
  const session = await getSuccessBody(
    postRegistration(createApiClient(server), "/auth/passkey/signup", authenticator, { body }),
  );
  return { ...createApiClient(server, session), user: session.user, authenticator };
}
