import * as Location from "expo-location";

import { createDeviceStore } from "@/storage/persistedStore";

import type { Coordinates, LocationService, PermissionStatus } from "./types";

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

const lastPromptStore = createDeviceStore("locationPrompt", { wasGranted: false });

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  // Android reports an expired "Only this time" grant as a denial.
  const hasExpired = status === "denied" && canAskAgain && lastPromptStore.getState().wasGranted;
  return hasExpired ? "undetermined" : status;
}

async function requestPermission(): Promise<PermissionStatus> {
  const { status, granted } = await Location.requestForegroundPermissionsAsync();
  lastPromptStore.setState({ wasGranted: granted });
  return status;
}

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
  getPermissionStatus,
  requestPermission,
  getCurrentPosition,
};
