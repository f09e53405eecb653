import type { OfficeCard } from "@meumocho/contracts";

import type { MapBounds, MapRegion } from "@/services/types";

export const BRAZIL_REGION: MapRegion = { lat: -14.2, lng: -53.2, latDelta: 42, lngDelta: 42 };

/** About 3 km. */
const MIN_SPAN_DEGREES = 0.03;
/** Leaves room for the markers at the edges. */
const MARGIN_FACTOR = 1.5;
/** The initial region omits offices whose distance exceeds the first office's by more than this. */
const NEARBY_RADIUS_METERS = 15_000;

export function convertBoundsToRegion({ north, south, east, west }: MapBounds): MapRegion {
  return {
    lat: (north + south) / 2,
    lng: (east + west) / 2,
    latDelta: north - south,
    lngDelta: east - west,
  };
}

/** A square region around `offices`, or null if there are none. */
export function fitRegion(offices: OfficeCard[]): MapRegion | null {
  const [firstOffice] = offices;
  if (!firstOffice) return null;

  const maxDistanceMeters = (firstOffice.distanceMeters ?? 0) + NEARBY_RADIUS_METERS;
  const nearbyOffices = offices.filter(
    (office) => (office.distanceMeters ?? 0) <= maxDistanceMeters,
  );
  const latitudes = nearbyOffices.map((office) => office.lat);
  const longitudes = nearbyOffices.map((office) => office.lng);
  const { lat, lng, latDelta, lngDelta } = convertBoundsToRegion({
    north: Math.max(...latitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    west: Math.min(...longitudes),
  });
  const span = Math.max(latDelta * MARGIN_FACTOR, lngDelta * MARGIN_FACTOR, MIN_SPAN_DEGREES);
  return { lat, lng, latDelta: span, lngDelta: span };
}

/** A zoomed-out map can report coordinates outside the range that the API accepts. */
export function clampBounds({ north, south, east, west }: MapBounds): MapBounds {
  return {
    north: Math.min(north, 90),
    south: Math.max(south, -90),
    east: Math.min(east, 180),
    west: Math.max(west, -180),
  };
}
