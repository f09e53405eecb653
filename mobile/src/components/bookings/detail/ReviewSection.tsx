import type { Booking } from "@meumocho/contracts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, DetailSection, Notice, RatingStars, Text } from "@/components/ui";
import { canReview } from "@/helpers/bookings/status";
import { useServerTime } from "@/hooks/api/useServerTime";

import { ReviewForm } from "./ReviewForm";

export function ReviewSection({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(["bookings", "errors", "reviews"]);
  const now = useServerTime(60_000);
  const { review, reviewDeadlineAt, viewerRole } = booking;

  if (review) {
    return (
      <DetailSection title={t(`review.title.${viewerRole}`)}>
        <View className="gap-2 pt-1">
          <RatingStars rating={review.stars} size={20} />
          {review.text !== null && <Text>{review.text}</Text>}
          {viewerRole === "advertiser" && (
            <Button
              label={t("reviews:open")}
              variant="tinted"
              size="compact"
              onPress={() => router.navigate(`/office-reviews/${booking.officeId}`)}
            />
          )}
        </View>
      </DetailSection>
    );
  }
  if (viewerRole === "advertiser" || reviewDeadlineAt === null) return null;
  if (canReview(booking, now)) {
    return <ReviewForm booking={booking} deadlineAt={reviewDeadlineAt} />;
  }
  return <Notice tone="neutral" icon="star" message={t("errors:request.review_window_closed")} />;
}
