import { areSameSlots, type Booking, type RescheduleOptions, type Slot } from "@meumocho/contracts";
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { hasErrorCode } from "@/api/ApiError";
import { storeChangedBookings } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";
import { hasOneDate, isRescheduledTo, proposeSlots } from "@/helpers/bookings/reschedule";
import { getInitialDate, isSlotAvailable } from "@/helpers/office/availability";
import { includesSlot, toggleSlot } from "@/helpers/office/slots";
import type { SlotSelection } from "@/hooks/office/useSlotSelection";
import { useApi } from "@/providers/ApiContext";

export function useRescheduleOptions(id: string): UseQueryResult<RescheduleOptions> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.rescheduleOptions(id),
    queryFn: ({ signal }) => api.getRescheduleOptions({ params: { id }, signal }),
  });
}

interface RescheduleForm {
  date: string;
  changeDate(date: string): void;
  selection: SlotSelection;
  /** The selection has as many slots as the booking, and differs from it. */
  isComplete: boolean;
  error: unknown;
  isSending: boolean;
  /** Resolves to the changed booking, or to undefined after setting `error`. */
  sendRequest(): Promise<Booking | undefined>;
}

export function useRescheduleForm(booking: Booking, options: RescheduleOptions): RescheduleForm {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { id: booking.id };
  const bookedSlots = booking.slots.map(({ date, period }) => ({ date, period }));
  const [date, setDate] = useState(() => getInitialDate(options, { date: bookedSlots[0]?.date }));
  // A booking of several dates starts with its slots selected, because usually only one changes.
  const [selectedSlots, setSelectedSlots] = useState(hasOneDate(bookedSlots) ? [] : bookedSlots);
  const slots = selectedSlots.filter(
    (slot) => isSlotAvailable(options, slot) || includesSlot(bookedSlots, slot),
  );

  /** Rethrows `error` unless the request took effect, in this attempt or an earlier one. */
  async function recoverRequest(error: unknown): Promise<Booking> {
    if (hasErrorCode(error, "slot_unavailable") || hasErrorCode(error, "validation_failed")) {
      await queryClient.invalidateQueries({ queryKey: queryKeys.rescheduleOptions(booking.id) });
      throw error;
    }
    const serverBooking = await api.getBooking({ params }).catch(() => Promise.reject(error));
    if (isRescheduledTo(serverBooking, slots)) return serverBooking;
    storeChangedBookings(queryClient, [serverBooking]);
    throw error;
  }

  const { mutateAsync, reset, isPending, error } = useMutation({
    mutationFn: () => api.requestReschedule({ params, body: { slots } }).catch(recoverRequest),
    onSuccess: (changedBooking) => storeChangedBookings(queryClient, [changedBooking]),
  });

  function selectSlots(newSlots: Slot[]): void {
    reset();
    setSelectedSlots(newSlots);
  }

  return {
    date,
    changeDate(newDate) {
      setDate(newDate);
      // A partial selection is kept, so that the dentist can complete it on `newDate`.
      const isPartial = slots.length > 0 && slots.length < bookedSlots.length;
      if (hasOneDate(bookedSlots) && !isPartial) {
        selectSlots(proposeSlots(bookedSlots, options, newDate));
      }
    },
    selection: {
      slots,
      unavailableSlots: [],
      canToggleSlot: () => !isPending,
      toggleSlot: (slot) =>
        selectSlots(
          bookedSlots.length === 1 && !includesSlot(slots, slot) ? [slot] : toggleSlot(slots, slot),
        ),
      clearSlots: () => selectSlots([]),
    },
    isComplete: slots.length === bookedSlots.length && !areSameSlots(slots, bookedSlots),
    error,
    isSending: isPending,
    sendRequest: () => mutateAsync().catch(() => undefined),
  };
}
