import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { OwnReviewsScreen } from "@/components/reviews/OwnReviewsScreen";

export default function OfficeReviewsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OwnReviewsScreen officeId={id} />;
}
