import type { Office } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow, SettingsGroup } from "@/components/ui";
import { useOccupancyLookup } from "@/hooks/statistics/useOfficeStatistics";

import { OfficeFigures } from "./OfficeFigures";

export function OfficeStatisticsGroup({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation("reviews");
  const findOccupancy = useOccupancyLookup();

  return (
    <SettingsGroup>
      <OfficeFigures office={office} occupancy={findOccupancy(office.id)} />
      <ActionRow
        icon="star"
        label={t("open")}
        onPress={() => router.navigate(`/office-reviews/${office.id}`)}
      />
    </SettingsGroup>
  );
}
