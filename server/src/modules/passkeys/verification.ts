import type { WebAuthnJson } from "@meumocho/contracts";
import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from "@simplewebauthn/server";

import type { Dependencies } from "../../dependencies";
import { ProblemError } from "../../http/problem";
import { consumeChallenge, type Ceremony } from "./challenges";
import { parseAssertion, parseRegistration } from "./credentials";
import { getAllowedOrigins, SUPPORTED_ALGORITHM_IDS } from "./relyingParty";

export function createUnknownPasskeyError(): ProblemError {
  return new ProblemError("passkey_rejected", "credential.id is not a passkey of the account");
}

/** The parsers and the WebAuthn library throw plain errors for a credential that they refuse. */
async function runCredentialCheck<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await check();
  } catch (error) {
    throw new ProblemError("passkey_rejected", `credential is invalid: ${String(error)}`);
  }
}

/** Verifies a newly created passkey, and returns it with the user handle that it was created for. */
export async function verifyRegistration(
  dependencies: Dependencies,
  ceremony: Ceremony,
  credential: WebAuthnJson,
): Promise<{ authSubject: string; credential: WebAuthnCredential }> {
  const { config } = dependencies;
  const { response, challenge } = await runCredentialCheck(() => parseRegistration(credential));
  const { authSubject } = await consumeChallenge(dependencies, ceremony, challenge);
  const result = await runCredentialCheck(() =>
    verifyRegistrationResponse({
      response,
      expectedChallenge: challenge,
      expectedOrigin: getAllowedOrigins(config),
      expectedRPID: config.PASSKEY_DOMAIN,
      supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
    }),
  );
  if (!result.verified) throw new ProblemError("passkey_rejected", "The attestation is invalid");
  if (result.registrationInfo.credential.id !== response.id) {
    throw new ProblemError("passkey_rejected", "credential.id differs from the attested id");
  }
  return { authSubject, credential: result.registrationInfo.credential };
}

/** Verifies a signature by a stored passkey, records the use, and returns the passkey. */
export async function verifyAssertion(
  dependencies: Dependencies,
  ceremony: Ceremony,
  credential: WebAuthnJson,
): Promise<{ id: string; userId: string }> {
  const { clock, config, db } = dependencies;
  const { response, challenge } = await runCredentialCheck(() => parseAssertion(credential));
  await consumeChallenge(dependencies, ceremony, challenge);
  const passkey = await db
    .selectFrom("passkeys")
    .select(["id", "userId", "publicKey", "signatureCount"])
    .where("credentialId", "=", response.id)
    .executeTakeFirstOrThrow(createUnknownPasskeyError);
  const result = await runCredentialCheck(() =>
    verifyAuthenticationResponse({
      response,
      expectedChallenge: challenge,
      expectedOrigin: getAllowedOrigins(config),
      expectedRPID: config.PASSKEY_DOMAIN,
      credential: {
        id: response.id,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    }),
  );
  if (!result.verified) throw new ProblemError("passkey_rejected", "The signature is invalid");

  await db
    .updateTable("passkeys")
    .set({ signatureCount: result.authenticationInfo.newCounter, lastUsedAt: clock.now() })
    .where("id", "=", passkey.id)
    .execute();
  return passkey;
}
