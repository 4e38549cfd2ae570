import type { PermissionAdapter } from "./permission";

export interface CapturedPhoto {
  /** A temporary file that the system can delete at any time. */
  uri: string;
}

export interface CameraAdapter extends PermissionAdapter {
  /** Requires the permission. Resolves to null if the user cancels. */
  takePhoto: () => Promise<CapturedPhoto | null>;
  /** Returns, once, the photo of a `takePhoto` call during which Android killed the app. */
  getPendingPhoto: () => Promise<CapturedPhoto | null>;
}
