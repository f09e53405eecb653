import type { PaymentMethod, PriceBreakdown } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow, DetailSection } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

interface PriceSectionProps {
  title: string;
  price: PriceBreakdown;
  method?: PaymentMethod;
}

export function PriceSection({ title, price, method }: PriceSectionProps): ReactNode {
  const { t } = useTranslation(["bookings", "checkout"]);
  const { formatMoney } = useFormatter();

  return (
    <DetailSection title={title}>
      {method && (
        <DetailRow label={t("amounts.method")} value={t(`checkout:payment.methods.${method}`)} />
      )}
      <DetailRow label={t("amounts.subtotal")} value={formatMoney(price.subtotalCents)} />
      <DetailRow label={t("amounts.fee")} value={formatMoney(price.feeCents)} />
      <DetailRow label={t("amounts.total")} value={formatMoney(price.totalCents)} isEmphasized />
    </DetailSection>
  );
}
