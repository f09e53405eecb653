import type { Coordinates, LocationService, PermissionStatus } from "@/services/types";

const POSITION_TIMEOUT_MS = 15_000;

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "undetermined" : state;
}

/** A browser shows its prompt only when a position is requested. */
function requestPermission(): Promise<PermissionStatus> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve("granted"),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
      { timeout: POSITION_TIMEOUT_MS },
    );
  });
}

function getCurrentPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => reject(new Error(error.message)),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: 60_000 },
    );
  });
}

export const location: LocationService = {
  getPermissionStatus,
  requestPermission,
  getCurrentPosition,
};
