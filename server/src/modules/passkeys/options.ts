import type { SignUpProfile, User, WebAuthnJson } from "@meumocho/contracts";
import { generateAuthenticationOptions, generateRegistrationOptions } from "@simplewebauthn/server";

import type { Dependencies } from "../../dependencies";
import type { CurrentUser } from "../../http/route";
import { createEmailTakenError, findUserByEmail, getUser } from "../users/userRows";
import { CHALLENGE_LIFETIME_MS, createChallenge, type Ceremony } from "./challenges";
import { assertBelowPasskeyLimit, findCredentialIds, type CredentialId } from "./passkeyRows";
import { SUPPORTED_ALGORITHM_IDS } from "./relyingParty";

// The preconditions of a registration are checked with its options, so that the phone does not
// store a passkey that the server then refuses.

async function buildCreationOptions(
  dependencies: Dependencies,
  ceremony: Ceremony,
  { email, fullName }: Pick<User, "email" | "fullName">,
  excludeCredentials: CredentialId[],
): Promise<WebAuthnJson> {
  const { challenge, authSubject } = await createChallenge(dependencies, ceremony);
  const options = await generateRegistrationOptions({
    rpName: "Meu Mocho",
    rpID: dependencies.config.PASSKEY_DOMAIN,
    userID: new Uint8Array(Buffer.from(authSubject)),
    userName: email,
    userDisplayName: fullName,
    challenge,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials,
    // A resident key is what allows a login without an e-mail address.
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
    supportedAlgorithmIDs: SUPPORTED_ALGORITHM_IDS,
  });
  return { ...options };
}

async function buildRequestOptions(
  dependencies: Dependencies,
  ceremony: Ceremony,
  allowCredentials: CredentialId[],
): Promise<WebAuthnJson> {
  const { challenge } = await createChallenge(dependencies, ceremony);
  const options = await generateAuthenticationOptions({
    rpID: dependencies.config.PASSKEY_DOMAIN,
    challenge,
    timeout: CHALLENGE_LIFETIME_MS,
    allowCredentials,
    userVerification: "required",
  });
  return { ...options };
}

export async function createSignUpOptions(
  dependencies: Dependencies,
  profile: SignUpProfile,
): Promise<WebAuthnJson> {
  if (await findUserByEmail(dependencies.db, profile.email)) throw createEmailTakenError();
  return buildCreationOptions(dependencies, { purpose: "sign_up" }, profile, []);
}

export async function createRegistrationOptions(
  dependencies: Dependencies,
  userId: string,
): Promise<WebAuthnJson> {
  const user = await getUser(dependencies.db, userId);
  const credentialIds = await findCredentialIds(dependencies.db, user.id);
  assertBelowPasskeyLimit(credentialIds);
  const ceremony = { purpose: "registration", authSubject: user.authSubject } as const;
  return buildCreationOptions(dependencies, ceremony, user, credentialIds);
}

export function createLoginOptions(dependencies: Dependencies): Promise<WebAuthnJson> {
  return buildRequestOptions(dependencies, { purpose: "login" }, []);
}

export async function createReauthenticationOptions(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<WebAuthnJson> {
  const credentialIds = await findCredentialIds(dependencies.db, user.id);
  const ceremony = { purpose: "reauthentication", authSubject: user.authSubject } as const;
  return buildRequestOptions(dependencies, ceremony, credentialIds);
}
