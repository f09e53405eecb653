import { sumCents } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow, DetailSection, Text } from "@/components/ui";
import {
  listSlots,
  sumCancellationRefunds,
  sumViewerAmounts,
  type BookingGroup,
} from "@/helpers/bookings/groups";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** The slots of `group`, and what was paid and refunded for them. */
export function RefundSummary({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();
  const [{ unassignedRefundCents, viewerRole }] = group.bookings;
  const earlierRefundCents = sumCents(group.bookings.map(({ refundCents }) => refundCents ?? 0));

  return (
    <DetailSection>
      <Text className="pb-3 font-medium">{formatSlots(listSlots(group))}</Text>
      <DetailRow
        label={t(`cancel.viewerAmount.${viewerRole}`)}
        value={formatMoney(sumViewerAmounts(group))}
      />
      {viewerRole === "dentist" && earlierRefundCents > 0 && (
        <DetailRow label={t("amounts.earlierRefunds")} value={formatMoney(earlierRefundCents)} />
      )}
      {unassignedRefundCents > 0 && sumCancellationRefunds(group) > 0 && (
        <Text variant="label" color="muted" className="pt-2">
          {t("cancel.onHold")}
        </Text>
      )}
    </DetailSection>
  );
}

/** The refund that cancelling or declining `group` grants. */
export function RefundTotal({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const amount = formatMoney(sumCancellationRefunds(group));
  return <DetailRow label={t("amounts.refund")} value={amount} isEmphasized />;
}
