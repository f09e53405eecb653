import type { Office, OfficeReview } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReviewCard } from "@/components/reviews/ReviewCard";
import { Button, ErrorNotice, Notice, RatingStars, SkeletonList, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import type { PagedQuery } from "@/hooks/api/usePagedQuery";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { OfficeSection } from "./OfficeSection";

interface ReviewsSectionProps {
  office: Office;
  query: PagedQuery<OfficeReview>;
}

export function ReviewsSection({ office, query }: ReviewsSectionProps): ReactNode {
  const { t } = useTranslation("office");
  const { formatDecimal } = useFormatter();
  const isOwnOffice = useCurrentUser().id === office.ownerId;
  const isOnline = useIsOnline();
  const { data: reviews, error, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;

  if (office.ratingAvg === null) {
    return (
      <OfficeSection title={t("reviews.title")}>
        <Text color="muted">{t("reviews.empty")}</Text>
      </OfficeSection>
    );
  }

  function renderFooter(): ReactNode {
    if (!isOnline) {
      return !reviews && <Notice tone="neutral" icon="offline" message={t("reviews.offline")} />;
    }
    if (error) {
      return (
        <ErrorNotice
          error={error}
          onRetry={isFetchNextPageError ? query.fetchNextPage : query.refetch}
        />
      );
    }
    if (!reviews) return <SkeletonList count={1} />;
    return (
      hasNextPage && (
        <Button
          label={t("reviews.showMore")}
          variant="outline"
          isLoading={isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )
    );
  }

  return (
    <OfficeSection title={t("reviews.title")}>
      <View className="flex-row items-center gap-3">
        <Text aria-hidden variant="display">
          {formatDecimal(office.ratingAvg, 1)}
        </Text>
        <View className="shrink gap-0.5">
          <RatingStars rating={office.ratingAvg} />
          <Text variant="label" color="muted">
            {t("reviews.source", { count: office.ratingCount })}
          </Text>
        </View>
      </View>
      {reviews?.map((review) => (
        <ReviewCard key={review.id} review={review} isOwnOffice={isOwnOffice} />
      ))}
      {renderFooter()}
    </OfficeSection>
  );
}
