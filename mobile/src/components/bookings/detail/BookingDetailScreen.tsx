import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { QueryState, Screen, StackHeader } from "@/components/ui";
import { useBooking } from "@/hooks/bookings/useBooking";
import { useBookingActions } from "@/hooks/bookings/useBookingActions";
import { useRefreshControl } from "@/hooks/ui/useRefreshControl";
import { useScrollContentStyle } from "@/hooks/ui/useScrollContentStyle";
import { SPACING } from "@/tokens/metrics";

import { ActionFeedback } from "../ActionFeedback";
import { BookingActionBar } from "./BookingActionBar";
import { BookingSections } from "./BookingSections";

/** The height below the caret for the rest of the review field, its counter and its button. */
const CARET_MARGIN = 190;

export function BookingDetailScreen({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation("bookings");
  const query = useBooking(bookingId);
  const actions = useBookingActions(query.data ? [query.data] : []);
  const contentStyle = useScrollContentStyle(SPACING.section);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <Screen>
      <StackHeader title={t("detail.title")} />
      <ActionFeedback actions={actions} />
      <QueryState query={query}>
        {(booking) => (
          <>
            <KeyboardAwareScrollView
              // A change of `status` resets the scroll position, so that StatusCard is visible.
              key={booking.status}
              bottomOffset={CARET_MARGIN}
              contentContainerStyle={contentStyle}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              <BookingSections booking={booking} actions={actions} />
            </KeyboardAwareScrollView>
            <BookingActionBar booking={booking} actions={actions} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
