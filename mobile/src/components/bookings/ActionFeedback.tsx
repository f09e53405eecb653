import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isOutcomeUnknown } from "@/api/ApiError";
import { ErrorBanner, OptionRow } from "@/components/ui";
import type { BookingAction } from "@/helpers/bookings/actions";
import type { BookingActions } from "@/hooks/bookings/useBookingActions";

import { CancelDialog } from "./CancelDialog";
import { DeclineDialog } from "./DeclineDialog";

/** The dialog of `unconfirmedAction`, or else `error`. Render it directly under the header. */
export function ActionFeedback({ actions }: { actions: BookingActions }): ReactNode {
  const { unconfirmedAction, error } = actions;
  if (unconfirmedAction) return <ActionDialog action={unconfirmedAction} actions={actions} />;

  return <ErrorBanner error={error} />;
}

function ActionDialog({
  action,
  actions,
}: {
  action: BookingAction;
  actions: BookingActions;
}): ReactNode {
  const { t } = useTranslation(["bookings", "calendar", "common"]);
  const [blockSlots, setBlockSlots] = useState(false);
  const isLoading = actions.runningAction !== null;
  const mayHaveSucceeded = isOutcomeUnknown(actions.error);

  const isCancellation = action.type === "cancel";
  const Dialog = isCancellation ? CancelDialog : DeclineDialog;
  const keepLabel = t(isCancellation ? "cancel.dismiss" : "common:actions.notNow");

  return (
    <Dialog
      group={action.group}
      isLoading={isLoading}
      error={actions.error}
      cancelLabel={mayHaveSucceeded ? t("common:actions.close") : keepLabel}
      onConfirm={() => actions.runAction({ ...action, blockSlots })}
      onCancel={actions.resetActions}
    >
      {action.group.bookings[0].viewerRole === "advertiser" && (
        <OptionRow
          role="checkbox"
          label={t("calendar:blockSlots.label")}
          description={t("calendar:blockSlots.description")}
          isChecked={blockSlots}
          isDisabled={isLoading || mayHaveSucceeded}
          onPress={() => setBlockSlots(!blockSlots)}
        />
      )}
    </Dialog>
  );
}
