import { getServerTime } from "@/services/serverClock";
import { createAccountStore, createDeviceStore, createMemoryStore } from "@/storage/persistedStore";

/** The server deletes a `pushId` that the push service refuses, without telling the app. */
const RESEND_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/** Of this phone in the current launch. `blocked`: the system permission is denied. */
type RegistrationStatus = "unregistered" | "blocked" | "registered";

const usePushStore = createDeviceStore("push", { isActivated: false });
const useRegistrationStore = createMemoryStore<{ status: RegistrationStatus }>({
  status: "unregistered",
});
/** This session's last registration. `sentAt` is in epoch milliseconds. */
const lastSentStore = createAccountStore("lastSentPushId", { pushId: "", sentAt: 0 });

/** `PushGateway.register` can show the system prompt, so the app calls it only once this is true. */
export function useIsPushActivated(): boolean {
  return usePushStore((state) => state.isActivated);
}

export function activatePush(): void {
  usePushStore.setState({ isActivated: true });
}

export function useRegistrationStatus(): RegistrationStatus {
  return useRegistrationStore((state) => state.status);
}

export function setRegistrationStatus(status: RegistrationStatus): void {
  useRegistrationStore.setState({ status });
}

export function wasPushIdSentRecently(pushId: string): boolean {
  const lastSent = lastSentStore.getState();
  return (
    lastSent.pushId === pushId && Math.abs(getServerTime() - lastSent.sentAt) < RESEND_INTERVAL_MS
  );
}

export function recordSentPushId(pushId: string): void {
  lastSentStore.setState({ pushId, sentAt: getServerTime() });
}

export function resetPushRegistration(): void {
  lastSentStore.setState({ sentAt: 0 });
  setRegistrationStatus("unregistered");
}
