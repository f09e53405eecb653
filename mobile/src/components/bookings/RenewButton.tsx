import { BOOKING_WINDOW_DAYS } from "@meumocho/contracts";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, ErrorNotice, Notice } from "@/components/ui";
import { useSeriesRenewal } from "@/hooks/bookings/useSeriesRenewal";

interface RenewButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "variant" | "size" | "className"
> {
  seriesId: string;
}

export function RenewButton({ seriesId, ...buttonProps }: RenewButtonProps): ReactNode {
  const { t } = useTranslation("bookings");
  const { startRenewal, isLoading, isTooEarly, error } = useSeriesRenewal(seriesId);

  return (
    <>
      <ErrorNotice error={error} className="w-full" />
      {isTooEarly && (
        <Notice
          message={t("series.renewTooEarly", { days: BOOKING_WINDOW_DAYS })}
          className="w-full"
        />
      )}
      <Button
        label={t("series.renew")}
        icon="calendarAdd"
        isLoading={isLoading}
        requiresNetwork
        onPress={startRenewal}
        {...buttonProps}
      />
    </>
  );
}
