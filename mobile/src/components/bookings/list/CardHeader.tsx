import { getOfficeName, type Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RemoteImage, Text } from "@/components/ui";
import { formatLocality } from "@/helpers/office/address";

interface CardHeaderProps {
  booking: Booking;
  /** The formatted dates of the booking or the series. */
  title: string;
}

export function CardHeader({ booking, title }: CardHeaderProps): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const { office, dentist, viewerRole } = booking;

  return (
    <View className="flex-row gap-3">
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold">{title}</Text>
        <Text variant="label" numberOfLines={2}>
          {getOfficeName(office)}
        </Text>
        <Text variant="label" color="muted" numberOfLines={1}>
          {viewerRole === "dentist"
            ? formatLocality(office)
            : (dentist.fullName ?? t("common:deletedAccount"))}
        </Text>
      </View>
      <RemoteImage
        url={office.coverUrl}
        thumbhash={office.coverThumbhash}
        className="size-14 rounded-card"
      />
    </View>
  );
}
