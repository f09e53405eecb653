import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";

import { queryKeys } from "@/api/queryKeys";
import { useApi } from "@/providers/ApiContext";
import { useServices } from "@/providers/ServicesContext";
import { PushPermissionError } from "@/services/PushPermissionError";
import { setPushPermission, usePushPermission } from "@/stores/pushPermissionStore";
import { useActiveRole, useSessionStore } from "@/stores/sessionStore";

/** True once the user has a paid upcoming booking or a published office. */
function useExpectsNotifications(isEnabled: boolean): boolean {
  const api = useApi();
  const role = useActiveRole();

  // An unpaid booking does not count, because the prompt would interrupt its payment.
  const { data: hasPaidBooking = false } = useQuery({
    queryKey: queryKeys.bookings.hasPaid,
    async queryFn({ signal }) {
      const { items } = await api.listBookings({ query: { segment: "upcoming" }, signal });
      return items.some((booking) => booking.paidAt !== null);
    },
    enabled: isEnabled && role === "dentist",
  });
  const { data: hasPublishedOffice = false } = useQuery({
    queryKey: queryKeys.offices.hasPublished,
    async queryFn({ signal }) {
      const { items } = await api.listOwnOffices({ query: {}, signal });
      return items.some((office) => office.status === "published");
    },
    enabled: isEnabled && role === "advertiser",
  });

  return isEnabled && (hasPaidBooking || hasPublishedOffice);
}

/** Registers the phone for push in each session, from the first time that push is of use. */
export function usePushRegistration(): void {
  const api = useApi();
  const { pushGateway } = useServices();
  const permission = usePushPermission();
  const isPushEnabled = useSessionStore((state) => state.user?.isPushEnabled ?? false);
  const shouldPrompt = useExpectsNotifications(isPushEnabled && permission === "undetermined");

  useEffect(() => {
    if (shouldPrompt) setPushPermission("requested");
  }, [shouldPrompt]);

  async function registerDevice(): Promise<string> {
    const pushId = await pushGateway.register().catch((error: unknown) => {
      if (error instanceof PushPermissionError) setPushPermission("denied");
      throw error;
    });
    await api.registerDevice({ body: { pushId, platform: Platform.OS } });
    return pushId;
  }

  // As a query it succeeds once per session, and retries a failure on foreground and on reconnect.
  useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: registerDevice,
    staleTime: Infinity,
    enabled: isPushEnabled && permission === "requested",
  });
}
