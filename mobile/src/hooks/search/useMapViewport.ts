import type { OfficeCard } from "@meumocho/contracts";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";

import {
  BRAZIL_REGION,
  clampBounds,
  convertBoundsToRegion,
  fitRegion,
} from "@/helpers/search/mapRegion";
import { getRegionBounds } from "@/services/map/getRegionBounds";
import type { MapBounds, MapRegion, MapViewHandle } from "@/services/types";
import { useSearchAreaStore } from "@/stores/searchStore";

/** How far above the centre a selected marker stays, as a fraction of the map's width. */
const MARKER_OFFSET = 0.2;

interface MapViewport {
  mapRef: RefObject<MapViewHandle | null>;
  /** The visible region. */
  region: MapRegion;
  /** Null until the user moves the map away from the results. */
  movedBounds: MapBounds | null;
  handleUserMove(bounds: MapBounds): void;
  /** Pans a marker at `lat` out of the lower half of the map, which its card can cover. */
  revealMarker(lat: number): void;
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

  const region = movedBounds
    ? convertBoundsToRegion(movedBounds)
    : (resultsRegion ?? BRAZIL_REGION);

  function revealMarker(lat: number): void {
    const newRegion = { ...region, lat: lat - region.lngDelta * MARKER_OFFSET };
    if (newRegion.lat >= region.lat) return;
    mapRef.current?.moveToRegion(newRegion);
    if (movedBounds) setMovedBounds(clampBounds(getRegionBounds(newRegion)));
  }

  return {
    mapRef,
    region,
    revealMarker,
    movedBounds,
    handleUserMove: (bounds) => setMovedBounds(clampBounds(bounds)),
  };
}
