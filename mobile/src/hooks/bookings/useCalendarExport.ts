import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { CalendarChanges } from "@/helpers/bookings/calendarExports";
import { formatFullAddress } from "@/helpers/office/address";
import { playSuccessHaptic } from "@/helpers/ui/haptics";
import { useServices } from "@/providers/ServicesContext";
import type { CalendarEvent, CalendarResult } from "@/services/types";
import { markBookingsExported } from "@/stores/calendarExportStore";
import { showSnackbar } from "@/stores/snackbarStore";

import { useSlotFormatter } from "./useSlotFormatter";

/** Adds one event for each of `missingSlots` to the phone's calendar. */
export function useCalendarExport(): UseMutationResult<CalendarResult, Error, CalendarChanges[]> {
  const { t } = useTranslation(["bookings", "reschedule"]);
  const { formatSlotList } = useSlotFormatter();
  const services = useServices();

  // Calendars are often shared, so an event leaves out the arrival instructions.
  function buildEvents({
    booking: { office, address },
    missingSlots,
  }: CalendarChanges): CalendarEvent[] {
    return missingSlots.map((slot) => ({
      title: office.title,
      startsAt: new Date(slot.startsAt),
      endsAt: new Date(slot.endsAt),
      timeZone: office.timeZone,
      location: address ? formatFullAddress(address, office) : "",
      notes: t("calendar.eventNotes"),
    }));
  }

  return useMutation({
    mutationFn: (changes) => services.addCalendarEvents(changes.flatMap(buildEvents)),
    onSuccess(result, changes) {
      if (result !== "added") return;
      playSuccessHaptic();
      markBookingsExported(changes.map((change) => change.booking));
      const outdatedSlots = changes.flatMap((change) => change.outdatedSlots);
      if (outdatedSlots.length > 0) {
        showSnackbar(t("reschedule:calendar.done", { slots: formatSlotList(outdatedSlots) }));
      }
    },
  });
}
