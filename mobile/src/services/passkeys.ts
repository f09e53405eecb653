import * as Passkeys from "react-native-passkeys";

import type { PasskeyResult, PasskeyService } from "./types";

type CreationOptions = Parameters<typeof Passkeys.create>[0];
type RequestOptions = Parameters<typeof Passkeys.get>[0];

function hasNativeCode(error: unknown, code: string): boolean {
  return error instanceof Error && "code" in error && error.code === code;
}

/** iOS reports a cancellation in the error's code, and Android in its message. */
function isCancellation(error: unknown): boolean {
  if (hasNativeCode(error, "ERR_USER_CANCELLED")) return true;
  return error instanceof Error && error.message.includes("UserCancelled");
}

async function awaitCredential(request: Promise<object | null>): Promise<PasskeyResult> {
  try {
    const credential = await request;
    if (!credential) return { status: "cancelled" };
    // Native records return absent fields as null, whereas WebAuthn's JSON omits them.
    const json = JSON.stringify(credential, (_key, value: unknown) => value ?? undefined);
    return { status: "completed", credential: JSON.parse(json) };
  } catch (error) {
    if (isCancellation(error)) return { status: "cancelled" };
    // The iOS module throws before any prompt if Face ID or Touch ID is not enrolled, or locked out.
    if (hasNativeCode(error, "ERR_BIOMETRIC")) return { status: "biometrics_unavailable" };
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) => awaitCredential(Passkeys.create(options as CreationOptions)),
  getCredential: (options) => awaitCredential(Passkeys.get(options as RequestOptions)),
};
