import { SERVICE_FEE_PERCENT } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailSection, IconRow } from "@/components/ui";

const TERMS = [
  { name: "share", icon: "money" },
  { name: "refunds", icon: "refund" },
  { name: "receipts", icon: "receipt" },
  { name: "privacy", icon: "lock" },
] as const;

export function PayoutTerms(): ReactNode {
  const { t } = useTranslation("payout");
  return (
    <DetailSection title={t("terms.title")}>
      {TERMS.map(({ name, icon }) => (
        <View key={name} className="py-3">
          <IconRow
            icon={icon}
            title={t(`terms.${name}.title`)}
            message={t(`terms.${name}.message`, { percent: SERVICE_FEE_PERCENT })}
          />
        </View>
      ))}
    </DetailSection>
  );
}
