import type { OfficeCard } from "@meumocho/contracts";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";

import {
  BRAZIL_REGION,
  clampBounds,
  convertBoundsToRegion,
  fitRegion,
} from "@/helpers/search/mapRegion";
import type { MapBounds, MapRegion, MapViewHandle } from "@/services/types";
import { useSearchAreaStore } from "@/stores/searchStore";

interface MapViewport {
  mapRef: RefObject<MapViewHandle | null>;
  /** What the map shows. */
  region: MapRegion;
  /** Null until the user moves the map away from the results. */
  movedBounds: MapBounds | null;
  handleUserMove(bounds: MapBounds): void;
}

/** Frames new results, unless the user has chosen the searched area. */
export function useMapViewport(offices: OfficeCard[]): MapViewport {
  const mapRef = useRef<MapViewHandle>(null);
  const searchedBounds = useSearchAreaStore((area) => area.bounds);
  const resultsRegion = searchedBounds ? convertBoundsToRegion(searchedBounds) : fitRegion(offices);
  // Compared by value, so that a refetch does not move the map.
  const regionKey = JSON.stringify(resultsRegion);

  const [movedBounds, setMovedBounds] = useState<MapBounds | null>(null);
  const [previousRegionKey, setPreviousRegionKey] = useState(regionKey);
  if (regionKey !== previousRegionKey) {
    setPreviousRegionKey(regionKey);
    setMovedBounds(null);
  }

  const frameResults = useEffectEvent(() => {
    if (resultsRegion && !searchedBounds) mapRef.current?.moveToRegion(resultsRegion);
  });
  useEffect(() => frameResults(), [regionKey]);

  return {
    mapRef,
    region: movedBounds ? convertBoundsToRegion(movedBounds) : (resultsRegion ?? BRAZIL_REGION),
    movedBounds,
    handleUserMove: (bounds) => setMovedBounds(clampBounds(bounds)),
  };
}
