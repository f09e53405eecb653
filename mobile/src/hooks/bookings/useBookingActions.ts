import type { Booking } from "@meumocho/contracts";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { hasErrorCode } from "@/api/ApiError";
import type { Api } from "@/api/apiFunctions";
import { updateCachedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import {
  createGroup,
  hasSeveralDates,
  sumCancellationRefunds,
  type BookingGroup,
} from "@/helpers/bookings/groups";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useApi } from "@/providers/ApiContext";

export interface BookingAction {
  type: "accept" | "decline" | "cancel";
  /** A snapshot, so that a refetch cannot change the refund that the user is about to confirm. */
  group: BookingGroup;
}

export interface BookingActions {
  /** The action whose dialog is open. */
  unconfirmedAction: BookingAction | null;
  runningAction: BookingAction | null;
  succeededAction: BookingAction | null;
  error: unknown;
  runAction(action: BookingAction): void;
  openDialog(action: BookingAction): void;
  /** Closes the dialog, and clears the outcome of the last action. */
  resetActions(): void;
}

async function sendAction(api: Api, { type, group }: BookingAction): Promise<Booking[]> {
  const params = { id: group.bookings[0].id };
  if (type === "cancel") {
    const body = { expectedRefundCents: sumCancellationRefunds(group) };
    return [await api.cancelBooking({ params, body })];
  }
  if (hasSeveralDates(group)) {
    const answerSeries = type === "accept" ? api.acceptBookingSeries : api.declineBookingSeries;
    return (await answerSeries({ params: { id: group.id } })).bookings;
  }
  const answerBooking = type === "accept" ? api.acceptBooking : api.declineBooking;
  return [await answerBooking({ params })];
}

/** Call it from the screen: a refusal must outlive the card or the button of a changed booking. */
export function useBookingActions(): BookingActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const [unconfirmedAction, setUnconfirmedAction] = useState<BookingAction | null>(null);

  async function reloadRefund({ type, group }: BookingAction): Promise<void> {
    const booking = await api.getBooking({ params: { id: group.bookings[0].id } });
    setUnconfirmedAction({ type, group: createGroup(booking) });
  }

  const mutation = useMutation({
    mutationFn: (action: BookingAction) =>
      sendAction(api, action).catch(async (error: unknown) => {
        if (hasErrorCode(error, "refund_changed")) await reloadRefund(action);
        throw error;
      }),
    onSuccess(bookings) {
      playSuccessHaptic();
      updateCachedBookings(queryClient, bookings);
      setUnconfirmedAction(null);
    },
    onError(error) {
      if (hasErrorCode(error, "invalid_transition")) setUnconfirmedAction(null);
    },
    // After a failure too: a request that timed out may have taken effect.
    onSettled() {
      for (const { all } of [queryKeys.bookings, queryKeys.notifications, queryKeys.offices]) {
        void queryClient.invalidateQueries({ queryKey: all });
      }
    },
  });

  function replaceDialog(action: BookingAction | null): void {
    mutation.reset();
    setUnconfirmedAction(action);
  }

  return {
    unconfirmedAction,
    runningAction: mutation.isPending ? mutation.variables : null,
    succeededAction: mutation.isSuccess ? mutation.variables : null,
    error: mutation.error,
    runAction: mutation.mutate,
    openDialog: replaceDialog,
    resetActions: () => replaceDialog(null),
  };
}
