import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../schemas/common.schema";
import { hunterSchema } from "../schemas/user.schema";
import { blockUser, listBlockedUsers, unblockUser } from "../services/block.service";
import { describeOk, NO_CONTENT_RESPONSES, type App } from "./openapi";

export function registerBlockRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "listBlocks",
      method: "get",
      path: "/me/blocks",
      summary: "List blocked users",
      request: { query: pageQuerySchema },
      responses: describeOk(createPageSchema(hunterSchema)),
    }),
    async (c) => {
      return c.json(
        await listBlockedUsers(context, c.var.viewer.user.id, c.req.valid("query")),
        200,
      );
    },
  );

  app.openapi(
    createRoute({
      operationId: "blockUser",
      method: "put",
      path: "/me/blocks/{id}",
      summary: "Conceal a user's handle and photos",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await blockUser(context, c.var.viewer.user.id, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "unblockUser",
      method: "delete",
      path: "/me/blocks/{id}",
      summary: "Unblock a user",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await unblockUser(context, c.var.viewer.user.id, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );
}
