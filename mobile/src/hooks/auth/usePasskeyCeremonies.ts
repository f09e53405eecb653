import type { Session, SignUpProfile } from "@meumocho/contracts";
import Constants from "expo-constants";

import { ApiError, type PasskeyErrorCode } from "@/api/ApiError";
import { useApi, useSessionManager } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";
import type { PasskeyResult, WebAuthnJson } from "@/services/types";
import { finishReauthentication } from "@/stores/reauthenticationStore";

import { useLostSessionRecovery } from "./useLostSessionRecovery";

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
  if (result.status === "biometrics_unavailable") throw new ApiError("passkey_needs_biometrics");
  return result.status === "completed" ? result.credential : null;
}

export function usePasskeyCeremonies(): PasskeyCeremonies {
  const api = useApi();
  const { startSession } = useSessionManager();
  const { passkeys } = useServices();
  const runWithRecovery = useLostSessionRecovery();

  function createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null> {
    return readCredential(passkeys.createCredential(options), "passkey_not_created");
  }

  function getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null> {
    return readCredential(passkeys.getCredential(options), "passkey_not_found");
  }

  async function createAccount(profile: SignUpProfile): Promise<Session | null> {
    const credential = await createCredential(
      await api.createPasskeySignUpOptions({ body: profile }),
    );
    if (!credential) return null;
    const body = { ...profile, credential, deviceName: getDeviceName() };
    return api.signUpWithPasskey({ body });
  }

  async function createSession(): Promise<Session | null> {
    const credential = await getCredential(await api.createPasskeyLoginOptions());
    return credential && api.logInWithPasskey({ body: { credential } });
  }

  async function signUpWithPasskey(profile: SignUpProfile): Promise<void> {
    const session = await runWithRecovery(() => createAccount(profile), createSession);
    if (!session) throw new ApiError("cancelled");
    await startSession(session);
  }

  async function signInWithPasskey(): Promise<void> {
    const session = await createSession();
    if (session) await startSession(session);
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
