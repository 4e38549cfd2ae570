import AsyncStorage from "@react-native-async-storage/async-storage";

import type { NotificationsAdapter } from "@/adapters/notifications";

import type { ApiClient } from "./api/api-client";
import { listNotifications } from "./api/generated";

interface AlertCheck {
  client: ApiClient;
  notifications: NotificationsAdapter;
  userId: string;
  signal?: AbortSignal;
}

async function checkForAlerts({
  client,
  notifications,
  userId,
  signal,
}: AlertCheck): Promise<number> {
  const storageKey = `alert-cursor:${userId}`;
  const after = (await AsyncStorage.getItem(storageKey)) ?? undefined;
  const { data } = await listNotifications({ client, query: { after }, signal });

  // Stored first, so that an interruption cannot repeat a notification. The Alerts tab has them all.
  await AsyncStorage.setItem(storageKey, data.cursor);
  if ((await notifications.getPermission()) === "granted") {
    for (const item of data.items) await notifications.show(item);
  }
  return data.items.length;
}

/** The app and the background task take turns, or both would read the same cursor. */
const lastChecks = new WeakMap<NotificationsAdapter, Promise<number>>();

/** Shows a local notification for each report since the last call, and resolves to their count. */
export function showNewAlerts(check: AlertCheck): Promise<number> {
  const result = Promise.allSettled([lastChecks.get(check.notifications)]).then(() =>
    checkForAlerts(check),
  );
  lastChecks.set(check.notifications, result);
  return result;
}
