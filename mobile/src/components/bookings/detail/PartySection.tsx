import { formatPhone, type Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailRow, DetailSection } from "@/components/ui";

import { DentistSummary } from "../DentistSummary";

/** The other party's fields that are visible to the viewer. */
export function PartySection({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(["bookings", "common"]);
  const isDentist = booking.viewerRole === "dentist";
  const { fullName, phone, email } = isDentist ? booking.owner : booking.dentist;
  if (isDentist && fullName === null) return null;

  return (
    <DetailSection title={t(isDentist ? "common:roles.advertiser" : "common:roles.dentist")}>
      {isDentist ? (
        <DetailRow label={t("party.name")} value={fullName ?? ""} />
      ) : (
        <View className="py-2">
          <DentistSummary booking={booking} />
        </View>
      )}
      {phone !== null && <DetailRow label={t("party.phone")} value={formatPhone(phone)} />}
      {email !== null && <DetailRow label={t("party.email")} value={email} />}
    </DetailSection>
  );
}
