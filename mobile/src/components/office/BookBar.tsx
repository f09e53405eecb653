import { calculatePriceBreakdown, type Office, type Period, type Slot } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui";
import { priceSlots } from "@/helpers/office/slots";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { RunningTotal } from "./RunningTotal";

interface BookBarProps {
  office: Office;
  isPreview: boolean;
  slots: Slot[];
  searchedPeriod: Period | undefined;
  onBook(): void;
}

export function BookBar({
  office,
  isPreview,
  slots,
  searchedPeriod,
  onBook,
}: BookBarProps): ReactNode {
  const { t } = useTranslation("office");
  const { formatCompactMoney, formatMoney } = useFormatter();
  const { prices, isBookable } = office;

  function getAmountText(): string | undefined {
    if (slots.length > 0) {
      return formatMoney(calculatePriceBreakdown(priceSlots(slots, prices)).totalCents);
    }
    if (prices.length === 0) return undefined;
    const lowestPriceCents = Math.min(...prices.map((price) => price.priceCents));
    // The office's card in Search shows the price of the searched period.
    const searchedPrice = prices.find(({ period }) => period === searchedPeriod);
    return t("bar.from", {
      price: formatCompactMoney(searchedPrice?.priceCents ?? lowestPriceCents),
    });
  }

  function getCaption(): string {
    if (slots.length > 0) return t("bar.summary", { count: slots.length });
    if (isPreview) return t("bar.preview");
    return t(isBookable ? "bar.hint" : "bar.notBookable");
  }

  return (
    <ActionBar>
      <RunningTotal
        amountText={getAmountText()}
        caption={getCaption()}
        action={{ label: t("bar.book"), isDisabled: isPreview || !isBookable, onPress: onBook }}
      />
    </ActionBar>
  );
}
