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

/** What a cancellation or a decline covers, and what it returns to the dentist. */
export function RefundSummary({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();

  return (
    <DetailSection>
      <Text className="pb-3 font-medium">{formatSlots(listSlots(group))}</Text>
      <DetailRow
        label={t(`cancel.viewerAmount.${group.bookings[0].viewerRole}`)}
        value={formatMoney(sumViewerAmounts(group))}
      />
      <DetailRow
        label={t("amounts.refund")}
        value={formatMoney(sumCancellationRefunds(group))}
        isEmphasized
      />
    </DetailSection>
  );
}
