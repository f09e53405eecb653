import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Card } from "@/components/ui";
import type { BookingGroup } from "@/helpers/bookings/groups";
import { openSeries } from "@/helpers/bookings/navigation";
import { canRenew } from "@/helpers/bookings/series";
import { getRailTone } from "@/helpers/bookings/status";
import { useSlotFormatter } from "@/hooks/bookings/useSlotFormatter";

import { BookingHint } from "../BookingHint";
import { RenewButton } from "../RenewButton";
import { SeriesDateRow } from "../SeriesDateRow";
import { CardHeader } from "./CardHeader";

const PREVIEW_DATE_COUNT = 2;

/** A page can end inside a series, so this neither counts nor sums the bookings of `group`. */
export function SeriesCard({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation("bookings");
  const { formatWeeklyPattern } = useSlotFormatter();
  const [firstBooking] = group.bookings;

  return (
    <Card railTone={getRailTone(firstBooking)}>
      <View className="gap-2 pb-3">
        <CardHeader booking={firstBooking} title={formatWeeklyPattern(group.bookings)} />
        {firstBooking.status === "requested" && <BookingHint booking={firstBooking} />}
      </View>
      {group.bookings.slice(0, PREVIEW_DATE_COUNT).map((booking) => (
        <SeriesDateRow key={booking.id} booking={booking} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t("series.open", { dateCount: firstBooking.series?.bookingCount })}
          variant="tinted"
          size="compact"
          onPress={() => openSeries(group.id)}
          className="grow"
        />
        {group.bookings.some(canRenew) && (
          <RenewButton seriesId={group.id} variant="outline" size="compact" className="grow" />
        )}
      </View>
    </Card>
  );
}
