import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, PagedList, Screen, StackHeader } from "@/components/ui";
import { useOfficeReviews } from "@/hooks/office/useOfficeReviews";

import { ReviewCard } from "./ReviewCard";

export function OwnReviewsScreen({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation(["reviews", "office"]);
  const query = useOfficeReviews(officeId);

  return (
    <Screen>
      <StackHeader title={t("office:reviews.title")} />
      <PagedList
        label={t("office:reviews.title")}
        query={query}
        items={query.data}
        renderItem={(review) => <ReviewCard review={review} isOwnOffice />}
        emptyState={<EmptyState icon="star" title={t("emptyTitle")} message={t("emptyMessage")} />}
      />
    </Screen>
  );
}
