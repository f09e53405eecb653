import type { BookingDetail } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { getCalendarChanges } from "@/helpers/bookings/calendarExports";
import { useToday } from "@/hooks/api/useToday";
import { useCalendarExport } from "@/hooks/bookings/useCalendarExport";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useCalendarExportStore } from "@/stores/calendarExportStore";

import { CalendarExportFailure } from "../CalendarExportFailure";

/** Calendar access is write-only, so the app adds the new events and the user deletes the old. */
export function CalendarUpdateNotice({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation("reschedule");
  const { formatSlotList } = useSlotFormatter();
  const today = useToday();
  const { mutateAsync: exportSlots, data: result, error } = useCalendarExport();
  const slotsByBookingId = useCalendarExportStore((state) => state.slotsByBookingId);
  const changes = getCalendarChanges(booking, slotsByBookingId);
  const slots = formatSlotList(changes.outdatedSlots);

  if (booking.status === "cancelled" && changes.outdatedSlots.some(({ date }) => date >= today)) {
    return <Notice tone="neutral" icon="calendar" message={t("calendar.cancelled", { slots })} />;
  }
  if (booking.status !== "confirmed" || changes.outdatedSlots.length === 0) return null;

  return (
    <>
      <Notice
        tone="warning"
        icon="calendarAdd"
        title={t("calendar.title")}
        message={t("calendar.message", { slots })}
        action={{
          label: t("calendar.action"),
          onPress: () => exportSlots([changes]).catch(() => undefined),
        }}
      />
      <CalendarExportFailure result={result} error={error} />
    </>
  );
}
