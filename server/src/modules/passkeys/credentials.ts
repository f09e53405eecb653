import type { WebAuthnJson } from "@meumocho/contracts";
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from "@simplewebauthn/server";
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from "@simplewebauthn/server/helpers";
import { z } from "zod";

/** WebAuthn allows 1,023 bytes. */
const MAX_CREDENTIAL_ID_LENGTH = 1364;

/**
 * Bounds the CBOR and JSON decoding, which precedes authentication. An attestation with the longest
 * credential id, an RSA-4096 key and its signature has under 3,000 characters.
 */
const encodedDataField = z.string().max(8192);

const credentialSchema = z.object({
  id: z.base64url().max(MAX_CREDENTIAL_ID_LENGTH),
  rawId: z.string(),
  type: z.literal("public-key"),
  clientExtensionResults: z.object({}).default({}),
});

const registrationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: encodedDataField, attestationObject: encodedDataField }),
});

const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: encodedDataField,
    authenticatorData: encodedDataField,
    signature: encodedDataField,
  }),
});

interface ParsedCredential<Response> {
  response: Response;
  challenge: string;
}

function readChallenge(clientDataJson: string): string {
  return z.base64url().parse(decodeClientDataJSON(clientDataJson).challenge);
}

/**
 * The options request no attestation, so a client sends none or a self-signed one. For a certificate
 * chain, the verifier would download revocation lists from URLs that the client chose.
 */
function assertNoAttestationCertificates(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get("fmt");
  if ((format !== "none" && format !== "packed") || attestation.get("attStmt").get("x5c")) {
    throw new Error("attestationObject must not contain certificates");
  }
}

/** Throws if `credential` is malformed. */
export function parseRegistration(
  credential: WebAuthnJson,
): ParsedCredential<RegistrationResponseJSON> {
  const registration = registrationSchema.parse(credential);
  assertNoAttestationCertificates(registration.response.attestationObject);
  return { response: registration, challenge: readChallenge(registration.response.clientDataJSON) };
}

/** Throws if `credential` is malformed. */
export function parseAssertion(
  credential: WebAuthnJson,
): ParsedCredential<AuthenticationResponseJSON> {
  const assertion = assertionSchema.parse(credential);
  return { response: assertion, challenge: readChallenge(assertion.response.clientDataJSON) };
}
