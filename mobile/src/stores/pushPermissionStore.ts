import { createDeviceStore } from "./persistedStore";

/** `PushGateway.register` can show the system prompt, so the app calls it only while `requested`. */
type PushPermission = "undetermined" | "requested" | "denied";

const usePushPermissionStore = createDeviceStore<{ permission: PushPermission }>("pushPermission", {
  permission: "undetermined",
});

export function usePushPermission(): PushPermission {
  return usePushPermissionStore((state) => state.permission);
}

export function setPushPermission(permission: PushPermission): void {
  usePushPermissionStore.setState({ permission });
}
