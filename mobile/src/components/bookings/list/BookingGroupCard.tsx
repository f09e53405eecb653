import type { ReactNode } from "react";

import { hasSeveralDates, type BookingGroup } from "@/helpers/bookings/groups";
import { canRenew } from "@/helpers/bookings/series";

import { BookingCard } from "./BookingCard";
import { SeriesCard } from "./SeriesCard";

export function BookingGroupCard({ group }: { group: BookingGroup }): ReactNode {
  const [booking] = group.bookings;
  // Until it is paid, a series is one payment with one status.
  const hasSeparateDates = hasSeveralDates(group) && booking.status !== "pending_payment";
  // Only SeriesCard has "Renew", which the last remaining date needs too.
  const isRenewable = booking.status === "confirmed" && canRenew(booking);
  return hasSeparateDates || isRenewable ? (
    <SeriesCard group={group} />
  ) : (
    <BookingCard group={group} />
  );
}
