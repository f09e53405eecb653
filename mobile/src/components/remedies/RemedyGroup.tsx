import type { Booking } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, SettingsGroup } from "@/components/ui";
import { canReport } from "@/helpers/bookings/status";
import { canRefund } from "@/helpers/remedies/ownerRefund";
import { useServerTime } from "@/hooks/api/useServerTime";

import { ProblemReportRow } from "./ProblemReportRow";
import { RefundSheet } from "./RefundSheet";

export function RemedyGroup({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("remedies");
  const now = useServerTime(60_000);
  // `booking` is a snapshot, so that a retry repeats its request although a refetch shows the refund.
  const [refundSheet, setRefundSheet] = useState<{ booking: Booking; isOpen: boolean }>();
  const isRefundable = canRefund(booking);
  const isReportable = canReport(booking, now);

  return (
    <>
      {(isRefundable || isReportable) && (
        <SettingsGroup title={t("title")}>
          {isReportable && <ProblemReportRow booking={booking} />}
          {isRefundable && (
            <ActionRow
              icon="refund"
              label={t("refund.action")}
              description={t("refund.description")}
              onPress={() => setRefundSheet({ booking, isOpen: true })}
            />
          )}
        </SettingsGroup>
      )}
      {refundSheet && (
        <RefundSheet
          key={refundSheet.booking.payoutCents}
          {...refundSheet}
          onClose={() => setRefundSheet({ ...refundSheet, isOpen: false })}
        />
      )}
    </>
  );
}
