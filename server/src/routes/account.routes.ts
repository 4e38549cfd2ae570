import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { getSessionToken } from "../middleware/auth.middleware";
import { userSchema } from "../schemas/user.schema";
import { deleteAccount } from "../services/account.service";
import { deleteSession } from "../services/session.service";
import { describeOk, NO_CONTENT_RESPONSES, type App } from "./openapi";

export function registerAccountRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "getMe",
      method: "get",
      path: "/me",
      summary: "Get the current user",
      responses: describeOk(userSchema),
    }),
    (c) => {
      return c.json(c.var.viewer.user, 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "deleteMe",
      method: "delete",
      path: "/me",
      summary: "Delete the account",
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await deleteAccount(context, c.var.viewer.user.id);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "deleteSession",
      method: "delete",
      path: "/auth/session",
      summary: "Sign out",
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await deleteSession(context, c.var.viewer.user.id, getSessionToken(c.req));
      return c.body(null, 204);
    },
  );
}
