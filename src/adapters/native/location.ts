import * as Location from "expo-location";

import type { LocationAdapter, LocationPermissionStatus, Position } from "../location";
import { toPermissionStatus } from "./permission-status";

const FIX_TIMEOUT_MS = 10_000;
const MAX_LAST_FIX_AGE_MS = 120_000;

function toLocationPermissionStatus(
  response: Location.LocationPermissionResponse,
): LocationPermissionStatus {
  const status = toPermissionStatus(response);
  const isApproximate =
    response.ios?.accuracy === "reduced" || response.android?.accuracy === "coarse";
  return status === "granted" && isApproximate ? "approximate" : status;
}

/** getCurrentPositionAsync has no timeout option, and indoors it can wait indefinitely. */
function getNewFix(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    // Closing Android's settings dialog refocuses the app, which would take a fix and reopen it.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getPosition(): Promise<Position | null> {
  const fix = await getNewFix()
    .catch(() => Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_FIX_AGE_MS }))
    .catch(() => null);
  if (!fix) return null;

  const { latitude, longitude, accuracy } = fix.coords;
  return { lat: latitude, lng: longitude, accuracyMeters: accuracy };
}

export const location: LocationAdapter = {
  getPermission: async () =>
    toLocationPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toLocationPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getPosition,
};
