import type { Booking } from "@meumocho/contracts";
import { router } from "expo-router";

import { openOffice } from "@/helpers/office/navigation";

export function openBooking(
  id: string,
  method: "navigate" | "replace" | "dismissTo" = "navigate",
): void {
  router[method]({ pathname: "/bookings/[id]", params: { id } });
}

export function openReschedule(id: string): void {
  router.navigate({ pathname: "/reschedule/[id]", params: { id } });
}

export function openSeries(id: string): void {
  router.navigate({ pathname: "/series/[id]", params: { id } });
}

export function openBookedOffice({ officeId, slots }: Booking): void {
  openOffice(officeId, { period: slots[0]?.period });
}
