import { createDeviceStore } from "@/storage/persistedStore";

const usePushStore = createDeviceStore("push", { isActivated: false });

/** `PushGateway.register` can show the system prompt, so the app calls it only once this is true. */
export function useIsPushActivated(): boolean {
  return usePushStore((state) => state.isActivated);
}

export function activatePush(): void {
  usePushStore.setState({ isActivated: true });
}
