import type { QuoteRequest, Slot } from "@meumocho/contracts";

import { createMemoryStore } from "@/storage/persistedStore";

interface CheckoutState {
  /** What the dentist has picked on each office's calendar. */
  slotsByOfficeId: Record<string, Slot[]>;
  /** What the Checkout screen is about. */
  request: QuoteRequest | null;
}

export const useCheckoutStore = createMemoryStore<CheckoutState>({
  slotsByOfficeId: {},
  request: null,
});

export function setSelectedSlots(officeId: string, slots: Slot[]): void {
  useCheckoutStore.setState(({ slotsByOfficeId }) => ({
    slotsByOfficeId: { ...slotsByOfficeId, [officeId]: slots },
  }));
}

export function setCheckoutRequest(request: QuoteRequest): void {
  useCheckoutStore.setState({ request });
}

export function clearCheckout(officeId: string): void {
  setSelectedSlots(officeId, []);
  useCheckoutStore.setState({ request: null });
}
