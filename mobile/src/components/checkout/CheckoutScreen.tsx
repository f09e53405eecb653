import type { Quote, QuoteRequest } from "@meumocho/contracts";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/ApiError";
import { HomeRedirect } from "@/components/navigation/HomeRedirect";
import { RunningTotal } from "@/components/office/RunningTotal";
import { ActionBar, EmptyState, QueryState, Screen, StackHeader } from "@/components/ui";
import { useCheckout } from "@/hooks/checkout/useCheckout";
import { useOffice } from "@/hooks/office/useOffice";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { useCheckoutStore } from "@/stores/checkoutStore";

import { PaymentSheet } from "./PaymentSheet";
import { QuoteSummary } from "./QuoteSummary";

export function CheckoutScreen(): ReactNode {
  // Read once, because a successful checkout clears the store during the exit transition.
  const [{ request, isRenewal, quote }] = useState(useCheckoutStore.getState);
  return request ? (
    <CheckoutContent request={request} isRenewal={isRenewal} initialQuote={quote} />
  ) : (
    <HomeRedirect />
  );
}

interface CheckoutContentProps {
  request: QuoteRequest;
  isRenewal: boolean;
  initialQuote: Quote | undefined;
}

function CheckoutContent({ request, isRenewal, initialQuote }: CheckoutContentProps): ReactNode {
  const { t } = useTranslation(["checkout", "common", "office"]);
  const { formatMoney } = useFormatter();
  const { data: office } = useOffice(request.officeId);
  const checkout = useCheckout(request, initialQuote);

  if (hasErrorCode(checkout.quoteQuery.error, "office_unavailable")) {
    return (
      <Screen>
        <StackHeader title={t("title")} />
        <EmptyState
          icon="office"
          tone="warning"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
          action={{
            label: t("unavailable.search"),
            onPress: () => router.dismissTo("/dentist/search"),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={t("title")} />
      <QueryState query={checkout.quoteQuery}>
        {(quote) => (
          <>
            <QuoteSummary
              // A change of slot count resets the scroll position, so that the notice is visible.
              key={quote.slots.length}
              quote={quote}
              officeId={request.officeId}
              office={office}
              checkout={checkout}
              isModeSelectable={!request.isSeries}
              isRenewal={isRenewal}
            />
            {quote.slots.length > 0 && (
              <ActionBar>
                <RunningTotal
                  amountText={formatMoney(quote.totalCents)}
                  caption={t("office:bar.summary", { count: quote.slots.length })}
                  action={{
                    label: t("common:actions.continue"),
                    accessibilityLabel: t("continue"),
                    isLoading: checkout.quoteQuery.isPlaceholderData,
                    onPress: () => checkout.setIsSheetOpen(true),
                  }}
                />
              </ActionBar>
            )}
            <PaymentSheet checkout={checkout} quote={quote} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
