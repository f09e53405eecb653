import type { Office, Quote } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  DetailRow,
  DetailSection,
  EmptyState,
  Notice,
  RemoteImage,
  ScrollArea,
  Text,
} from "@/components/ui";
import { openBookingsTab } from "@/helpers/checkout/navigation";
import { formatLocality } from "@/helpers/office/address";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { CheckoutTerms, NoRefundWarning } from "./CheckoutTerms";
import { QuoteSlots } from "./QuoteSlots";
import { TakenSlotsNotice } from "./TakenSlotsNotice";

interface QuoteSummaryProps {
  quote: Quote;
  office: Office | undefined;
  isSeries: boolean;
  hasUnansweredAttempt: boolean;
}

export function QuoteSummary({
  quote,
  office,
  isSeries,
  hasUnansweredAttempt,
}: QuoteSummaryProps): ReactNode {
  const { t } = useTranslation("checkout");
  const { formatMoney } = useFormatter();
  const goBack = useGoBack();
  const hasSlots = quote.slots.length > 0;

  return (
    <ScrollArea>
      {office && <OfficeRow office={office} />}
      <TakenSlotsNotice slots={quote.unavailableSlots} hasOtherSlots={hasSlots} />
      {hasUnansweredAttempt && quote.unavailableSlots.length > 0 && (
        <Notice
          message={t("taken.maybeOwn")}
          action={{ label: t("openBookings"), onPress: openBookingsTab }}
        />
      )}
      {hasSlots ? (
        <>
          <NoRefundWarning quote={quote} isSeries={isSeries} />
          <QuoteSlots slots={quote.slots} isSeries={isSeries} />
          <DetailSection title={t("price.title")}>
            <DetailRow label={t("price.subtotal")} value={formatMoney(quote.subtotalCents)} />
            <DetailRow label={t("price.fee")} value={formatMoney(quote.feeCents)} />
            <DetailRow
              label={t("price.total")}
              value={formatMoney(quote.totalCents)}
              isEmphasized
            />
          </DetailSection>
          <CheckoutTerms quote={quote} isSeries={isSeries} />
        </>
      ) : (
        <EmptyState
          icon="calendar"
          title={t("taken.emptyTitle")}
          message={t("taken.emptyMessage")}
          action={{ label: t("taken.chooseOthers"), onPress: goBack }}
        />
      )}
    </ScrollArea>
  );
}

function OfficeRow({ office }: { office: Office }): ReactNode {
  const cover = office.media.find((media) => media.kind === "photo");
  return (
    <View className="flex-row items-center gap-3">
      <RemoteImage
        url={cover?.thumbnailUrl ?? null}
        thumbhash={cover?.thumbhash}
        className="size-[72px] rounded-card"
      />
      <View className="flex-1">
        <Text numberOfLines={2} className="font-semibold">
          {office.title}
        </Text>
        {/* After a move, the server sends the locality of the dentist's earlier booking. */}
        {!office.hasMoved && (
          <Text variant="label" color="muted">
            {formatLocality(office)}
          </Text>
        )}
      </View>
    </View>
  );
}
