import type { Quote, QuoteRequest, Slot } from "@meumocho/contracts";

import { createMemoryStore } from "@/storage/persistedStore";

interface CheckoutState {
  /** The selected slots, by `getSelectionKey`. */
  selections: Record<string, Slot[]>;
  /** The request that the Checkout screen quotes. */
  request: QuoteRequest | null;
  /** `request` continues or repeats a series, so its slots were not checked for availability. */
  isRenewal: boolean;
  /** The quote of `request`, if the server sent both together. */
  quote: Quote | undefined;
}

const INITIAL_STATE: CheckoutState = {
  selections: {},
  request: null,
  isRenewal: false,
  quote: undefined,
};

export const useCheckoutStore = createMemoryStore(INITIAL_STATE);

export function setSelectedSlots(selectionKey: string, slots: Slot[]): void {
  useCheckoutStore.setState(({ selections }) => ({
    selections: { ...selections, [selectionKey]: slots },
  }));
}

export function setCheckoutRequest(
  request: QuoteRequest,
  { isRenewal = false, quote }: Partial<Pick<CheckoutState, "isRenewal" | "quote">> = {},
): void {
  useCheckoutStore.setState({ request, isRenewal, quote });
}

export function clearCheckout(): void {
  useCheckoutStore.setState(INITIAL_STATE);
}
