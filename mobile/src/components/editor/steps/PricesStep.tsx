import { PERIODS, SERVICE_FEE_PERCENT, type Period } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { priceFormSchema } from "@/helpers/editor/priceForm";
import { useStepForm, type StepProps } from "@/hooks/editor/useStepForm";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { PriceField } from "./PriceField";
import { StepForm } from "./StepForm";

export function PricesStep(props: StepProps): ReactNode {
  const { t } = useTranslation("editor");
  const { formatDecimal } = useFormatter();

  function formatSavedPrice(period: Period): string {
    const price = props.office.prices.find((candidate) => candidate.period === period);
    return price ? formatDecimal(price.priceCents / 100, 2) : "";
  }

  const form = useStepForm(props, priceFormSchema, {
    morning: formatSavedPrice("morning"),
    afternoon: formatSavedPrice("afternoon"),
    evening: formatSavedPrice("evening"),
    full_day: formatSavedPrice("full_day"),
  });

  return (
    <StepForm {...props} form={form}>
      {PERIODS.map((period) => (
        <PriceField key={period} control={form.control} period={period} />
      ))}
      <Notice icon="money" message={t("prices.fee", { percent: SERVICE_FEE_PERCENT })} />
    </StepForm>
  );
}
