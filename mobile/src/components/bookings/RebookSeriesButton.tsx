import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice } from "@/components/ui";
import { listSlots } from "@/helpers/bookings/groups";
import { hasAllDates } from "@/helpers/bookings/series";
import { openCheckout } from "@/helpers/checkout/navigation";
import { useBookingSeries } from "@/hooks/bookings/useBookingSeries";
import { setCheckoutRequest } from "@/stores/checkoutStore";

interface RebookSeriesButtonProps {
  seriesId: string;
  officeId: string;
}

/** Opens Checkout with every date of a series whose hold has ended. */
export function RebookSeriesButton({ seriesId, officeId }: RebookSeriesButtonProps): ReactNode {
  const { t } = useTranslation("bookings");
  const { data: series, error, refetch } = useBookingSeries(seriesId);
  const bookings = series?.bookings ?? [];

  function handlePress(): void {
    const slots = listSlots({ bookings }).map(({ date, period }) => ({ date, period }));
    setCheckoutRequest({ officeId, slots, isSeries: true }, { isRenewal: true });
    openCheckout();
  }

  return (
    <>
      {!hasAllDates(bookings) && <ErrorNotice error={error} onRetry={refetch} />}
      <Button
        label={t("bookAgain")}
        isDisabled={!hasAllDates(bookings)}
        requiresNetwork
        onPress={handlePress}
      />
    </>
  );
}
