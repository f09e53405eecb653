import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailSection, StatusBadge, Text } from "@/components/ui";

/** The house rules and the equipment as they were when the office was booked. */
export function OfficeTerms({ office }: Pick<Booking, "office">): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);

  return (
    <>
      {office.rules !== null && (
        <DetailSection title={t("detail.rules")}>
          <Text color="muted">{office.rules}</Text>
        </DetailSection>
      )}
      {office.equipment.length > 0 && (
        <DetailSection title={t("detail.equipment")}>
          <View className="flex-row flex-wrap gap-2 pt-1">
            {office.equipment.map((code) => (
              <StatusBadge key={code} tone="neutral" label={t(`common:equipment.${code}`)} />
            ))}
          </View>
        </DetailSection>
      )}
    </>
  );
}
