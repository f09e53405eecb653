import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "@/api/queryKeys";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useSegmentQuery } from "@/hooks/bookings/useBookingList";
import { useApi } from "@/providers/ApiContext";
import { activatePush, useIsPushActivated } from "@/stores/pushStore";
import { useActiveRole } from "@/stores/sessionStore";

/** True once the user has a paid upcoming booking or a published office. */
function useExpectsNotifications(isEnabled: boolean): boolean {
  const api = useApi();
  const role = useActiveRole();

  // `useBookingPrefetch` fetches this list.
  const { data: bookings = [] } = useSegmentQuery("dentist", "upcoming", { enabled: false });
  // An unpaid booking does not count, because the prompt would interrupt its payment.
  const hasPaidBooking = bookings.some((booking) => booking.paidAt !== null);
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

/** Delays the system's permission prompt until `useExpectsNotifications` is true. */
export function usePushActivation(): void {
  const { isPushEnabled } = useCurrentUser();
  const isActivated = useIsPushActivated();
  const shouldActivate = useExpectsNotifications(isPushEnabled && !isActivated);

  useEffect(() => {
    if (shouldActivate) activatePush();
  }, [shouldActivate]);
}
