import type { Booking } from "@meumocho/contracts";
import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share, View } from "react-native";

import { Notice, QuickAction } from "@/components/ui";
import { buildDirectionsUrl, buildMapUrl, buildWhatsAppUrl } from "@/helpers/bookings/links";
import { getNextSlot } from "@/helpers/bookings/status";
import { formatFullAddress, type Address } from "@/helpers/office/address";
import { useServerTime } from "@/hooks/api/useServerTime";
import { useFormatter } from "@/hooks/ui/useFormatter";

/** Opens the address or the other party's phone number in another app. Makes no API request. */
export function ContactActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatDate } = useFormatter();
  const nextSlot = getNextSlot(booking, useServerTime(60_000));
  const { mutate: launchApp, isError } = useMutation({
    mutationFn: (launch: () => Promise<unknown>) => launch(),
  });
  const { address, office } = booking;
  const isDentist = booking.viewerRole === "dentist";
  const { phone } = isDentist ? booking.owner : booking.dentist;

  function openLink(url: string): void {
    launchApp(() => openURL(url));
  }

  // The message is for a patient, so it omits `arrivalInstructions`, which can hold a door code.
  function shareAddress(sharedAddress: Address): void {
    const message = t("contact.shareMessage", {
      date: nextSlot && formatDate(nextSlot.date),
      address: formatFullAddress(sharedAddress, office),
      mapUrl: buildMapUrl(sharedAddress),
    });
    launchApp(() => Share.share({ message }));
  }

  return (
    <View className="gap-3">
      <View className="flex-row">
        {isDentist && address && (
          <QuickAction
            icon="directions"
            label={t("contact.directions")}
            onPress={() => openLink(buildDirectionsUrl(address, office))}
          />
        )}
        {phone !== null && (
          <>
            <QuickAction
              icon="phone"
              label={t("contact.call")}
              onPress={() => openLink(`tel:${phone}`)}
            />
            <QuickAction
              icon="chat"
              label="WhatsApp"
              onPress={() => openLink(buildWhatsAppUrl(phone))}
            />
          </>
        )}
        {isDentist && address && (
          <QuickAction
            icon="share"
            label={t("contact.share")}
            onPress={() => shareAddress(address)}
          />
        )}
      </View>
      {isError && <Notice tone="danger" message={t("contact.noApp")} />}
    </View>
  );
}
