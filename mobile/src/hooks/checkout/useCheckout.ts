import type {
  Booking,
  PaymentMethod,
  PaymentRejectionReason,
  Quote,
  QuoteRequest,
} from "@meumocho/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { hasErrorCode, isRetryable } from "@/api/ApiError";
import { openBooking } from "@/helpers/bookings/navigation";
import { getSlotKey } from "@/helpers/office/slots";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useCardPage } from "@/hooks/payment/useCardPage";

import { useCreateBooking } from "./useCreateBooking";
import { useQuote } from "./useQuote";

export interface Checkout {
  quoteQuery: UseQueryResult<Quote>;
  /** True makes one booking per date. Each rounds its own fee, so a change is quoted again. */
  isSeries: boolean;
  selectIsSeries(isSeries: boolean): void;
  method: PaymentMethod;
  selectMethod(method: PaymentMethod): void;
  isSheetOpen: boolean;
  setIsSheetOpen(isOpen: boolean): void;
  /** Books the slots of `quote` at its total, then replaces Checkout with Booking detail. */
  payQuote(quote: Quote): Promise<void>;
  isPaying: boolean;
  error: Error | null;
  /** The total that the server refused because the price had changed. */
  outdatedTotalCents: number | undefined;
  /** Why the payment provider refused the last attempt. */
  rejectionReason: PaymentRejectionReason | undefined;
}

function haveSameSlots(first: Quote, second: Quote): boolean {
  return first.slots.map(getSlotKey).join() === second.slots.map(getSlotKey).join();
}

export function useCheckout(request: QuoteRequest, initialQuote?: Quote): Checkout {
  const [isSeries, setIsSeries] = useState(request.isSeries);
  const quoteQuery = useQuote({ ...request, isSeries }, initialQuote);
  const creation = useCreateBooking(isSeries);
  const { mutate: openCardPage } = useCardPage();
  const [method, setMethod] = useState<PaymentMethod>("pix");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rejectionReason = hasErrorCode(creation.error, "payment_rejected")
    ? creation.error.problem?.rejectionReason
    : undefined;

  function selectIsSeries(newIsSeries: boolean): void {
    if (newIsSeries !== isSeries) creation.reset();
    setIsSeries(newIsSeries);
  }

  function selectMethod(newMethod: PaymentMethod): void {
    // `rejectionReason` applies only to the `method` of the rejected attempt.
    if (rejectionReason && newMethod !== method) creation.reset();
    setMethod(newMethod);
  }

  function handleCreated({ id, checkoutUrl }: Booking): void {
    playSuccessHaptic();
    setIsSheetOpen(false);
    openBooking(id, "replace");
    if (checkoutUrl !== null) openCardPage(checkoutUrl);
  }

  async function handleFailure(error: unknown, quote: Quote): Promise<void> {
    setIsSheetOpen(true);
    if (isRetryable(error)) return;

    const { data: newQuote = quote } = await quoteQuery.refetch();
    if (haveSameSlots(quote, newQuote)) return;
    // The screen under the sheet names the taken slots and lists the remaining ones.
    creation.reset();
    setIsSheetOpen(false);
  }

  async function payQuote(quote: Quote): Promise<void> {
    const slots = quote.slots.map(({ date, period }) => ({ date, period }));
    const body = {
      officeId: request.officeId,
      slots,
      method,
      expectedTotalCents: quote.totalCents,
    };
    await creation
      // This callback is skipped if the dentist has left the screen meanwhile.
      .mutateAsync(body, { onSuccess: handleCreated })
      .catch((error: unknown) => handleFailure(error, quote));
  }

  return {
    quoteQuery,
    isSeries,
    selectIsSeries,
    method,
    selectMethod,
    isSheetOpen,
    setIsSheetOpen,
    payQuote,
    isPaying: creation.isPending || quoteQuery.isRefetching,
    error: creation.error,
    outdatedTotalCents: hasErrorCode(creation.error, "price_changed")
      ? creation.variables?.expectedTotalCents
      : undefined,
    rejectionReason,
  };
}
