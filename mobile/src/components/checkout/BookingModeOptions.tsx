import { REFUND_NOTICE_HOURS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailSection, OptionRow } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import type { Checkout } from "@/hooks/checkout/useCheckout";

const BOOKING_MODES = [
  { name: "single", isSeries: false },
  { name: "perDate", isSeries: true },
] as const;

export function BookingModeOptions({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation("checkout");
  const isOnline = useIsOnline();

  return (
    <DetailSection title={t("modes.title")}>
      <View role="radiogroup">
        {BOOKING_MODES.map(({ name, isSeries }) => (
          <OptionRow
            key={name}
            role="radio"
            label={t(`modes.${name}.label`)}
            description={t(`modes.${name}.description`, { hours: REFUND_NOTICE_HOURS })}
            isChecked={isSeries === checkout.isSeries}
            isDisabled={checkout.isPaying || !isOnline}
            onPress={() => checkout.selectIsSeries(isSeries)}
          />
        ))}
      </View>
    </DetailSection>
  );
}
