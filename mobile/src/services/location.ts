import * as Location from "expo-location";

import type { Coordinates, LocationService } from "./types";

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

/** expo-location has no timeout option, and a fix may never arrive indoors. */
function requestPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getCurrentPosition(): Promise<Coordinates> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  const { coords } = recentPosition ?? (await requestPosition());
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getCurrentPosition,
};
