import type { BookingStatus } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusBadge } from "@/components/ui";
import { STATUS_TONES } from "@/helpers/bookings/status";

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`bookingStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}
