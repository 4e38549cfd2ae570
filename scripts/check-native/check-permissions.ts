import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { dependencies } from "../../package.json";

/** docs/phone.md gives the purpose of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  // Added by expo-dev-client, which removes it from release builds.
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
];

/** Gradle merges the libraries' manifests into the app's, minus what the app's removes. */
function getAndroidPermissions(directory: string): string[] {
  const libraryManifestPaths = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const elements = ["android/app/src/main/AndroidManifest.xml", ...libraryManifestPaths]
    .map((manifestPath) => path.join(directory, manifestPath))
    .filter(existsSync)
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, "utf8").match(/<uses-permission[^>]+>/g) ?? [],
    );

  const getName = (element: string): string =>
    element.replace(/.*android:name="(?:android\.permission\.)?([^"]+)".*/s, "$1");
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function getIosPermissions(directory: string): string[] {
  const infoPlist = readFileSync(path.join(directory, "ios/Bluetick/Info.plist"), "utf8");
  return (infoPlist.match(/NS\w+UsageDescription/g) ?? []).sort();
}

export function checkPermissions(directory: string): void {
  assert.deepEqual(getAndroidPermissions(directory), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(getIosPermissions(directory), EXPECTED_IOS_PERMISSIONS);
}
