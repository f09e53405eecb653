import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, RemoteImage, Text, Touchable } from "@/components/ui";
import { openBookedOffice } from "@/helpers/bookings/navigation";
import { formatLocality } from "@/helpers/office/address";

/** The header block of a booking or a series. It opens Office detail. */
export function OfficeSummary({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { office } = booking;

  return (
    <Touchable
      accessibilityHint={t("detail.openOffice")}
      onPress={() => openBookedOffice(booking)}
      className="flex-row items-center gap-3"
    >
      <RemoteImage
        url={office.coverUrl}
        thumbhash={office.coverThumbhash}
        className="size-16 self-start rounded-card"
      />
      <View className="flex-1 gap-0.5">
        <Text className="font-semibold">{office.title}</Text>
        <Text variant="label" color="muted">
          {formatLocality(office)}
        </Text>
      </View>
      <Icon name="chevronRight" size={16} color="muted" />
    </Touchable>
  );
}
