import * as Passkeys from "react-native-passkeys";

import type { PasskeyResult, PasskeyService } from "./types";

type CreationOptions = Parameters<typeof Passkeys.create>[0];
type RequestOptions = Parameters<typeof Passkeys.get>[0];

/** iOS reports a cancellation in the error's code, and Android in its message. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? error.code : null;
  return code === "ERR_USER_CANCELLED" || error.message.includes("UserCancelled");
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
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => Passkeys.isSupported(),
  createCredential: (options) => awaitCredential(Passkeys.create(options as CreationOptions)),
  getCredential: (options) => awaitCredential(Passkeys.get(options as RequestOptions)),
};
