import type { QuoteRequest, Slot } from "@meumocho/contracts";

import { createMemoryStore } from "@/storage/persistedStore";

interface CheckoutState {
  /** The selected slots, by `getSelectionKey`. */
  selections: Record<string, Slot[]>;
  /** The request that the Checkout screen quotes. */
  request: QuoteRequest | null;
}

const INITIAL_STATE: CheckoutState = { selections: {}, request: null };

export const useCheckoutStore = createMemoryStore(INITIAL_STATE);

export function setSelectedSlots(selectionKey: string, slots: Slot[]): void {
  useCheckoutStore.setState(({ selections }) => ({
    selections: { ...selections, [selectionKey]: slots },
  }));
}

export function setCheckoutRequest(request: QuoteRequest): void {
  useCheckoutStore.setState({ request });
}

export function clearCheckout(): void {
  useCheckoutStore.setState(INITIAL_STATE);
}
