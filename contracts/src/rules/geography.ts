export interface GeoPoint {
  lat: number;
  lng: number;
}

const KILOMETERS_PER_DEGREE = 111.2;

/** The outermost districts of São Paulo and Rio de Janeiro are within this distance. */
const MAX_CITY_RADIUS_KILOMETERS = 60;

/** A reason to warn and never to refuse: some municipalities are hundreds of kilometres wide. */
export function isPinFarFromCity(pin: GeoPoint, cityCentre: GeoPoint): boolean {
  // The equirectangular approximation is within 1% at this distance.
  const northDegrees = pin.lat - cityCentre.lat;
  const eastDegrees = (pin.lng - cityCentre.lng) * Math.cos((cityCentre.lat * Math.PI) / 180);
  return Math.hypot(northDegrees, eastDegrees) * KILOMETERS_PER_DEGREE > MAX_CITY_RADIUS_KILOMETERS;
}
