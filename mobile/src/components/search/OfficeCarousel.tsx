import type { OfficeCard } from "@meumocho/contracts";
import type { ReactNode } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/tokens/metrics";

import { OfficeListCard } from "./OfficeListCard";

const CONTENT_STYLE = { gap: SPACING.item, paddingHorizontal: SPACING.page };

interface OfficeCarouselProps {
  offices: OfficeCard[];
  onOpen(officeId: string): void;
}

/** The offices of one marker. With several, the edge of the next card shows that it scrolls. */
export function OfficeCarousel({ offices, onOpen }: OfficeCarouselProps): ReactNode {
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * SPACING.page - (offices.length > 1 ? SPACING.page : 0);

  return (
    <FlatList
      horizontal
      data={offices}
      renderItem={({ item }) => (
        <View className="justify-end" style={{ width: cardWidth }}>
          <OfficeListCard isCompact office={item} onOpen={onOpen} />
        </View>
      )}
      contentContainerStyle={CONTENT_STYLE}
      snapToInterval={cardWidth + SPACING.item}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
    />
  );
}
