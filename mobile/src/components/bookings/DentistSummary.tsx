import { formatCro, type Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar, Text } from "@/components/ui";

export function DentistSummary({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(["bookings", "dentists", "common"]);
  const { fullName, cro, croUf } = booking.dentist;
  const count = booking.dentistHistory?.completedBookingCount;

  return (
    <View className="flex-row gap-3">
      <Avatar fullName={fullName} />
      <View className="flex-1 justify-center">
        <Text className="font-semibold">{fullName ?? t("common:deletedAccount")}</Text>
        {cro !== null && croUf !== null && (
          <Text variant="label" color="muted">
            {formatCro({ cro, croUf })}
          </Text>
        )}
        {count !== undefined && (
          <Text variant="label" color={count > 0 ? "brand-text" : "muted"}>
            {t("dentists:completedBookings", { count })}
          </Text>
        )}
      </View>
    </View>
  );
}
