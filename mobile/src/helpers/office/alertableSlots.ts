import type { Availability, PeriodPrice, Slot } from "@meumocho/contracts";

import { isOccupiedBy } from "./availability";
import { sortPrices } from "./slots";

/** The priced slots that are unavailable, except those that overlap the dentist's own bookings. */
export function listAlertableSlots(
  { days, ownBookings, offersSlotAlerts }: Availability,
  prices: PeriodPrice[],
): Slot[] {
  if (!offersSlotAlerts) return [];
  const periods = sortPrices(prices).map((price) => price.period);
  return days
    .flatMap(({ date, availablePeriods }) =>
      periods
        .filter((period) => !availablePeriods.includes(period))
        .map((period) => ({ date, period })),
    )
    .filter((slot) => !ownBookings.some((booking) => isOccupiedBy(booking, slot)));
}
