import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/ApiError";
import {
  EmptyState,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
  StackHeader,
} from "@/components/ui";
import { openBooking } from "@/helpers/bookings/navigation";
import { canReschedule } from "@/helpers/bookings/reschedule";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useBooking } from "@/hooks/bookings/useBooking";
import { useRescheduleOptions } from "@/hooks/bookings/useRescheduleForm";

import { RescheduleForm } from "./RescheduleForm";

const SKELETON = (
  <SkeletonList count={1} item={<Skeleton className="h-96 rounded-card" />} className="p-4" />
);

export function RescheduleScreen({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation("reschedule");
  const bookingQuery = useBooking(bookingId);
  const optionsQuery = useRescheduleOptions(bookingId);
  const now = useServerTime(60_000);
  const [isSent, setIsSent] = useState(false);

  // Booking detail explains each cause: an open request, a cancellation or the booking's start.
  const isClosed = isSent || (bookingQuery.data && !canReschedule(bookingQuery.data, now));
  useEffect(() => {
    if (isClosed) openBooking(bookingId, "dismissTo");
  }, [bookingId, isClosed]);

  return (
    <Screen>
      <StackHeader title={t("title")} />
      {hasErrorCode(optionsQuery.error, "office_unavailable") ? (
        <EmptyState
          icon="calendar"
          tone="neutral"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
        />
      ) : (
        <QueryState query={bookingQuery} skeleton={SKELETON}>
          {(booking) => (
            <QueryState query={optionsQuery} skeleton={SKELETON}>
              {(options) => (
                <RescheduleForm
                  booking={booking}
                  options={options}
                  onSent={() => setIsSent(true)}
                />
              )}
            </QueryState>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
