import type { ReactNode } from "react";

import { ErrorNotice } from "@/components/ui";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";

import { CancelDialog } from "./CancelDialog";
import { DeclineDialog } from "./DeclineDialog";

/** The open dialog or, without one, the last failure. It goes right under the screen's header. */
export function ActionFeedback({ actions }: { actions: BookingActions }): ReactNode {
  const { unconfirmedAction, error } = actions;
  if (unconfirmedAction === null) return <ErrorNotice error={error} className="mx-4 my-2" />;

  const Dialog = unconfirmedAction.type === "cancel" ? CancelDialog : DeclineDialog;
  return (
    <Dialog
      group={unconfirmedAction.group}
      isLoading={actions.runningAction !== null}
      error={error}
      onConfirm={() => actions.runAction(unconfirmedAction)}
      onCancel={actions.resetActions}
    />
  );
}
