import type { Office } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LinkRow, SettingsGroup } from "@/components/ui";
import { useOccupancyLookup } from "@/hooks/statistics/useOfficeStatistics";

import { OfficeFigures } from "./OfficeFigures";

export function OfficeStatisticsGroup({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation("reviews");
  const findOccupancy = useOccupancyLookup();

  return (
    <SettingsGroup>
      <OfficeFigures office={office} occupancy={findOccupancy(office.id)} />
      <LinkRow icon="star" label={t("open")} href={`/office-reviews/${office.id}`} />
    </SettingsGroup>
  );
}
