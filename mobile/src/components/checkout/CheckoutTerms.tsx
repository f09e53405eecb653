import { REFUND_NOTICE_HOURS, RESPONSE_WINDOW_HOURS, type Quote } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconRow, Notice, Text } from "@/components/ui";
import { isBeforeRefundDeadline } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface TermsProps {
  quote: Quote;
  isSeries: boolean;
}

/** Null once the deadline has passed, also if that happens while the screen is open. */
function useRefundDeadlineText(quote: Quote): string | null {
  const { formatInstant } = useFormatter();
  const now = useServerTime(10_000);
  if (!isBeforeRefundDeadline(quote, now)) return null;
  return quote.refundDeadlineAt && formatInstant(quote.refundDeadlineAt);
}

export function NoRefundWarning({ quote, isSeries }: TermsProps): ReactNode {
  const { t } = useTranslation("checkout");
  const deadline = useRefundDeadlineText(quote);
  if (deadline !== null) return null;

  const hours = REFUND_NOTICE_HOURS;
  return (
    <Notice
      tone="warning"
      title={isSeries ? t("terms.seriesNoRefundTitle", { hours }) : t("terms.noRefundTitle")}
      message={t(isSeries ? "terms.seriesNoRefundMessage" : "terms.noRefundMessage", { hours })}
    />
  );
}

export function CheckoutTerms({ quote, isSeries }: TermsProps): ReactNode {
  const { t } = useTranslation("checkout");
  const { formatMoney } = useFormatter();
  const deadline = useRefundDeadlineText(quote);
  const seriesTerms: string[] = [t("terms.seriesRefundMessage", { hours: REFUND_NOTICE_HOURS })];
  if (deadline !== null) seriesTerms.push(t("terms.seriesDeadline", { deadline }));

  return (
    <View className="gap-4">
      <Text role="heading" variant="heading">
        {t("terms.title")}
      </Text>
      {isSeries && (
        <IconRow
          icon="refund"
          title={t("terms.seriesRefundTitle")}
          message={seriesTerms.join(" ")}
        />
      )}
      {!isSeries && deadline !== null && (
        <IconRow
          icon="refund"
          title={t("terms.refundTitle", { deadline })}
          message={t("terms.refundMessage", { amount: formatMoney(quote.subtotalCents) })}
        />
      )}
      <IconRow
        icon="clock"
        title={t("terms.responseTitle", { hours: RESPONSE_WINDOW_HOURS })}
        message={t("terms.responseMessage")}
      />
    </View>
  );
}
