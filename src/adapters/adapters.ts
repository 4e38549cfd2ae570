import type { ComponentType } from "react";

import type { BackgroundTaskAdapter } from "./background-task";
import type { CameraAdapter } from "./camera";
import type { ConnectivityAdapter } from "./connectivity";
import type { CrashReporterAdapter } from "./crash-reporter";
import type { LocationAdapter } from "./location";
import type { MapViewProps } from "./map-view";
import type { NotificationsAdapter } from "./notifications";
import type { PhotoFilesAdapter } from "./photo-files";
import type { SecureStoreAdapter } from "./secure-store";
import type { SettingsAdapter } from "./settings";
import type { ToastAdapter } from "./toast";

/** Everything that needs a phone. The entry point supplies the implementations. */
export interface Adapters {
  backgroundTask: BackgroundTaskAdapter;
  camera: CameraAdapter;
  connectivity: ConnectivityAdapter;
  crashReporter: CrashReporterAdapter;
  location: LocationAdapter;
  /** Null when the build has no map key. */
  MapView: ComponentType<MapViewProps> | null;
  notifications: NotificationsAdapter;
  photoFiles: PhotoFilesAdapter;
  secureStore: SecureStoreAdapter;
  settings: SettingsAdapter;
  toast: ToastAdapter;
}
