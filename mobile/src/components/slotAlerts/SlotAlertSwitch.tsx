import type { Slot, SlotAlert } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, SwitchRow } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useCreateSlotAlert, useDeleteSlotAlert } from "@/hooks/slotAlerts/useSlotAlerts";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface SlotAlertSwitchProps {
  officeId: string;
  slot: Slot;
  alert: SlotAlert | undefined;
}

export function SlotAlertSwitch({ officeId, slot, alert }: SlotAlertSwitchProps): ReactNode {
  const { t } = useTranslation(["common", "slotAlerts"]);
  const { formatPeriodHours } = useFormatter();
  const isOnline = useIsOnline();
  const creation = useCreateSlotAlert(officeId);
  const deletion = useDeleteSlotAlert();
  const { isPending, error } = alert ? deletion : creation;

  function toggleAlert(): void {
    if (alert) deletion.mutate(alert.id);
    else creation.mutate(slot);
  }

  return (
    <>
      <SwitchRow
        label={t(`periods.${slot.period}`)}
        description={alert ? t("slotAlerts:active") : formatPeriodHours(slot.period)}
        // While `isPending`, the switch already shows the requested value.
        value={isPending ? !alert : Boolean(alert)}
        isDisabled={isPending || !isOnline}
        onChange={toggleAlert}
      />
      <ErrorNotice error={error} onRetry={toggleAlert} className="mx-3 mb-3" />
    </>
  );
}
