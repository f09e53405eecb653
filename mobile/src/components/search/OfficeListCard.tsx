import type { FavouriteCard, OfficeCard } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FavouriteButton } from "@/components/office/FavouriteButton";
import { Card, RemoteImage, Skeleton } from "@/components/ui";

import { OfficeSummary } from "./OfficeSummary";

export const OFFICE_CARD_SKELETON = (
  <Card className="p-0">
    <Skeleton className="aspect-video w-full rounded-none" />
    <View className="gap-2.5 p-3">
      <Skeleton className="h-5 w-3/4" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-5 w-1/3" />
    </View>
  </Card>
);

interface OfficeListCardProps {
  office: OfficeCard | FavouriteCard;
  /** Puts the photo beside the text, to cover less of a map. */
  isCompact?: boolean;
  onOpen(officeId: string): void;
}

export function OfficeListCard({
  office,
  isCompact = false,
  onOpen,
}: OfficeListCardProps): ReactNode {
  return (
    <View>
      <Card
        onPress={() => onOpen(office.id)}
        className={isCompact ? "min-h-32 flex-row p-0" : "p-0"}
      >
        <RemoteImage
          url={office.coverUrl}
          thumbhash={office.coverThumbhash}
          className={isCompact ? "w-1/4" : "aspect-video w-full"}
        />
        <OfficeSummary office={office} isCompact={isCompact} />
      </Card>
      {/* Outside the card, where screen readers can reach it. */}
      <View className={isCompact ? "absolute left-0.5 top-0.5" : "absolute right-1.5 top-1.5"}>
        <FavouriteButton office={office} />
      </View>
    </View>
  );
}
