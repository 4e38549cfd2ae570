import { Linking } from "react-native";

import type { Adapters } from "../adapters";
import { backgroundTask } from "./background-task";
import type { BuildSettings } from "./build-settings";
import { camera } from "./camera";
import { createConnectivity } from "./connectivity";
import { createCrashReporter } from "./crash-reporter";
import { GoogleMap } from "./GoogleMap";
import { location } from "./location";
import { createNotifications } from "./notifications";
import { photoFiles } from "./photo-files";
import { secureStore } from "./secure-store";
import { toast } from "./toast";

export function createNativeAdapters(buildSettings: BuildSettings): Adapters {
  return {
    backgroundTask,
    camera,
    connectivity: createConnectivity(buildSettings.apiUrl),
    crashReporter: createCrashReporter(buildSettings.isFirebaseConfigured),
    location,
    // Google Maps crashes the app if it is rendered without an API key.
    MapView: buildSettings.isMapConfigured ? GoogleMap : null,
    notifications: createNotifications(),
    photoFiles,
    secureStore,
    settings: { open: () => Linking.openSettings() },
    toast,
  };
}
