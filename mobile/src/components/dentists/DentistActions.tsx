import type { Booking } from "@meumocho/contracts";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  ActionRow,
  ConfirmDialog,
  ErrorNotice,
  Notice,
  SettingsGroup,
  SwitchRow,
} from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useBlockDentist, useSetTrust } from "@/hooks/dentists/useMyDentists";

/** The owner's controls for the dentist's future bookings. Renders nothing for the dentist. */
export function DentistActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(["dentists", "moderation"]);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const blockDentist = useBlockDentist(booking.id);
  const { dentist, dentistHistory, dentistId } = booking;
  if (dentistHistory === null || dentist.fullName === null) return null;

  function handleClose(): void {
    setIsDialogOpen(false);
    blockDentist.reset();
  }

  return (
    <>
      {booking.isOtherPartyBlocked ? (
        <Notice
          tone="neutral"
          icon="block"
          message={t("block.notice", { name: dentist.fullName })}
          action={{
            label: t("block.openList"),
            onPress: () => router.navigate("/account/blocked"),
          }}
        />
      ) : (
        <SettingsGroup>
          {dentistHistory.hasConfirmedBooking && (
            <TrustRow dentistId={dentistId} isTrusted={dentistHistory.isTrusted} />
          )}
          <ActionRow
            icon="block"
            label={t("block.action")}
            isDestructive
            onPress={() => setIsDialogOpen(true)}
          />
        </SettingsGroup>
      )}
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t("block.title", { name: dentist.fullName })}
        message={t("block.message")}
        confirmLabel={t("moderation:block.confirm")}
        tone="danger"
        isLoading={blockDentist.isPending}
        error={blockDentist.error}
        requiresNetwork
        onConfirm={() => blockDentist.mutate(undefined, { onSuccess: handleClose })}
        onCancel={handleClose}
      />
    </>
  );
}

function TrustRow({ dentistId, isTrusted }: { dentistId: string; isTrusted: boolean }): ReactNode {
  const { t } = useTranslation("dentists");
  const isOnline = useIsOnline();
  const { mutate: setTrust, variables, isPending, isError, error } = useSetTrust(dentistId);

  return (
    <>
      <SwitchRow
        icon="success"
        label={t("trust.label")}
        description={t("trust.description")}
        value={isPending ? variables : isTrusted}
        isDisabled={isPending || !isOnline}
        onChange={setTrust}
      />
      {isError && (
        <ErrorNotice error={error} onRetry={() => setTrust(variables)} className="mx-4 mb-3" />
      )}
    </>
  );
}
