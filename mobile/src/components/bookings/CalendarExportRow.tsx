import type { Booking } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, ConfirmDialog } from "@/components/ui";
import { getCalendarChanges } from "@/helpers/bookings/calendarExports";
import { useCalendarExport } from "@/hooks/bookings/useCalendarExport";
import { useCalendarExportStore } from "@/stores/calendarExportStore";

import { CalendarExportFailure } from "./CalendarExportFailure";

/** Adds the slots of `bookings` that it has not added before, and asks before it adds duplicates. */
export function CalendarExportRow({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { mutate: exportSlots, data: result, isPending, error } = useCalendarExport();
  const slotsByBookingId = useCalendarExportStore((state) => state.slotsByBookingId);
  const changes = bookings.map((booking) => getCalendarChanges(booking, slotsByBookingId));
  const isExported = changes.every((change) => change.missingSlots.length === 0);

  function handleRepeat(): void {
    setIsDialogOpen(false);
    exportSlots(bookings.map((booking) => getCalendarChanges(booking, {})));
  }

  return (
    <>
      <ActionRow
        icon="calendarAdd"
        label={t("calendar.action")}
        valueText={isExported ? t("calendar.added") : undefined}
        isLoading={isPending}
        onPress={() => (isExported ? setIsDialogOpen(true) : exportSlots(changes))}
      />
      <CalendarExportFailure result={result} error={error} className="mx-4 mb-3" />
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
