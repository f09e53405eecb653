import type { ReactNode } from "react";

import { hasSeveralDates, type BookingGroup } from "@/helpers/bookings/groups";

import { BookingCard } from "./BookingCard";
import { SeriesCard } from "./SeriesCard";

export function BookingGroupCard({ group }: { group: BookingGroup }): ReactNode {
  // Until it is paid, a series is one payment with one status.
  const hasSeparateDates = hasSeveralDates(group) && group.bookings[0].status !== "pending_payment";
  return hasSeparateDates ? <SeriesCard group={group} /> : <BookingCard group={group} />;
}
