import { REFUND_NOTICE_HOURS, RESPONSE_WINDOW_HOURS, type Quote } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice, Text } from "@/components/ui";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { TermRow } from "./TermRow";

interface TermsProps {
  quote: Quote;
  isSeries: boolean;
}

/** Null once the deadline has passed, also if that happens while the screen is open. */
function useRefundDeadlineText({ refundDeadlineAt }: Quote): string | null {
  const { formatInstant } = useFormatter();
  const now = useServerTime(10_000);
  if (refundDeadlineAt === null || now >= Date.parse(refundDeadlineAt)) return null;
  return formatInstant(refundDeadlineAt);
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
  const dateCount = new Set(quote.slots.map((slot) => slot.date)).size;
  const refundCents = isSeries ? quote.slots[0]?.priceCents : quote.subtotalCents;

  return (
    <View className="gap-4">
      <Text role="heading" variant="heading">
        {t("terms.title")}
      </Text>
      {deadline !== null && refundCents !== undefined && (
        <TermRow
          icon="refund"
          title={t(isSeries ? "terms.seriesDeadline" : "terms.refundTitle", { deadline })}
          message={t("terms.refundMessage", { amount: formatMoney(refundCents) })}
        />
      )}
      {isSeries && (
        <TermRow
          icon="repeat"
          title={t("terms.seriesRefundTitle")}
          message={t("terms.seriesRefundMessage", { hours: REFUND_NOTICE_HOURS })}
        />
      )}
      {!isSeries && dateCount > 1 && (
        <TermRow
          icon="calendar"
          tone="warning"
          title={t("terms.wholeTitle")}
          message={t("terms.wholeMessage")}
        />
      )}
      <TermRow
        icon="clock"
        title={t("terms.responseTitle", { hours: RESPONSE_WINDOW_HOURS })}
        message={t("terms.responseMessage")}
      />
    </View>
  );
}
