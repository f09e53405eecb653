import { verifyAuthenticationResponse, verifyRegistrationResponse } from "@simplewebauthn/server";

import type { PasskeyResult } from "@/services/types";

import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";

const CHALLENGE = "Y2hhbGxlbmdl";
const EXPECTED_VALUES = {
  expectedChallenge: CHALLENGE,
  expectedOrigin: "http://localhost:8081",
  expectedRPID: "localhost",
};

function serializeCredential(result: PasskeyResult) {
  return JSON.parse(JSON.stringify(result)).credential;
}

async function registerPasskey() {
  const { passkeys } = createFakeDevice("", {}).services;
  const result = await passkeys.createCredential({ challenge: CHALLENGE, user: { id: "dXNlcg" } });
  const response = serializeCredential(result);
  return { passkeys, ...(await verifyRegistrationResponse({ ...EXPECTED_VALUES, response })) };
}

it("creates a credential that the server's library verifies", async () => {
  expect((await registerPasskey()).verified).toBe(true);
});

it("signs an assertion that the server's library verifies", async () => {
  const { passkeys, registrationInfo } = await registerPasskey();

  const response = serializeCredential(await passkeys.getCredential({ challenge: CHALLENGE }));

  const { credential } = registrationInfo!;
  const { verified } = await verifyAuthenticationResponse({
    ...EXPECTED_VALUES,
    response,
    credential,
  });
  expect(verified).toBe(true);
});

it("cancels when allowCredentials lists no stored passkey", async () => {
  const { passkeys } = await registerPasskey();

  const result = await passkeys.getCredential({
    challenge: CHALLENGE,
    allowCredentials: [{ id: "b3RoZXI" }],
  });

  expect(result).toEqual({ status: "cancelled" });
});
