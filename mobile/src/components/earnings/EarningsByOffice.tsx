import type { Earnings } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DetailRow, DetailSection } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

const COLLAPSED_ROW_COUNT = 6;

export function EarningsByOffice({ offices }: Pick<Earnings, "offices">): ReactNode {
  const { t } = useTranslation("earnings");
  const { formatMoney } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOffices = isExpanded ? offices : offices.slice(0, COLLAPSED_ROW_COUNT);
  if (offices.length < 2 || offices.every(({ netCents }) => netCents === 0)) return null;

  return (
    <View className="pt-3">
      <DetailSection title={t("byOffice.title")}>
        {visibleOffices.map(({ officeId, name, netCents }) => (
          <DetailRow key={officeId} label={name} value={formatMoney(netCents)} />
        ))}
      </DetailSection>
      {visibleOffices.length < offices.length && (
        <Button
          label={t("byOffice.showAll", { officeCount: offices.length })}
          variant="ghost"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
