export interface GeoPoint {
  lat: number;
  lng: number;
}

const KILOMETERS_PER_DEGREE = 111.2;

/** The outermost districts of São Paulo and Rio de Janeiro are within this distance. */
const MAX_CITY_RADIUS_KILOMETERS = 60;

/** The equirectangular approximation, which is within 1% inside a municipality. */
export function getDistanceKilometers(first: GeoPoint, second: GeoPoint): number {
  const northDegrees = first.lat - second.lat;
  const eastDegrees = (first.lng - second.lng) * Math.cos((second.lat * Math.PI) / 180);
  return Math.hypot(northDegrees, eastDegrees) * KILOMETERS_PER_DEGREE;
}

/** For a warning only, because some municipalities are wider than `MAX_CITY_RADIUS_KILOMETERS`. */
export function isPinFarFromCity(
  pin: GeoPoint,
  city: GeoPoint & { isStateCentre: boolean },
): boolean {
  if (city.isStateCentre) return false;
  return getDistanceKilometers(pin, city) > MAX_CITY_RADIUS_KILOMETERS;
}
