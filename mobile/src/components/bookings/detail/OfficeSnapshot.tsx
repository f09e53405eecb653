import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EquipmentList } from "@/components/office/EquipmentList";
import { DetailSection, Text } from "@/components/ui";

import { CollapsibleSection } from "./CollapsibleSection";

/** The house rules and the equipment as they were when the office was booked. */
export function OfficeSnapshot({ office }: Pick<Booking, "office">): ReactNode {
  const { t } = useTranslation("bookings");

  return (
    <>
      {office.rules !== null && (
        <DetailSection title={t("detail.rules")}>
          <Text color="muted">{office.rules}</Text>
        </DetailSection>
      )}
      {office.equipment.length > 0 && (
        <CollapsibleSection
          title={t("detail.equipment")}
          summary={t("detail.equipmentCount", { count: office.equipment.length })}
        >
          <EquipmentList equipment={office.equipment} />
        </CollapsibleSection>
      )}
    </>
  );
}
