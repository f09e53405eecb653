import { createAccountStore, createDeviceStore, createMemoryStore } from "@/storage/persistedStore";

/** Of this phone in the current launch. `blocked`: the system permission is denied. */
type RegistrationStatus = "unregistered" | "blocked" | "registered";

const usePushStore = createDeviceStore("push", { isActivated: false });
const useRegistrationStore = createMemoryStore<{ status: RegistrationStatus }>({
  status: "unregistered",
});
/** The `pushId` that the server has for this session. */
const pushIdStore = createAccountStore<{ pushId: string | null }>("pushId", { pushId: null });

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

export function getRegisteredPushId(): string | null {
  return pushIdStore.getState().pushId;
}

export function setRegisteredPushId(pushId: string | null): void {
  pushIdStore.setState({ pushId });
}

export function resetPushRegistration(): void {
  setRegisteredPushId(null);
  setRegistrationStatus("unregistered");
}
