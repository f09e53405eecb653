import type { Booking } from "@meumocho/contracts";
import { openSettings } from "expo-linking";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ConfirmDialog, ErrorNotice, Notice } from "@/components/ui";
import { useCalendarExport } from "@/hooks/bookings/useCalendarExport";
import { useCalendarExportStore } from "@/stores/calendarExportStore";

/** Adds those of `bookings` that it has not added before, and asks before it adds duplicates. */
export function CalendarExportRow({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: exportBookings, data: result, isPending, error } = useCalendarExport();
  const exportedIds = useCalendarExportStore((state) => state.bookingIds);
  const newBookings = bookings.filter((booking) => !exportedIds.includes(booking.id));
  const isExported = newBookings.length === 0;

  function handleRepeat(): void {
    setIsDialogOpen(false);
    exportBookings(bookings);
  }

  return (
    <>
      <ActionRow
        icon="calendarAdd"
        label={t("calendar.action")}
        valueText={isExported ? t("calendar.added") : undefined}
        isLoading={isPending}
        onPress={() => (isExported ? setIsDialogOpen(true) : exportBookings(newBookings))}
      />
      {result === "permission_denied" && (
        <Notice
          tone="warning"
          message={t("calendar.permissionDenied")}
          action={{ label: t("common:actions.openSettings"), onPress: openSettings }}
          className="mx-4 mb-3"
        />
      )}
      {result === "no_calendar" && (
        <Notice tone="warning" message={t("calendar.noCalendar")} className="mx-4 mb-3" />
      )}
      <ErrorNotice error={error} className="mx-4 mb-3" />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t("calendar.repeatTitle")}
        message={t("calendar.repeatMessage")}
        confirmLabel={t("calendar.repeatConfirm")}
        onConfirm={handleRepeat}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
