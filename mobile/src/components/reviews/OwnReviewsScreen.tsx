import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList, Screen, StackHeader } from "@/components/ui";
import { useOfficeReviews } from "@/hooks/office/useOfficeReviews";

import { ReviewCard } from "./ReviewCard";

export function OwnReviewsScreen({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation(["office", "clinic"]);
  const query = useOfficeReviews(officeId);

  return (
    <Screen>
      <StackHeader title={t("reviews.title")} />
      <PagedList
        label={t("reviews.title")}
        query={query}
        items={query.data}
        renderItem={(review) => <ReviewCard review={review} isOwnOffice />}
        emptyState={
          <EmptyState
            icon="star"
            title={t("clinic:reviews.emptyTitle")}
            message={t("clinic:reviews.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
