import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationsAdapter } from "../notifications";
import { toPermissionStatus } from "./permission-status";

/** Also the `defaultChannel` in app.config.ts. */
const CHANNEL_ID = "alerts";

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Hunt alerts",
    description: "A bottle on your hunt list was spotted nearby",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPushToken(): Promise<string | null> {
  // Android rejects the call in a build without google-services.json.
  const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
  return token && `${token.type}:${token.data}`;
}

function subscribeToTaps(listener: (sightingId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const sightingId = response?.notification.request.content.data?.sightingId;
    if (typeof sightingId !== "string") return;
    // Otherwise the next subscriber, possibly another account, would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(sightingId);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotifications(): NotificationsAdapter {
  // Without a handler, a notification is not displayed while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows the prompt only once a channel exists.
      await createAndroidChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    getPushToken,
    show: async ({ title, body, sightingId }) => {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: sightingId,
        content: { title, body, sound: true, data: { sightingId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
