import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";

import { isoCBOR } from "@simplewebauthn/server/helpers";

import { createApiClient, getSuccessBody } from "../factories/apiClient";
import { buildSignUpBody } from "../factories/users";

// Byte layouts: https://www.w3.org/TR/webauthn-3/#sctn-authenticator-data
const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_CREDENTIAL_FLAG = 0x40;

function encodeClientData(type, { challenge, origin = "http://localhost:8081" }) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeAuthenticatorData(
  { rpId = "localhost", isUserVerified = true, signatureCount = 0 },
  extraFlags = 0,
) {
  const flags = USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0) | extraFlags;
  return Buffer.concat([hash("sha256", rpId, "buffer"), Buffer.of(flags, 0, 0, 0, signatureCount)]);
}

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: "jwk" });
  const es256Parameters = new Map().set(1, 2).set(3, -7).set(-1, 1);
  return isoCBOR.encode(
    es256Parameters.set(-2, Buffer.from(x, "base64url")).set(-3, Buffer.from(y, "base64url")),
  );
}

/** One software passkey. Its methods take the server's options, to which a test can add faults. */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentialId = randomBytes(16);
  const id = credentialId.toString("base64url");

  function buildCredential(fields) {
    const entries = Object.entries(fields).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString("base64url"),
    ]);
    return { id, rawId: id, type: "public-key", response: Object.fromEntries(entries) };
  }

  return {
    id,
    createCredential({ format = "none", statement = new Map(), ...options }) {
      const authData = Buffer.concat([
        encodeAuthenticatorData(options, ATTESTED_CREDENTIAL_FLAG),
        Buffer.alloc(16),
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: format, attStmt: statement, authData }));
      return buildCredential({
        clientDataJSON: encodeClientData("webauthn.create", options),
        attestationObject: isoCBOR.encode(attestation),
      });
    },
    createAssertion(options) {
      const clientDataJSON = encodeClientData("webauthn.get", options);
      const authenticatorData = encodeAuthenticatorData(options);
      const signedData = Buffer.concat([
        authenticatorData,
        hash("sha256", clientDataJSON, "buffer"),
      ]);
      const signature = sign("sha256", signedData, privateKey);
      return buildCredential({ clientDataJSON, authenticatorData, signature });
    },
  };
}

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
