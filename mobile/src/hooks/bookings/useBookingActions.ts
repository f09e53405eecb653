import type { Booking } from "@meumocho/contracts";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode, isOutcomeUnknown } from "@/api/ApiError";
import type { Api } from "@/api/apiFunctions";
import { storeChangedBookings } from "@/api/bookingCache";
import {
  hasTakenEffect,
  isOutdated,
  isRescheduleAction,
  type BookingAction,
} from "@/helpers/bookings/actions";
import {
  createGroup,
  hasSeveralDates,
  listSlots,
  sumCancellationRefunds,
} from "@/helpers/bookings/groups";
import { groupRemainingDates } from "@/helpers/bookings/series";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useDismissOnBlur } from "@/hooks/ui/useDismissOnBlur";
import { useApi } from "@/providers/ApiContext";
import { getServerTime } from "@/services/serverClock";
import { showSnackbar } from "@/stores/snackbarStore";

export interface BookingActions {
  /** The action whose dialog is open. */
  unconfirmedAction: BookingAction | null;
  runningAction: BookingAction | null;
  error: unknown;
  /** Never rejects: a failure sets `error`. */
  runAction(action: BookingAction): Promise<void>;
  openDialog(action: BookingAction): void;
  /** Closes the dialog and clears `error`. */
  resetActions(): void;
}

async function sendAction(
  api: Api,
  { type, group, blockSlots }: BookingAction,
): Promise<Booking[]> {
  const [{ id, rescheduleRequest }] = group.bookings;
  const params = { id };
  if (type === "withdrawReschedule") return [await api.withdrawReschedule({ params })];
  if (isRescheduleAction(type)) {
    return [await api[type]({ params, body: { expectedSlots: rescheduleRequest?.slots } })];
  }

  const seriesParams = { id: group.id };
  const body = { blockSlots };
  if (type === "cancel") {
    const cancellationBody = {
      ...body,
      expectedRefundCents: sumCancellationRefunds(group),
      expectedSlots: listSlots(group).map(({ date, period }) => ({ date, period })),
    };
    return hasSeveralDates(group)
      ? (await api.cancelBookingSeries({ params: seriesParams, body: cancellationBody })).bookings
      : [await api.cancelBooking({ params, body: cancellationBody })];
  }
  if (hasSeveralDates(group)) {
    const series =
      type === "accept"
        ? await api.acceptBookingSeries({ params: seriesParams })
        : await api.declineBookingSeries({ params: seriesParams, body });
    return series.bookings;
  }
  return type === "accept"
    ? [await api.acceptBooking({ params })]
    : [await api.declineBooking({ params, body })];
}

async function fetchBookings(api: Api, { group }: BookingAction): Promise<Booking[]> {
  return hasSeveralDates(group)
    ? (await api.getBookingSeries({ params: { id: group.id } })).bookings
    : [await api.getBooking({ params: { id: group.bookings[0].id } })];
}

/**
 * Call it from the screen that shows `bookings`, because `error` must outlive the card or button of
 * a booking whose status has changed. A reschedule action reports its own result, without `onSuccess`.
 */
export function useBookingActions(
  bookings: readonly Booking[],
  onSuccess?: (action: BookingAction) => void,
): BookingActions {
  const { t } = useTranslation("reschedule");
  const api = useApi();
  const queryClient = useQueryClient();
  const [dialogAction, setDialogAction] = useState<BookingAction | null>(null);

  /** Rethrows `error` unless `action` took effect, in this attempt or one whose response was lost. */
  async function recoverAction(action: BookingAction, error: unknown): Promise<void> {
    const serverBookings = await fetchBookings(api, action).catch(() => Promise.reject(error));
    storeChangedBookings(queryClient, serverBookings);
    if (hasTakenEffect(action, serverBookings)) return;

    if (hasErrorCode(error, "refund_changed") && serverBookings[0]) {
      const group = hasSeveralDates(action.group)
        ? groupRemainingDates(serverBookings, getServerTime())
        : createGroup(serverBookings[0]);
      setDialogAction(group ? { ...action, group } : null);
    }
    throw error;
  }

  const { mutateAsync, reset, isPending, variables, error } = useMutation({
    mutationFn: (action: BookingAction) =>
      sendAction(api, action).then(
        (changedBookings) => storeChangedBookings(queryClient, changedBookings),
        (sendError: unknown) => recoverAction(action, sendError),
      ),
    onSuccess(_, action) {
      playSuccessHaptic();
      setDialogAction(null);
      if (isRescheduleAction(action.type)) showSnackbar(t(`done.${action.type}`));
      else onSuccess?.(action);
    },
  });

  // Otherwise `error` would still be shown after a later change, made on another screen.
  useDismissOnBlur(error !== null, reset);

  function replaceDialog(action: BookingAction | null): void {
    reset();
    setDialogAction(action);
  }

  // A later read can show the outcome of a request that got no response.
  const isErrorOutdated = variables && isOutcomeUnknown(error) && isOutdated(variables, bookings);
  return {
    unconfirmedAction: dialogAction && !isOutdated(dialogAction, bookings) ? dialogAction : null,
    runningAction: isPending ? variables : null,
    error: isErrorOutdated ? null : error,
    runAction: (action) => mutateAsync(action).catch(() => undefined),
    openDialog: replaceDialog,
    resetActions: () => replaceDialog(null),
  };
}
