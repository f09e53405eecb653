import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useApi } from "@/providers/ApiContext";
import { activatePush, useIsPushActivated } from "@/stores/pushStore";
import { useActiveRole } from "@/stores/sessionStore";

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

/** Delays the system prompt until push is of use. */
export function usePushActivation(): void {
  const { isPushEnabled } = useCurrentUser();
  const isActivated = useIsPushActivated();
  const shouldActivate = useExpectsNotifications(isPushEnabled && !isActivated);

  useEffect(() => {
    if (shouldActivate) activatePush();
  }, [shouldActivate]);
}
