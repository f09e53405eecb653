import type { Booking } from "@meumocho/contracts";
import { useTranslation } from "react-i18next";

import { getNextSlot, isActive, isActiveAtSuspendedOffice } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** The texts for a suspension, `statusReason` or else `status`, in the variant for `viewerRole`. */
export function useStatusText(booking: Booking): { title: string; message: string } {
  const { t } = useTranslation(["bookings", "common"]);
  const { formatDate, formatInstant, formatPeriodHours } = useFormatter();
  const now = useServerTime(60_000);
  const key = isActiveAtSuspendedOffice(booking)
    ? "office_suspended"
    : (booking.statusReason ?? booking.status);
  const deadlineAt = booking.holdExpiresAt ?? booking.responseDeadlineAt;
  const nextSlot = getNextSlot(booking, now);

  const options = {
    // i18next uses a key's `_advertiser` variant where there is one.
    context: booking.viewerRole,
    deadline: deadlineAt && formatInstant(deadlineAt),
    date: nextSlot && formatDate(nextSlot.date),
    shortDate: nextSlot && formatDate(nextSlot.date, "short"),
    hours: nextSlot && formatPeriodHours(nextSlot.period),
    // The defaults are for a reason that a newer server has added.
    defaultValue: t("common:unknownValue"),
  };
  const title = t(`status.${key}.title`, {
    ...options,
    defaultValue: t(`common:bookingStatuses.${booking.status}`),
  });
  // The default message can suggest booking again, which is impossible in these two cases.
  if (booking.isOwnerDeleted && key !== "owner_account_deleted") {
    return { title, message: t("detail.ownerDeleted") };
  }
  if (booking.viewerRole === "dentist" && booking.isOtherPartyBlocked && !isActive(booking)) {
    return { title, message: t("detail.ownerBlocked") };
  }
  return { title, message: t(`status.${key}.message`, options) };
}
