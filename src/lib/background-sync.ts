import { onlineManager } from "@tanstack/react-query";

import type { Adapters } from "@/adapters/adapters";

import { showNewAlerts } from "./alert-notifications";
import { createApiClient } from "./api/api-client";
import { loadSession } from "./auth/session-store";
import { createQueueApi } from "./upload-queue/queue-api";
import { getUploadQueue } from "./upload-queue/upload-queue";

/** The background task: shows new alerts and sends what is due in the upload queue. */
export async function runBackgroundSync(adapters: Adapters, apiUrl: string): Promise<void> {
  const { backgroundTask, connectivity, crashReporter, notifications, secureStore } = adapters;
  const session = await loadSession(secureStore);
  if (!session) return backgroundTask.unregister();

  // The API client reads this value, and no component keeps it current in the background.
  onlineManager.setOnline(connectivity.isOnline());

  const { sessionToken, user } = session;
  const client = createApiClient({ apiUrl, sessionToken, crashReporter });
  const queue = getUploadQueue(user.id, adapters);
  const stopQueue = queue.startQueue(createQueueApi(client));
  try {
    await showNewAlerts({ client, notifications, userId: user.id });
  } finally {
    await queue.waitUntilIdle().finally(stopQueue);
  }
}
