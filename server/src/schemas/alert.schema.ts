import { z } from "@hono/zod-openapi";
import {
  allowNull,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common.schema";
import { sightingSchema } from "./sighting.schema";

const alertSchema = z
  .object({
    id: idSchema,
    sightingId: idSchema,
    sighting: sightingSchema,
    sentAt: timestampSchema,
    readAt: allowNull(timestampSchema),
  })
  .openapi("Alert");

export const alertPageSchema = createPageSchema(alertSchema)
  .extend({ unreadCount: z.int() })
  .openapi("AlertPage");
export type AlertPage = z.infer<typeof alertPageSchema>;

export const alertChangesSchema = z.object({ isRead: z.boolean() });

const notificationSchema = z
  .object({ title: z.string(), body: z.string(), sightingId: idSchema })
  .openapi("AlertNotification");
export type AlertNotification = z.infer<typeof notificationSchema>;

export const notificationQuerySchema = z.object({ after: pageQuerySchema.shape.cursor });

export const notificationListSchema = z
  .object({
    items: z.array(notificationSchema),
    cursor: z.string().describe("The `after` of the next request."),
  })
  .openapi("NotificationList");
export type NotificationList = z.infer<typeof notificationListSchema>;

export const alertReadReceiptSchema = z.object({
  sightingId: idSchema.optional().describe("Leave out to mark every alert read."),
});
