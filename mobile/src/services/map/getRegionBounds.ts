import type { MapBounds, MapRegion } from "../types";

export function getRegionBounds({ lat, lng, latDelta, lngDelta }: MapRegion): MapBounds {
  return {
    north: lat + latDelta / 2,
    south: lat - latDelta / 2,
    east: lng + lngDelta / 2,
    west: lng - lngDelta / 2,
  };
}
