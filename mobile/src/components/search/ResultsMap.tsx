import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CompactTextScope } from "@/components/ui";
import { clusterOffices, sortByPrice, type OfficeCluster } from "@/helpers/search/clusterOffices";
import { useMapViewport } from "@/hooks/search/useMapViewport";
import { useFormatter } from "@/hooks/ui/useFormatter";
import { useTheme } from "@/hooks/ui/useTheme";
import { useServices } from "@/providers/ServicesContext";
import type { MapMarker } from "@/services/types";

import { MapStatus } from "./MapStatus";
import { OfficeCarousel } from "./OfficeCarousel";
import type { ResultsProps } from "./ResultsList";

export function ResultsMap({ search, bottomOffset }: ResultsProps): ReactNode {
  const { t } = useTranslation("search");
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const { formatCompactMoney } = useFormatter();
  const { mapRef, region, movedBounds, handleUserMove, revealMarker } = useMapViewport(
    search.offices,
  );
  const [selection, setSelection] = useState<{ officeId: string; searchKey: string } | null>(null);
  const selectedOfficeId = selection?.searchKey === search.searchKey ? selection.officeId : null;

  const clusters = clusterOffices(search.offices, region.lngDelta);
  const selectedCluster = clusters.find((cluster) =>
    cluster.some((office) => office.id === selectedOfficeId),
  );

  function handleMarkerPress(officeId: string): void {
    setSelection({ officeId, searchKey: search.searchKey });
    const office = search.offices.find(({ id }) => id === officeId);
    if (office) revealMarker(office.lat);
  }

  function createMarker(cluster: OfficeCluster): MapMarker {
    const [{ id, lat, lng, title }] = cluster;
    const officeCount = cluster.length;
    const price = formatCompactMoney(Math.min(...cluster.map((office) => office.lowestPriceCents)));
    return {
      id,
      lat,
      lng,
      isSelected: cluster === selectedCluster,
      label: officeCount === 1 ? price : `${price} (${officeCount})`,
      accessibilityLabel:
        officeCount === 1
          ? t("map.marker", { title, price })
          : t("map.clusterMarker", { officeCount, price }),
    };
  }

  return (
    <View className="flex-1">
      <MapView
        ref={mapRef}
        accessibilityLabel={t("map.label")}
        initialRegion={region}
        isDark={isDark}
        markers={clusters.map(createMarker)}
        onMarkerPress={handleMarkerPress}
        onMapPress={() => setSelection(null)}
        onUserMove={handleUserMove}
      />
      <CompactTextScope>
        <View pointerEvents="box-none" className="absolute inset-x-4 top-3 items-center">
          <MapStatus search={search} movedBounds={movedBounds} />
        </View>
        {selectedCluster && (
          <View className="absolute inset-x-0" style={{ bottom: bottomOffset }}>
            <OfficeCarousel
              key={selectedOfficeId}
              offices={sortByPrice(selectedCluster)}
              onOpen={search.openOffice}
            />
          </View>
        )}
      </CompactTextScope>
    </View>
  );
}
