import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ErrorNotice, Notice, Text } from "@/components/ui";
import { useCardPage } from "@/hooks/payment/useCardPage";

export function CardPayment({ checkoutUrl }: { checkoutUrl: string }): ReactNode {
  const { t } = useTranslation("checkout");
  const { mutate: openCardPage, isPending, isSuccess: hasReturned, error } = useCardPage();

  return (
    <View className="gap-3">
      {hasReturned && <Notice tone="neutral" message={t("card.notReceived")} />}
      <ErrorNotice error={error} />
      <Button
        label={t("card.open")}
        icon="card"
        isLoading={isPending}
        requiresNetwork
        onPress={() => openCardPage(checkoutUrl)}
      />
      <Text variant="label" color="muted" className="text-center">
        {t("card.instructions")}
      </Text>
    </View>
  );
}
