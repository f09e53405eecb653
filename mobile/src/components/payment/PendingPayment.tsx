import type { Booking } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { CardPayment } from "./CardPayment";
import { HoldCountdown } from "./HoldCountdown";
import { PixPayment } from "./PixPayment";

/** How to pay a `pending_payment` booking. The caller polls the booking for the outcome. */
export function PendingPayment({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("checkout");
  const { formatMoney } = useFormatter();
  const { holdExpiresAt, method, series } = booking;
  if (holdExpiresAt === null) return null;

  return (
    <Card className="gap-4">
      <View className="items-center">
        <Text role="heading" variant="label" color="muted" className="text-center font-medium">
          {t(`pending.title.${method}`)}
        </Text>
        <Text variant="display">{formatMoney((series ?? booking).totalCents)}</Text>
        {series && series.bookingCount > 1 && (
          <Text variant="label" color="muted" className="text-center">
            {t("pending.series", { dateCount: series.bookingCount })}
          </Text>
        )}
      </View>
      <HoldCountdown expiresAt={holdExpiresAt}>
        <PaymentInstructions booking={booking} />
      </HoldCountdown>
    </Card>
  );
}

function PaymentInstructions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation("checkout");
  if (booking.pixCode !== null) return <PixPayment pixCode={booking.pixCode} />;
  if (booking.checkoutUrl !== null) return <CardPayment checkoutUrl={booking.checkoutUrl} />;
  return <Notice tone="neutral" icon="hourglass" message={t("pending.preparing")} />;
}
