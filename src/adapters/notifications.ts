import type { PermissionAdapter } from "./permission";

export interface SightingNotification {
  title: string;
  body: string;
  sightingId: string;
}

export interface NotificationsAdapter extends PermissionAdapter {
  /** Resolves to `ios:APNS_TOKEN`, `android:FCM_TOKEN`, or null if pushes are unavailable. */
  getPushToken: () => Promise<string | null>;
  show: (notification: SightingNotification) => Promise<void>;
  dismissAll: () => Promise<void>;
  /**
   * Calls `listener` once per tapped notification, including a tap that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps: (listener: (sightingId: string) => void) => () => void;
}
