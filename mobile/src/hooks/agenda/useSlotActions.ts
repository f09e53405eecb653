import { getOfficeName, type AgendaOffice, type CalendarPeriod } from "@meumocho/contracts";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { openBooking } from "@/helpers/bookings/navigation";
import { getSlotAction, type NamedOffice } from "@/helpers/calendar/slotActions";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useToday } from "@/hooks/api/useToday";
import {
  useChangeBlocks,
  type BlockRequest,
  type BlockRequestError,
} from "@/hooks/calendar/useChangeBlocks";
import { useRangeDescription } from "@/hooks/calendar/useRangeDescription";
import { showSnackbar } from "@/stores/snackbarStore";

interface SlotActions {
  pressSlot(office: AgendaOffice, date: string, slot: CalendarPeriod): Promise<void>;
  changeBlocks(request: BlockRequest): Promise<void>;
  blockError: BlockRequestError | null;
}

/** A press opens the slot's booking or toggles its block. Any other slot calls `onShowDay`. */
export function useSlotActions(
  onShowDay: (office: NamedOffice, date: string) => void,
): SlotActions {
  const { t } = useTranslation("calendar");
  const today = useToday();
  const isOnline = useIsOnline();
  const describeRange = useRangeDescription();
  const { mutateAsync } = useChangeBlocks();
  // The mutation's own `error` covers only the last of several presses.
  const [blockError, setBlockError] = useState<BlockRequestError | null>(null);

  function changeBlocks(request: BlockRequest): Promise<void> {
    const description = [...request.offices.map(getOfficeName), describeRange(request)].join(" · ");
    setBlockError(null);
    return mutateAsync(request).then((results) => {
      // The slot can have been booked since the agenda was read.
      const isOccupied = results.some(({ occupiedSlots }) => occupiedSlots.length > 0);
      showSnackbar(
        isOccupied ? t("bookingsStay") : t(`agenda.result.${request.action}`, { description }),
      );
    }, setBlockError);
  }

  async function pressSlot(
    { officeId, nickname, title }: AgendaOffice,
    date: string,
    slot: CalendarPeriod,
  ): Promise<void> {
    if (slot.bookingId !== null) return openBooking(slot.bookingId);

    const office = { id: officeId, nickname, title };
    const action = isOnline && date >= today ? getSlotAction(slot) : null;
    if (action !== "block" && action !== "unblock") return onShowDay(office, date);

    const range = { date, endDate: date };
    return changeBlocks({ offices: [office], action, range, periods: [slot.period] });
  }

  return { pressSlot, changeBlocks, blockError };
}
