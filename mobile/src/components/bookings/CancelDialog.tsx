import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui";
import { hasSeveralDates, type BookingGroup } from "@/helpers/bookings/groups";
import { getCancellationTextKey } from "@/helpers/bookings/refunds";
import { getCancellationScope } from "@/helpers/bookings/status";

import { RefundSummary, RefundTotal } from "./RefundSummary";

export interface ActionDialogProps {
  group: BookingGroup;
  isLoading: boolean;
  error: unknown;
  cancelLabel: string;
  onConfirm(): Promise<void>;
  onCancel(): void;
  children: ReactNode;
}

export function CancelDialog({ group, children, ...dialogProps }: ActionDialogProps): ReactNode {
  const { t } = useTranslation("bookings");
  const [booking] = group.bookings;
  const scope = hasSeveralDates(group) ? "remaining" : getCancellationScope(booking);
  const dateCount = scope === "remaining" ? group.bookings.length : booking.series?.bookingCount;
  const hasMixedTerms = new Set(group.bookings.map(getCancellationTextKey)).size > 1;
  const textKey = hasMixedTerms ? "mixed" : getCancellationTextKey(booking);

  return (
    <ConfirmDialog
      isOpen
      title={t(`cancel.title.${scope}`)}
      message={`${t(`cancel.scope.${scope}`, { dateCount })} ${t(`cancel.consequence.${textKey}`)}`}
      total={booking.paidAt !== null && <RefundTotal group={group} />}
      confirmLabel={t("cancel.confirm")}
      tone="danger"
      requiresNetwork
      {...dialogProps}
    >
      {booking.paidAt !== null && <RefundSummary group={group} />}
      {children}
    </ConfirmDialog>
  );
}
