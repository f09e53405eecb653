import { REFUND_NOTICE_HOURS } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailSection, OptionList } from "@/components/ui";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import type { Checkout } from "@/hooks/checkout/useCheckout";

const BOOKING_MODES = ["single", "perDate"] as const;

export function BookingModeOptions({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation("checkout");
  const isOnline = useIsOnline();

  return (
    <DetailSection title={t("modes.title")}>
      <OptionList
        options={BOOKING_MODES.map((mode) => ({
          value: mode,
          label: t(`modes.${mode}.label`),
          description: t(`modes.${mode}.description`, { hours: REFUND_NOTICE_HOURS }),
        }))}
        value={checkout.isSeries ? "perDate" : "single"}
        isDisabled={checkout.isPaying || !isOnline}
        onChange={(mode) => checkout.selectIsSeries(mode === "perDate")}
      />
    </DetailSection>
  );
}
