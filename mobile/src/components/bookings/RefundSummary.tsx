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

/** The slots of `group`, and the refund that cancelling or declining it grants. */
export function RefundSummary({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();
  const [{ unassignedRefundCents, viewerRole }] = group.bookings;
  const earlierRefundCents = sumCents(group.bookings.map(({ refundCents }) => refundCents ?? 0));
  const cancellationRefundCents = sumCancellationRefunds(group);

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
      <DetailRow
        label={t("amounts.refund")}
        value={formatMoney(cancellationRefundCents)}
        isEmphasized
      />
      {unassignedRefundCents > 0 && cancellationRefundCents > 0 && (
        <Text variant="label" color="muted" className="pt-2">
          {t("cancel.onHold")}
        </Text>
      )}
    </DetailSection>
  );
}
