import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import {
  alertChangesSchema,
  alertPageSchema,
  alertReadReceiptSchema,
  notificationListSchema,
  notificationQuerySchema,
} from "../schemas/alert.schema";
import { idParamsSchema, originPageQuerySchema } from "../schemas/common.schema";
import { listAlerts, markAlertsRead, setAlertRead } from "../services/alert.service";
import { listNotifications } from "../services/notification.service";
import { applyOrigin } from "../services/viewer";
import { describeJsonBody, describeOk, NO_CONTENT_RESPONSES, type App } from "./openapi";

export function registerAlertRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "listAlerts",
      method: "get",
      path: "/alerts",
      summary: "List alerts, newest first",
      request: { query: originPageQuerySchema },
      responses: describeOk(alertPageSchema),
    }),
    async (c) => {
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await listAlerts(context, viewer, query), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "updateAlert",
      method: "patch",
      path: "/alerts/{id}",
      summary: "Mark an alert read or unread",
      request: { params: idParamsSchema, body: describeJsonBody(alertChangesSchema) },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      const { isRead } = c.req.valid("json");
      await setAlertRead(context, c.var.viewer.user.id, c.req.valid("param").id, isRead);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "markAlertsRead",
      method: "post",
      path: "/alerts/read",
      summary: "Mark every alert read, or one sighting's",
      request: { body: describeJsonBody(alertReadReceiptSchema) },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await markAlertsRead(context, c.var.viewer.user.id, c.req.valid("json").sightingId);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listNotifications",
      method: "get",
      path: "/notifications",
      summary: "List one notification for each report with new alerts",
      request: { query: notificationQuerySchema },
      responses: describeOk(notificationListSchema),
    }),
    async (c) => {
      const { after } = c.req.valid("query");
      return c.json(await listNotifications(context, c.var.viewer.user.id, after), 200);
    },
  );
}
