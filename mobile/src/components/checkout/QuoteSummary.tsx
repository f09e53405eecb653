import type { Office, Quote } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OverlapNotice } from "@/components/bookings/OverlapNotice";
import { PriceSection } from "@/components/bookings/PriceSection";
import { SlotsSection } from "@/components/bookings/SlotsSection";
import { OfficeRow } from "@/components/office/OfficeRow";
import { UnavailableSlotsNotice } from "@/components/office/UnavailableSlotsNotice";
import { EmptyState, ScrollArea } from "@/components/ui";
import { formatLocality } from "@/helpers/office/address";
import { findCover } from "@/helpers/office/cover";
import { openOffice } from "@/helpers/office/navigation";
import type { Checkout } from "@/hooks/checkout/useCheckout";
import { useGoBack } from "@/hooks/navigation/useGoBack";

import { BookingModeOptions } from "./BookingModeOptions";
import { CheckoutTerms, NoRefundWarning } from "./CheckoutTerms";

interface QuoteSummaryProps {
  quote: Quote;
  officeId: string;
  office: Office | undefined;
  checkout: Checkout;
  /** Offers one booking per date if `quote` has several dates. */
  isModeSelectable: boolean;
  isRenewal: boolean;
}

export function QuoteSummary({
  quote,
  officeId,
  office,
  checkout,
  isModeSelectable,
  isRenewal,
}: QuoteSummaryProps): ReactNode {
  const { t } = useTranslation(["checkout", "bookings"]);
  const goBack = useGoBack();
  const { isSeries } = checkout;
  const hasSeveralDates = new Set(quote.slots.map((slot) => slot.date)).size > 1;
  const hasSlots = quote.slots.length > 0;
  const countText = t("periodCount", { count: quote.slots.length });

  function handleChooseOthers(): void {
    // A renewal starts from a booking, so the previous screen has no calendar.
    if (isRenewal) openOffice(officeId);
    else goBack();
  }

  return (
    <ScrollArea>
      {office && <QuotedOffice office={office} />}
      <UnavailableSlotsNotice
        slots={quote.unavailableSlots}
        hasOtherSlots={hasSlots}
        firstDate={quote.firstDate}
        ownBookings={quote.ownBookings}
        takenTitle={isRenewal ? t("taken.skipped") : undefined}
      />
      {hasSlots ? (
        <>
          <OverlapNotice slots={quote.overlappingSlots} />
          {isModeSelectable && hasSeveralDates && <BookingModeOptions checkout={checkout} />}
          <NoRefundWarning quote={quote} isSeries={isSeries} />
          <SlotsSection
            title={isSeries ? `${t("bookings:series.title")} · ${countText}` : countText}
            slots={quote.slots}
          />
          <PriceSection title={t("priceTitle")} price={quote} />
          <CheckoutTerms quote={quote} isSeries={isSeries} />
        </>
      ) : (
        <EmptyState
          icon="calendar"
          title={t("taken.emptyTitle")}
          message={t("taken.emptyMessage")}
          action={{ label: t("taken.chooseOthers"), onPress: handleChooseOthers }}
        />
      )}
    </ScrollArea>
  );
}

function QuotedOffice({ office }: { office: Office }): ReactNode {
  const cover = findCover(office.media);

  return (
    <OfficeRow
      title={office.title}
      // After a move, the server sends the locality of the dentist's earlier booking.
      locality={office.hasMoved ? null : formatLocality(office)}
      coverUrl={cover?.thumbnailUrl ?? null}
      coverThumbhash={cover?.thumbhash ?? null}
    />
  );
}
