import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ErrorNotice, Notice, Text } from "@/components/ui";
import { useCardPage, useCardPageState } from "@/hooks/payment/useCardPage";

export function CardPayment({ checkoutUrl }: { checkoutUrl: string }): ReactNode {
  const { t } = useTranslation("checkout");
  const { mutate: openCardPage } = useCardPage();
  const pageState = useCardPageState(checkoutUrl);

  return (
    <View className="gap-3">
      {pageState?.status === "success" && <Notice tone="neutral" message={t("card.notReceived")} />}
      <ErrorNotice error={pageState?.error} />
      <Button
        label={t("card.open")}
        icon="card"
        isLoading={pageState?.status === "pending"}
        requiresNetwork
        onPress={() => openCardPage(checkoutUrl)}
      />
      <Text variant="label" color="muted" className="text-center">
        {t("card.instructions")}
      </Text>
    </View>
  );
}
