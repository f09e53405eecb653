import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isOutcomeUnknown } from "@/api/ApiError";
import { ErrorNotice } from "@/components/ui";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";

import { CancelDialog } from "./CancelDialog";
import { DeclineDialog } from "./DeclineDialog";

/** The open dialog or, without one, the last failure. It goes right under the screen's header. */
export function ActionFeedback({ actions }: { actions: BookingActions }): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const { unconfirmedAction, error } = actions;
  if (unconfirmedAction === null) return <ErrorNotice error={error} className="mx-4 my-2" />;

  const isCancellation = unconfirmedAction.type === "cancel";
  const Dialog = isCancellation ? CancelDialog : DeclineDialog;
  const keepLabel = t(isCancellation ? "cancel.dismiss" : "decline.dismiss");

  return (
    <Dialog
      group={unconfirmedAction.group}
      isLoading={actions.runningAction !== null}
      error={error}
      cancelLabel={isOutcomeUnknown(error) ? t("common:actions.close") : keepLabel}
      onConfirm={() => actions.runAction(unconfirmedAction)}
      onCancel={actions.resetActions}
    />
  );
}
