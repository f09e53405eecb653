import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, DetailRow, DetailSection, Text } from "@/components/ui";
import { hasSeveralDates, sumCancellationRefunds } from "@/helpers/bookings/groups";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useFormatter } from "@/hooks/ui/useFormatter";

import type { ActionDialogProps } from "./CancelDialog";

export function DeclineDialog({ group, ...dialogProps }: ActionDialogProps): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();
  const { bookings } = group;

  return (
    <ConfirmDialog
      isOpen
      title={
        hasSeveralDates(group)
          ? t("decline.seriesTitle", { dateCount: bookings.length })
          : t("decline.title")
      }
      message={t("decline.message")}
      confirmLabel={t("decline.confirm")}
      cancelLabel={t("decline.dismiss")}
      tone="danger"
      requiresNetwork
      {...dialogProps}
    >
      <DetailSection>
        <Text className="pb-3 font-medium">
          {formatSlots(bookings.flatMap(({ slots }) => slots))}
        </Text>
        <DetailRow
          label={t("amounts.refund")}
          value={formatMoney(sumCancellationRefunds(group))}
          isEmphasized
        />
      </DetailSection>
    </ConfirmDialog>
  );
}
