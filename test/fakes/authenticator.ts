import { generateKeyPairSync, hash, randomBytes, sign, type KeyObject } from "node:crypto";

import { isoCBOR } from "@simplewebauthn/server/helpers";

// Byte layouts: https://www.w3.org/TR/webauthn-3/#sctn-authenticator-data
const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_CREDENTIAL_FLAG = 0x40;

interface CeremonyOptions {
  challenge?: string;
  origin?: string;
  rpId?: string;
  isUserVerified?: boolean;
  signatureCount?: number;
  /** Of the attestation. */
  format?: string;
  statement?: Map<string, string>;
}

type Credential<Field extends string> = {
  id: string;
  rawId: string;
  type: "public-key";
  response: Record<Field, string>;
};

export interface Authenticator {
  id: string;
  createCredential(options: CeremonyOptions): Credential<"clientDataJSON" | "attestationObject">;
  createAssertion(
    options: CeremonyOptions,
  ): Credential<"clientDataJSON" | "authenticatorData" | "signature">;
}

function encodeClientData(
  type: string,
  { challenge, origin = "http://localhost:8081" }: CeremonyOptions,
): Buffer {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeAuthenticatorData(
  { rpId = "localhost", isUserVerified = true, signatureCount = 0 }: CeremonyOptions,
  extraFlags = 0,
): Buffer {
  const flags = USER_PRESENT_FLAG | (isUserVerified ? USER_VERIFIED_FLAG : 0) | extraFlags;
  return Buffer.concat([hash("sha256", rpId, "buffer"), Buffer.of(flags, 0, 0, 0, signatureCount)]);
}

function encodeCoseKey(publicKey: KeyObject): Uint8Array {
  const { x = "", y = "" } = publicKey.export({ format: "jwk" });
  const es256Parameters = new Map().set(1, 2).set(3, -7).set(-1, 1);
  return isoCBOR.encode(
    es256Parameters.set(-2, Buffer.from(x, "base64url")).set(-3, Buffer.from(y, "base64url")),
  );
}

/** One software passkey. Its methods take the server's options, to which a test can add faults. */
export function createAuthenticator(): Authenticator {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentialId = randomBytes(16);
  const id = credentialId.toString("base64url");

  function buildCredential<Field extends string>(
    fields: Record<Field, Uint8Array>,
  ): Credential<Field> {
    const entries = Object.entries<Uint8Array>(fields).map(([name, bytes]) => [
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
