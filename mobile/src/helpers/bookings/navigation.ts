import type { Booking } from "@meumocho/contracts";
import { router } from "expo-router";

export function openBooking(id: string): void {
  router.navigate({ pathname: "/bookings/[id]", params: { id } });
}

export function openSeries(id: string): void {
  router.navigate({ pathname: "/series/[id]", params: { id } });
}

export function openBookedOffice({ officeId, slots }: Booking): void {
  router.navigate({
    pathname: "/offices/[id]",
    params: { id: officeId, period: slots[0]?.period },
  });
}
