import type { Context } from "../context";
import { createAlerts } from "../services/alert-delivery.service";
import { composeNotifications } from "../services/notification.service";

/** The alerts are committed before any push is sent, so a failed push loses nothing. */
export async function sendAlerts(context: Context, sightingIds: string[]): Promise<void> {
  const batches = await createAlerts(context, sightingIds);
  for (const { batch, notification } of await composeNotifications(context, batches)) {
    const { title, body, sightingId } = notification;
    try {
      await context.pushSender.send(batch.userId, title, body, sightingId);
    } catch (error) {
      context.logger.warn({ error, userId: batch.userId, sightingId }, "push failed");
    }
  }
}
