import { SERVICE_FEE_PERCENT } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailSection, IconCircle, Text } from "@/components/ui";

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
        <View key={name} accessible className="flex-row gap-3 py-3">
          <IconCircle icon={icon} size="small" />
          <View className="flex-1">
            <Text className="font-medium">{t(`terms.${name}.title`)}</Text>
            <Text variant="label" color="muted">
              {t(`terms.${name}.message`, { percent: SERVICE_FEE_PERCENT })}
            </Text>
          </View>
        </View>
      ))}
    </DetailSection>
  );
}
