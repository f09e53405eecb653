import { router } from "expo-router";

export function openCheckout(): void {
  router.navigate("/checkout");
}

export function openBookingsTab(): void {
  router.dismissTo("/dentist/bookings");
}
