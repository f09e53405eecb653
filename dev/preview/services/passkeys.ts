import type { PasskeyResult, PasskeyService, WebAuthnJson } from "@/services/types";

async function awaitCredential(request: Promise<Credential | null>): Promise<PasskeyResult> {
  try {
    const credential = await request;
    if (!(credential instanceof PublicKeyCredential)) return { status: "cancelled" };
    return { status: "completed", credential: { ...credential.toJSON() } };
  } catch (error) {
    if (error instanceof Error && error.name === "NotAllowedError") return { status: "cancelled" };
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => "PublicKeyCredential" in window,
  createCredential(options: WebAuthnJson & PublicKeyCredentialCreationOptionsJSON) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return awaitCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options: WebAuthnJson & PublicKeyCredentialRequestOptionsJSON) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return awaitCredential(navigator.credentials.get({ publicKey }));
  },
};
