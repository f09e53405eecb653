import { REFUND_NOTICE_HOURS, type Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconRow, Text } from "@/components/ui";
import { formatLocality, formatStreetLine } from "@/helpers/office/address";

import { OfficeSection } from "./OfficeSection";

interface OfficeTermsProps {
  office: Office;
  isPreview: boolean;
}

/** The location, the house rules and the cancellation terms. */
export function OfficeTerms({ office, isPreview }: OfficeTermsProps): ReactNode {
  const { t } = useTranslation("office");
  const hours = REFUND_NOTICE_HOURS;

  return (
    <>
      {office.city !== null && <LocationSection office={office} isPreview={isPreview} />}
      {office.rules !== null && (
        <OfficeSection title={t("rules")}>
          {office.rules.split(/\n+/).map((rule, index) => (
            <Text key={index}>{rule}</Text>
          ))}
        </OfficeSection>
      )}
      <OfficeSection title={t("cancellation.title")}>
        <IconRow
          icon="success"
          title={t("cancellation.fullTitle")}
          message={t("cancellation.fullMessage")}
        />
        <IconRow
          icon="refund"
          title={t("cancellation.earlyTitle", { hours })}
          message={t("cancellation.earlyMessage")}
        />
        <IconRow
          icon="clock"
          tone="warning"
          title={t("cancellation.lateTitle", { hours })}
          message={t("cancellation.lateMessage")}
        />
      </OfficeSection>
    </>
  );
}

function LocationSection({ office, isPreview }: OfficeTermsProps): ReactNode {
  const { t } = useTranslation("office");

  return (
    <OfficeSection title={t(office.hasMoved ? "location.previousTitle" : "location.title")}>
      {office.street === null || isPreview ? (
        <IconRow icon="location" title={formatLocality(office)} message={t("location.hidden")} />
      ) : (
        <IconRow
          icon="location"
          title={formatStreetLine(office)}
          message={formatLocality(office, office.cep)}
        />
      )}
    </OfficeSection>
  );
}
