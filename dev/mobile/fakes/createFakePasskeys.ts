// A software authenticator (ES256, attestation "none") whose responses the real server verifies.
// Byte layouts: https://www.w3.org/TR/webauthn-3/#sctn-authenticator-data
import { encodeCBOR, type CBORType } from "@levischuck/tiny-cbor";
import { p256 } from "@noble/curves/nist.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad as base64url } from "@scure/base";
import { getRandomBytes } from "expo-crypto";
import { z } from "zod";

import type { PasskeyResult, PasskeyService, WebAuthnJson } from "@/services/types";

// The dev server's relying party.
const RELYING_PARTY_ID = "localhost";
const ORIGIN = "http://localhost:8081";

const STORAGE_KEY = "fakePasskeys";
const USER_PRESENT_AND_VERIFIED_FLAGS = 0x05;
const ATTESTED_CREDENTIAL_FLAG = 0x40;

const creationOptionsSchema = z.object({
  challenge: z.string(),
  user: z.object({ id: z.string() }),
});
const requestOptionsSchema = z.object({
  challenge: z.string(),
  allowCredentials: z.array(z.object({ id: z.string() })).default([]),
});

/** Each field is base64url. */
interface StoredPasskey {
  id: string;
  privateKey: string;
  userHandle: string;
}

interface PasskeyStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

function encodeClientData(type: string, challenge: string): Uint8Array {
  return utf8ToBytes(JSON.stringify({ type, challenge, origin: ORIGIN }));
}

function encodeAuthenticatorData(flags: number): Uint8Array {
  const signatureCounter = new Uint8Array(4);
  return concatBytes(sha256(utf8ToBytes(RELYING_PARTY_ID)), Uint8Array.of(flags), signatureCounter);
}

function encodeCosePublicKey(privateKey: Uint8Array): Uint8Array {
  const uncompressedPoint = p256.getPublicKey(privateKey, false);
  return encodeCBOR(
    new Map<number, CBORType>([
      [1, 2], // Key type: EC2
      [3, -7], // Algorithm: ES256
      [-1, 1], // Curve: P-256
      [-2, uncompressedPoint.slice(1, 33)], // x
      [-3, uncompressedPoint.slice(33)], // y
    ]),
  );
}

function encodeAttestationObject(id: Uint8Array, privateKey: Uint8Array): Uint8Array {
  const aaguid = new Uint8Array(16);
  const authenticatorData = concatBytes(
    encodeAuthenticatorData(USER_PRESENT_AND_VERIFIED_FLAGS | ATTESTED_CREDENTIAL_FLAG),
    aaguid,
    Uint8Array.of(0, id.length),
    id,
    encodeCosePublicKey(privateKey),
  );
  return encodeCBOR(
    new Map<string, CBORType>([
      ["fmt", "none"],
      ["attStmt", new Map()],
      ["authData", authenticatorData],
    ]),
  );
}

function buildResult(id: string, response: WebAuthnJson): PasskeyResult {
  const credential = { id, rawId: id, type: "public-key", clientExtensionResults: {}, response };
  return { status: "completed", credential };
}

export function createFakePasskeys(storage: PasskeyStorage): PasskeyService {
  function readPasskeys(): StoredPasskey[] {
    return JSON.parse(storage.getItem(STORAGE_KEY) ?? "[]");
  }

  async function createCredential(options: WebAuthnJson): Promise<PasskeyResult> {
    const { challenge, user } = creationOptionsSchema.parse(options);
    const id = getRandomBytes(16);
    const privateKey = getRandomBytes(32);
    const passkey: StoredPasskey = {
      id: base64url.encode(id),
      privateKey: base64url.encode(privateKey),
      userHandle: user.id,
    };
    storage.setItem(STORAGE_KEY, JSON.stringify([passkey, ...readPasskeys()]));
    return buildResult(passkey.id, {
      clientDataJSON: base64url.encode(encodeClientData("webauthn.create", challenge)),
      attestationObject: base64url.encode(encodeAttestationObject(id, privateKey)),
      transports: ["internal"],
    });
  }

  /** Signs with the newest allowed passkey, and cancels if there is none. */
  async function getCredential(options: WebAuthnJson): Promise<PasskeyResult> {
    const { challenge, allowCredentials } = requestOptionsSchema.parse(options);
    const allowedIds = allowCredentials.map(({ id }) => id);
    const passkey = readPasskeys().find(
      ({ id }) => allowedIds.length === 0 || allowedIds.includes(id),
    );
    if (!passkey) return { status: "cancelled" };

    const clientData = encodeClientData("webauthn.get", challenge);
    const authenticatorData = encodeAuthenticatorData(USER_PRESENT_AND_VERIFIED_FLAGS);
    const signedData = concatBytes(authenticatorData, sha256(clientData));
    const signature = p256.sign(signedData, base64url.decode(passkey.privateKey), {
      format: "der",
    });
    return buildResult(passkey.id, {
      clientDataJSON: base64url.encode(clientData),
      authenticatorData: base64url.encode(authenticatorData),
      signature: base64url.encode(signature),
      userHandle: passkey.userHandle,
    });
  }

  return { isSupported: () => true, createCredential, getCredential };
}
