import type { Office, OfficeReview } from "@meumocho/contracts";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ModerationMenu } from "@/components/moderation/ModerationMenu";
import {
  Avatar,
  Button,
  Card,
  ErrorNotice,
  Notice,
  RatingStars,
  SkeletonList,
  Text,
} from "@/components/ui";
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
        <ReviewCard key={review.id} review={review} />
      ))}
      {renderFooter()}
    </OfficeSection>
  );
}

function ReviewCard({ review }: { review: OfficeReview }): ReactNode {
  const { t } = useTranslation(["office", "moderation"]);
  const { formatMonth } = useFormatter();
  const name = review.authorName ?? t("moderation:deletedAccount");

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar fullName={name} />
        <View className="flex-1">
          <Text className="font-semibold">{name}</Text>
          <Text variant="label" color="muted">
            {formatMonth(dayjs(review.createdAt).format("YYYY-MM"))}
          </Text>
        </View>
        {!review.isOwn && (
          <View className="-mr-2">
            <ModerationMenu
              content={{ kind: "review", id: review.id }}
              label={t("reviews.options", { name })}
            />
          </View>
        )}
      </View>
      <RatingStars rating={review.stars} size={14} />
      {review.text !== null && <Text>{review.text}</Text>}
    </Card>
  );
}
