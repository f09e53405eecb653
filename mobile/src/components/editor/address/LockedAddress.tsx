import type { Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, IconCircle, Notice, Text } from "@/components/ui";
import { formatLocality, formatStreetLine } from "@/helpers/office/address";
import type { AddressForm } from "@/hooks/editor/useAddressForm";

import { StepLayout } from "../steps/StepLayout";

export function LockedAddress({ office, form }: { office: Office; form: AddressForm }): ReactNode {
  const { t } = useTranslation("editor");
  return (
    <StepLayout step="address" isWizard={false}>
      <Card className="flex-row items-center gap-3">
        <IconCircle icon="location" size="small" />
        <View accessible className="flex-1">
          <Text className="font-semibold">{formatStreetLine(office)}</Text>
          <Text variant="label" color="muted">
            {formatLocality(office, office.cep)}
          </Text>
        </View>
      </Card>
      <Notice tone="neutral" icon="lock" message={t("address.lock")} />
      {form.hasUnsavedChanges && (
        <Notice
          tone="warning"
          message={t("address.lockedChanges")}
          action={{ label: t("unsaved.discard"), onPress: form.discardChanges }}
        />
      )}
    </StepLayout>
  );
}
