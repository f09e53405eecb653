import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text } from "@/components/ui";
import { isPinConfirmed } from "@/helpers/editor/addressForm";
import { useAddressForm } from "@/hooks/editor/useAddressForm";
import type { StepProps } from "@/hooks/editor/useStepForm";

import { StepForm } from "../steps/StepForm";
import { AddressFields } from "./AddressFields";
import { LockedAddress } from "./LockedAddress";
import { PinConfirmation } from "./PinConfirmation";

/** Saves the address and the pin in one request, because a published office requires a pin. */
export function AddressStep(props: StepProps): ReactNode {
  const { t } = useTranslation("editor");
  const { office, isWizard } = props;
  const form = useAddressForm(props);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const hasConfirmedPin = isPinConfirmed(form.values, office);
  const openMap = form.handleSubmit(() => setIsMapOpen(true));

  if (office.isAddressLocked) return <LockedAddress office={office} form={form} />;
  if (isMapOpen) {
    return <PinConfirmation form={form} isWizard={isWizard} onBack={() => setIsMapOpen(false)} />;
  }
  return (
    <StepForm
      {...props}
      form={form}
      action={hasConfirmedPin ? undefined : { label: t("address.openMap"), onPress: openMap }}
    >
      <AddressFields form={form} />
      {hasConfirmedPin && (
        <Button label={t("address.adjustPin")} icon="map" variant="outline" onPress={openMap} />
      )}
      <Text variant="label" color="muted">
        {t("address.lockHint")}
      </Text>
    </StepForm>
  );
}
