import {
  calculatePriceBreakdown,
  type Office,
  type OwnBooking,
  type Slot,
} from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui";
import { priceSlots } from "@/helpers/office/slots";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { OwnBookingNotice } from "./OwnBookingNotice";
import { RunningTotal } from "./RunningTotal";

interface BookBarProps {
  office: Office;
  isPreview: boolean;
  slots: Slot[];
  ownHold: OwnBooking | undefined;
  lowestPriceCents: number | undefined;
  onBook(): void;
}

export function BookBar({
  office,
  isPreview,
  slots,
  ownHold,
  lowestPriceCents,
  onBook,
}: BookBarProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const { formatCompactMoney, formatMoney } = useFormatter();
  const { formatSlots } = useSlotFormatter();
  const { prices, isBookable } = office;

  function getAmountText(): string | undefined {
    if (slots.length > 0) {
      return formatMoney(calculatePriceBreakdown(priceSlots(slots, prices)).totalCents);
    }
    if (lowestPriceCents === undefined) return undefined;
    return t("common:lowestPrice", { price: formatCompactMoney(lowestPriceCents) });
  }

  function getCaption(): string {
    if (slots.length > 0) {
      return `${formatSlots(slots)}\n${t("bar.feeIncluded")}`;
    }
    if (isPreview) return t("bar.preview");
    return t(isBookable ? "bar.hint" : "bar.notBookable");
  }

  return (
    <ActionBar>
      {ownHold && <OwnBookingNotice booking={ownHold} />}
      <RunningTotal
        amountText={getAmountText()}
        caption={getCaption()}
        action={{ label: t("bar.book"), isDisabled: isPreview || !isBookable, onPress: onBook }}
      />
    </ActionBar>
  );
}
