import type { SignUpProfile } from "@meumocho/contracts";
import Constants from "expo-constants";

import { ApiError, type PasskeyErrorCode } from "@/api/ApiError";
import { useApi, useSessionManager } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";
import type { PasskeyResult, WebAuthnJson } from "@/services/types";
import { finishReauthentication } from "@/stores/reauthenticationStore";

const MAX_DEVICE_NAME_LENGTH = 80;

/** Dismissing the system prompt is no error, except in a sign-up, whose form stays unsaved. */
interface PasskeyCeremonies {
  isPasskeySupported: boolean;
  signUpWithPasskey(profile: SignUpProfile): Promise<void>;
  signInWithPasskey(): Promise<void>;
  reauthenticateWithPasskey(): Promise<void>;
  addPasskey(): Promise<void>;
}

function getDeviceName(): string {
  return [...(Constants.deviceName ?? "")].slice(0, MAX_DEVICE_NAME_LENGTH).join("");
}

async function readCredential(
  prompt: Promise<PasskeyResult>,
  errorCode: PasskeyErrorCode,
): Promise<WebAuthnJson | null> {
  const result = await prompt.catch(() => {
    throw new ApiError(errorCode);
  });
  return result.status === "completed" ? result.credential : null;
}

export function usePasskeyCeremonies(): PasskeyCeremonies {
  const api = useApi();
  const { startSession } = useSessionManager();
  const { passkeys } = useServices();

  function createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null> {
    return readCredential(passkeys.createCredential(options), "passkey_not_created");
  }

  function getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null> {
    return readCredential(passkeys.getCredential(options), "passkey_not_found");
  }

  async function signUpWithPasskey(profile: SignUpProfile): Promise<void> {
    const credential = await createCredential(
      await api.createPasskeySignUpOptions({ body: profile }),
    );
    if (!credential) throw new ApiError("cancelled");
    const body = { ...profile, credential, deviceName: getDeviceName() };
    await startSession(await api.signUpWithPasskey({ body }));
  }

  async function signInWithPasskey(): Promise<void> {
    const credential = await getCredential(await api.createPasskeyLoginOptions());
    if (!credential) return;
    await startSession(await api.logInWithPasskey({ body: { credential } }));
  }

  async function reauthenticateWithPasskey(): Promise<void> {
    const credential = await getCredential(await api.createPasskeyReauthenticationOptions());
    if (!credential) return;
    await api.reauthenticateWithPasskey({ body: { credential } });
    finishReauthentication(true);
  }

  async function addPasskey(): Promise<void> {
    const credential = await createCredential(await api.createPasskeyRegistrationOptions());
    if (!credential) return;
    await api.addPasskey({ body: { credential, deviceName: getDeviceName() } });
  }

  return {
    isPasskeySupported: passkeys.isSupported(),
    signUpWithPasskey,
    signInWithPasskey,
    reauthenticateWithPasskey,
    addPasskey,
  };
}
