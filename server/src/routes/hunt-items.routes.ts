import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { bottleResultSchema } from "../schemas/bottle.schema";
import { createPageSchema, idParamsSchema } from "../schemas/common.schema";
import {
  huntItemChangesSchema,
  huntItemPageSchema,
  huntItemQuerySchema,
  huntItemSchema,
  newHuntItemSchema,
} from "../schemas/hunt-item.schema";
import {
  addHuntItem,
  deleteHuntItem,
  listHuntItems,
  updateHuntItem,
} from "../services/hunt-item.service";
import { listHuntSuggestions } from "../services/hunt-suggestion.service";
import { applyOrigin } from "../services/viewer";
import {
  describeCreated,
  describeJsonBody,
  describeOk,
  NO_CONTENT_RESPONSES,
  type App,
} from "./openapi";

export function registerHuntItemRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "listHuntItems",
      method: "get",
      path: "/hunt-items",
      summary: "List hunt items, hunting before bagged",
      request: { query: huntItemQuerySchema },
      responses: describeOk(huntItemPageSchema),
    }),
    async (c) => {
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await listHuntItems(context, viewer, query), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "createHuntItem",
      method: "post",
      path: "/hunt-items",
      summary: "Add a bottle to the hunt",
      request: { body: describeJsonBody(newHuntItemSchema) },
      responses: describeCreated(huntItemSchema),
    }),
    async (c) => {
      return c.json(await addHuntItem(context, c.var.viewer, c.req.valid("json")), 201);
    },
  );

  app.openapi(
    createRoute({
      operationId: "updateHuntItem",
      method: "patch",
      path: "/hunt-items/{id}",
      summary: "Change the status or the maximum price",
      request: { params: idParamsSchema, body: describeJsonBody(huntItemChangesSchema) },
      responses: describeOk(huntItemSchema),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      return c.json(await updateHuntItem(context, c.var.viewer, id, c.req.valid("json")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "deleteHuntItem",
      method: "delete",
      path: "/hunt-items/{id}",
      summary: "Remove a bottle from the hunt",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await deleteHuntItem(context, c.var.viewer.user.id, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listHuntSuggestions",
      method: "get",
      path: "/hunt-suggestions",
      summary: "List the most hunted bottles",
      responses: describeOk(createPageSchema(bottleResultSchema)),
    }),
    async (c) => {
      return c.json(await listHuntSuggestions(context, c.var.viewer), 200);
    },
  );
}
