import { hasBookablePeriod, PERIODS, SERVICE_FEE_PERCENT, type Period } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { getCentsByPeriod, priceFormSchema } from "@/helpers/editor/priceForm";
import { useStepForm, type StepProps } from "@/hooks/editor/useStepForm";
import { useMedianPrices } from "@/hooks/statistics/useOfficeStatistics";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { PriceField } from "./PriceField";
import { StepForm } from "./StepForm";

export function PricesStep(props: StepProps): ReactNode {
  const { t } = useTranslation("editor");
  const { formatDecimal } = useFormatter();
  const medianPrices = useMedianPrices(props.office);
  const { schedule } = props.office;

  function formatSavedPrice(period: Period): string {
    const priceCents = getCentsByPeriod(props.office)[period];
    return priceCents === null ? "" : formatDecimal(priceCents / 100, 2);
  }

  const savedValues = {
    morning: formatSavedPrice("morning"),
    afternoon: formatSavedPrice("afternoon"),
    evening: formatSavedPrice("evening"),
    full_day: formatSavedPrice("full_day"),
  };
  const form = useStepForm(props, priceFormSchema, savedValues, (priceChanges) => ({
    priceChanges,
  }));
  const texts = useWatch({ control: form.control });
  const prices = PERIODS.filter((period) => texts[period]?.trim()).map((period) => ({ period }));
  const isUnbookable =
    prices.length > 0 && schedule !== null && !hasBookablePeriod(schedule, prices);

  return (
    <StepForm {...props} form={form}>
      {PERIODS.map((period) => (
        <PriceField
          key={period}
          control={form.control}
          period={period}
          medianCents={medianPrices.find((price) => price.period === period)?.priceCents}
        />
      ))}
      {isUnbookable && <Notice tone="warning" message={t("prices.noBookablePeriod")} />}
      <Notice icon="money" message={t("prices.fee", { percent: SERVICE_FEE_PERCENT })} />
    </StepForm>
  );
}
