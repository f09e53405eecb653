import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui";
import { hasSeveralDates } from "@/helpers/bookings/groups";

import type { ActionDialogProps } from "./CancelDialog";
import { RefundSummary, RefundTotal } from "./RefundSummary";

export function DeclineDialog({ group, children, ...dialogProps }: ActionDialogProps): ReactNode {
  const { t } = useTranslation("bookings");

  return (
    <ConfirmDialog
      isOpen
      title={
        hasSeveralDates(group)
          ? t("decline.seriesTitle", { dateCount: group.bookings.length })
          : t("decline.title")
      }
      message={t("cancel.consequence.advertiser")}
      total={<RefundTotal group={group} />}
      confirmLabel={t("decline.confirm")}
      tone="danger"
      requiresNetwork
      {...dialogProps}
    >
      <RefundSummary group={group} />
      {children}
    </ConfirmDialog>
  );
}
