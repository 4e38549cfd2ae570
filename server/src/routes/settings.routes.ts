import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { positionSchema } from "../schemas/common.schema";
import {
  pushTokenSchema,
  userSchema,
  userSettingsSchema,
  zipCodeAreaSchema,
  zipCodeParamsSchema,
} from "../schemas/user.schema";
import { registerPushToken, updateLastLocation, updateSettings } from "../services/account.service";
import { getZipCodeArea } from "../services/zip-code.service";
import { describeJsonBody, describeOk, NO_CONTENT_RESPONSES, type App } from "./openapi";

export function registerSettingsRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "updateMe",
      method: "patch",
      path: "/me",
      summary: "Change settings",
      request: { body: describeJsonBody(userSettingsSchema) },
      responses: describeOk(userSchema),
    }),
    async (c) => {
      return c.json(await updateSettings(context, c.var.viewer.user, c.req.valid("json")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "updateLocation",
      method: "put",
      path: "/me/location",
      summary: "Store the last location, rounded to about 1 km",
      request: { body: describeJsonBody(positionSchema) },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await updateLastLocation(context, c.var.viewer.user.id, c.req.valid("json"));
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "updatePushToken",
      method: "put",
      path: "/me/push-token",
      summary: "Register the device's push token",
      request: { body: describeJsonBody(pushTokenSchema) },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await registerPushToken(context, c.var.viewer.user.id, c.req.valid("json").token);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "getZipCode",
      method: "get",
      path: "/zip-codes/{zipCode}",
      summary: "Look up a ZIP code",
      request: { params: zipCodeParamsSchema },
      responses: describeOk(zipCodeAreaSchema),
    }),
    async (c) => {
      return c.json(await getZipCodeArea(context, c.req.valid("param").zipCode), 200);
    },
  );
}
