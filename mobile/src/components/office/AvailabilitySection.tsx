import { BOOKING_WINDOW_DAYS, type Availability, type Office } from "@meumocho/contracts";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SlotAlertButton } from "@/components/slotAlerts/SlotAlertButton";
import {
  DetailRow,
  DetailSection,
  ErrorNotice,
  Notice,
  Skeleton,
  SkeletonList,
} from "@/components/ui";
import type { SlotFilter } from "@/helpers/office/availability";
import { sortPrices } from "@/helpers/office/slots";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import type { SlotSelection } from "@/hooks/office/useSlotSelection";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { OfficeSection } from "./OfficeSection";
import { SlotPicker } from "./SlotPicker";

interface AvailabilitySectionProps {
  office: Office;
  isPreview: boolean;
  query: UseQueryResult<Availability>;
  slotFilter: SlotFilter;
  selection: SlotSelection;
}

export function AvailabilitySection({
  query,
  ...pickerProps
}: AvailabilitySectionProps): ReactNode {
  const { t } = useTranslation(["office", "common"]);
  const { formatCompactMoney, formatPeriodHours } = useFormatter();
  const isOnline = useIsOnline();
  const { office, isPreview } = pickerProps;
  const { data: availability, error, refetch } = query;

  function renderContent(): ReactNode {
    const isUnbookable = !office.isBookable && !isPreview;
    const isSoldOut = availability?.days.every((day) => day.availablePeriods.length === 0);
    if (isUnbookable || isSoldOut) {
      return (
        <>
          <Notice
            tone={isUnbookable ? "warning" : "neutral"}
            message={
              isUnbookable
                ? t("availability.notBookable")
                : t("availability.soldOut", { days: BOOKING_WINDOW_DAYS })
            }
          />
          {availability && !isPreview && (
            <SlotAlertButton office={office} availability={availability} />
          )}
        </>
      );
    }
    if (availability) return <SlotPicker availability={availability} {...pickerProps} />;
    if (isOnline && error) return <ErrorNotice error={error} onRetry={refetch} />;
    if (isOnline) {
      return <SkeletonList count={1} item={<Skeleton className="h-96 rounded-card" />} />;
    }
    return (
      <>
        <Notice tone="neutral" icon="offline" message={t("availability.offline")} />
        <DetailSection>
          {sortPrices(office.prices).map(({ period, priceCents }) => (
            <DetailRow
              key={period}
              label={`${t(`common:periods.${period}`)} · ${formatPeriodHours(period)}`}
              value={formatCompactMoney(priceCents)}
            />
          ))}
        </DetailSection>
      </>
    );
  }

  return <OfficeSection title={t("availability.title")}>{renderContent()}</OfficeSection>;
}
