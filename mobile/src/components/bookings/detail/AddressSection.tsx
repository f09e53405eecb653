import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailSection, Notice, Text } from "@/components/ui";
import { formatLocality, formatStreetLine } from "@/helpers/office/address";

export function AddressSection({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { address, arrivalInstructions, office, status } = booking;

  if (status === "requested") {
    return <Notice tone="neutral" icon="lock" message={t("address.hidden")} />;
  }
  if (address === null) return null;
  return (
    <DetailSection title={t("address.title")}>
      <View className="gap-3 pt-1">
        <View>
          <Text selectable className="font-medium">
            {formatStreetLine(address)}
          </Text>
          <Text selectable color="muted">
            {formatLocality(office, address.cep)}
          </Text>
        </View>
        {arrivalInstructions !== null && (
          <Notice icon="key" title={t("address.arrival")} message={arrivalInstructions} />
        )}
      </View>
    </DetailSection>
  );
}
