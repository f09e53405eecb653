import type { QuoteRequest } from "@meumocho/contracts";
import { router } from "expo-router";

import { setCheckoutRequest } from "@/stores/checkoutStore";

export function openCheckout(request: QuoteRequest): void {
  setCheckoutRequest(request);
  router.navigate("/checkout");
}

export function openBookingsTab(): void {
  router.dismissTo("/dentist/bookings");
}
