import { PERIOD_HOURS, type BookingSlot } from "@meumocho/contracts";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** Shown if the office's time zone (for periods) differs from the phone's (for deadlines). */
export function TimeZoneNotice({ slot }: { slot: BookingSlot }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatDuration } = useFormatter();
  // dayjs reads a time without an offset in the phone's time zone.
  const offsetMs = dayjs(`${slot.date}T${PERIOD_HOURS[slot.period].start}`).diff(slot.startsAt);
  if (offsetMs === 0) return null;

  return (
    <Notice
      tone="neutral"
      icon="clock"
      title={t(offsetMs < 0 ? "timeZone.behind" : "timeZone.ahead", {
        duration: formatDuration(Math.abs(offsetMs)),
      })}
      message={t("timeZone.message")}
    />
  );
}
