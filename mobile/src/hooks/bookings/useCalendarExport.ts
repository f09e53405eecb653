import type { Booking } from "@meumocho/contracts";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { formatFullAddress } from "@/helpers/office/address";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useServices } from "@/providers/ServicesContext";
import type { CalendarEvent, CalendarResult } from "@/services/types";
import { markBookingsExported } from "@/stores/calendarExportStore";

/** Adds one event for each slot to the phone's calendar. */
export function useCalendarExport(): UseMutationResult<CalendarResult, Error, Booking[]> {
  const { t } = useTranslation("bookings");
  const services = useServices();

  // Calendars are often shared, so an event leaves out the arrival instructions.
  function buildEvents({ slots, office, address }: Booking): CalendarEvent[] {
    return slots.map((slot) => ({
      title: office.title,
      startsAt: new Date(slot.startsAt),
      endsAt: new Date(slot.endsAt),
      timeZone: office.timeZone,
      location: address ? formatFullAddress(address, office) : "",
      notes: t("calendar.eventNotes"),
    }));
  }

  return useMutation({
    mutationFn: (bookings) => services.addCalendarEvents(bookings.flatMap(buildEvents)),
    onSuccess(result, bookings) {
      if (result !== "added") return;
      playSuccessHaptic();
      markBookingsExported(bookings.map((booking) => booking.id));
    },
  });
}
