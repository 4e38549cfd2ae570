import type { PermissionAdapter } from "./permission";

export interface SightingNotification {
  title: string;
  body: string;
  sightingId: string;
}

export interface PushToken {
  platform: "ios" | "android";
  token: string;
}

export interface NotificationsAdapter extends PermissionAdapter {
  /** Resolves to null if the build or the device cannot receive pushes. */
  getPushToken: () => Promise<PushToken | null>;
  show: (notification: SightingNotification) => Promise<void>;
  dismissAll: () => Promise<void>;
  /**
   * Calls `listener` once per tapped notification, including a tap that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps: (listener: (sightingId: string) => void) => () => void;
}
