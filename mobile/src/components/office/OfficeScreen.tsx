import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { hasErrorCode } from "@/api/ApiError";
import {
  ErrorNotice,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonList,
  StackHeader,
} from "@/components/ui";
import { openCheckout } from "@/helpers/checkout/navigation";
import { findLowestPriceCents, findOwnHold, type SlotFilter } from "@/helpers/office/availability";
import { useCurrentUser } from "@/hooks/account/useCurrentUser";
import { useIsOnline } from "@/hooks/api/useIsOnline";
import { useAvailability } from "@/hooks/office/useAvailability";
import { useCachedOfficeCard } from "@/hooks/office/useCachedOfficeCard";
import { useOffice } from "@/hooks/office/useOffice";
import { useOfficeReviews } from "@/hooks/office/useOfficeReviews";
import { useSlotSelection } from "@/hooks/office/useSlotSelection";
import { useRefreshControl } from "@/hooks/ui/useRefreshControl";
import { setCheckoutRequest } from "@/stores/checkoutStore";

import { AvailabilitySection } from "./AvailabilitySection";
import { BookBar } from "./BookBar";
import { Gallery, GALLERY_ASPECT_RATIO } from "./Gallery";
import { OFFICE_HEADER_HEIGHT, OfficeHeader } from "./OfficeHeader";
import { OfficeHeading } from "./OfficeHeading";
import { OfficeOverview } from "./OfficeOverview";
import { OfficeTerms } from "./OfficeTerms";
import { ReviewsSection } from "./ReviewsSection";
import { UnmatchedSearchNotice } from "./UnmatchedSearchNotice";

const OFFICE_SKELETON = (
  <View className="gap-3">
    <Skeleton className="h-60 rounded-card" />
    <Skeleton className="h-7 w-5/6" />
    <Skeleton className="h-5 w-1/2" />
    <Skeleton className="mt-3 h-24" />
  </View>
);

interface OfficeScreenProps {
  officeId: string;
  slotFilter: SlotFilter;
}

/** For the office's owner, this is the preview of what a dentist sees. */
export function OfficeScreen({ officeId, slotFilter }: OfficeScreenProps): ReactNode {
  const { t } = useTranslation("office");
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const officeQuery = useOffice(officeId);
  const card = useCachedOfficeCard(officeId);
  const availabilityQuery = useAvailability(officeId);
  const reviewsQuery = useOfficeReviews(officeId);
  const availability = availabilityQuery.data;
  const selection = useSlotSelection(officeId, availability, slotFilter);
  const refetchAll = (): Promise<unknown> =>
    Promise.all([officeQuery.refetch(), availabilityQuery.refetch(), reviewsQuery.refetch()]);
  const refreshControl = useRefreshControl(refetchAll);

  const scrollViewRef = useRef<ScrollView>(null);
  const availabilityOffsetRef = useRef(0);
  const [isPastGallery, setIsPastGallery] = useState(false);
  const galleryEnd = useWindowDimensions().width / GALLERY_ASPECT_RATIO - OFFICE_HEADER_HEIGHT;

  function scrollToCalendar(): void {
    scrollViewRef.current?.scrollTo({ y: availabilityOffsetRef.current - OFFICE_HEADER_HEIGHT });
  }

  function handleBook(): void {
    if (selection.slots.length > 0) {
      setCheckoutRequest({ officeId, slots: selection.slots, isSeries: false });
      openCheckout();
    } else {
      scrollToCalendar();
    }
  }

  const { data: office, error } = officeQuery;
  const summary = office ?? card;
  if (!summary || hasErrorCode(error, "not_found")) {
    return (
      <Screen>
        <StackHeader title={t("title")} />
        <QueryFallback
          query={officeQuery}
          skeleton={<SkeletonList count={1} item={OFFICE_SKELETON} className="px-4" />}
        />
      </Screen>
    );
  }

  const isPreview = office?.ownerId === user.id;
  return (
    <Screen>
      <View className="flex-1">
        <OfficeHeader
          office={summary}
          isPreview={isPreview}
          isBookable={office?.isBookable ?? false}
          isOpaque={isPastGallery}
        />
        <ScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          scrollEventThrottle={32}
          onScroll={(event) => setIsPastGallery(event.nativeEvent.contentOffset.y > galleryEnd)}
        >
          <Gallery media={office?.media ?? []} card={office ? undefined : card} />
          {!office ? (
            <View className="gap-6 p-4">
              <OfficeHeading office={summary} />
              <QueryFallback
                query={officeQuery}
                skeleton={<SkeletonList count={2} item={<Skeleton className="h-24" />} />}
              />
            </View>
          ) : (
            <>
              {isOnline && <ErrorNotice error={error} onRetry={refetchAll} className="mx-4 mt-4" />}
              {availability && office.isBookable && (
                <UnmatchedSearchNotice
                  availability={availability}
                  slotFilter={slotFilter}
                  onShowCalendar={scrollToCalendar}
                />
              )}
              <OfficeOverview office={office} isPreview={isPreview} />
              <View
                onLayout={(event) => {
                  availabilityOffsetRef.current = event.nativeEvent.layout.y;
                }}
              >
                <AvailabilitySection
                  office={office}
                  isPreview={isPreview}
                  query={availabilityQuery}
                  slotFilter={slotFilter}
                  selection={selection}
                />
              </View>
              <OfficeTerms office={office} isPreview={isPreview} />
              <ReviewsSection office={office} query={reviewsQuery} />
            </>
          )}
        </ScrollView>
      </View>
      {office && (
        <BookBar
          office={office}
          isPreview={isPreview}
          slots={selection.slots}
          ownHold={availability && findOwnHold(availability)}
          lowestPriceCents={
            availability && findLowestPriceCents(availability, slotFilter, office.prices)
          }
          onBook={handleBook}
        />
      )}
    </Screen>
  );
}
