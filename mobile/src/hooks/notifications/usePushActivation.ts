import { useEffect } from "react";

import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useSegmentQuery } from "@/hooks/bookings/useBookingList";
import { useOwnOfficesQuery } from "@/hooks/editor/useOwnOffices";
import { activatePush, useIsPushActivated } from "@/stores/pushStore";
import { useActiveRole } from "@/stores/sessionStore";

/** True once the user has a paid upcoming booking or a published office. */
function useExpectsNotifications(isEnabled: boolean): boolean {
  const role = useActiveRole();

  // `useBookingPrefetch` fetches this list.
  const { data: bookings = [] } = useSegmentQuery("dentist", "upcoming", { enabled: false });
  // An unpaid booking does not count, because the prompt would interrupt its payment.
  const hasPaidBooking = bookings.some((booking) => booking.paidAt !== null);
  const { data: offices = [] } = useOwnOfficesQuery({
    enabled: isEnabled && role === "advertiser",
  });
  const hasPublishedOffice = offices.some((office) => office.status === "published");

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
