import { getOfficeName, type Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OfficeRow } from "@/components/office/OfficeRow";
import { Icon, Touchable } from "@/components/ui";
import { openBookedOffice } from "@/helpers/bookings/navigation";
import { formatLocality } from "@/helpers/office/address";

export function OfficeLink({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("bookings");
  const { office } = booking;

  return (
    <Touchable accessibilityHint={t("detail.openOffice")} onPress={() => openBookedOffice(booking)}>
      <OfficeRow {...office} title={getOfficeName(office)} locality={formatLocality(office)}>
        <Icon name="chevronRight" size={16} color="muted" />
      </OfficeRow>
    </Touchable>
  );
}
