import type { OfficeReview } from "@meumocho/contracts";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ModerationMenu } from "@/components/moderation/ModerationMenu";
import { ReportButton } from "@/components/moderation/ReportButton";
import { Avatar, Card, RatingStars, Text } from "@/components/ui";
import { useFormatter } from "@/hooks/ui/useFormatter";

import { ReplyEditor } from "./ReplyEditor";

interface ReviewCardProps {
  review: OfficeReview;
  /** The owner edits the reply, and everyone else can report it. */
  isOwnOffice: boolean;
}

export function ReviewCard({ review, isOwnOffice }: ReviewCardProps): ReactNode {
  const { t } = useTranslation(["office", "reviews", "common"]);
  const { formatMonth } = useFormatter();
  const name = review.authorName ?? t("common:deletedAccount");

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Avatar fullName={review.authorName} />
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
      {review.reply && (
        <View className="flex-row items-start border-l-2 border-brand pl-3">
          <View className="flex-1 gap-0.5">
            <Text variant="label" color="muted" className="font-semibold">
              {t("reviews:reply.heading")}
            </Text>
            <Text>{review.reply.text}</Text>
          </View>
          {!isOwnOffice && (
            <View className="-mr-2">
              <ReportButton content={{ kind: "reply", id: review.id }} />
            </View>
          )}
        </View>
      )}
      {isOwnOffice && <ReplyEditor review={review} authorName={name} />}
    </Card>
  );
}
