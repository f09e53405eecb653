import { createDeviceStore, createMemoryStore } from "@/storage/persistedStore";

/** Of this phone in the current session. `blocked`: the system permission is denied. */
type RegistrationStatus = "unregistered" | "blocked" | "registered";

const usePushStore = createDeviceStore("push", { isActivated: false });
const useRegistrationStore = createMemoryStore<{ status: RegistrationStatus }>({
  status: "unregistered",
});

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
