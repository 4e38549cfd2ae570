import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { createPageSchema, idParamsSchema, originQuerySchema } from "../schemas/common.schema";
import {
  confirmationResultSchema,
  feedQuerySchema,
  newConfirmationSchema,
  newFlagSchema,
  sightingDetailSchema,
  sightingSchema,
} from "../schemas/sighting.schema";
import { confirmSighting } from "../services/confirmation.service";
import { flagSighting } from "../services/flag.service";
import { getSightingDetail } from "../services/sighting-detail.service";
import { listFeed } from "../services/sighting-list.service";
import { applyOrigin } from "../services/viewer";
import {
  describeCreated,
  describeJsonBody,
  describeOk,
  NO_CONTENT_RESPONSES,
  type App,
} from "./openapi";

export function registerSightingRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "listSightings",
      method: "get",
      path: "/sightings",
      summary: "List active sightings within the radius",
      request: { query: feedQuerySchema },
      responses: describeOk(createPageSchema(sightingSchema)),
    }),
    async (c) => {
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await listFeed(context, viewer, query), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "getSighting",
      method: "get",
      path: "/sightings/{id}",
      summary: "Get a sighting with its confirmations",
      request: { params: idParamsSchema, query: originQuerySchema },
      responses: describeOk(sightingDetailSchema),
    }),
    async (c) => {
      const viewer = applyOrigin(c.var.viewer, c.req.valid("query"));
      return c.json(await getSightingDetail(context, viewer, c.req.valid("param").id), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "createConfirmation",
      method: "post",
      path: "/sightings/{id}/confirmations",
      summary: "Confirm a sighting or mark it gone, from the store",
      request: { params: idParamsSchema, body: describeJsonBody(newConfirmationSchema) },
      responses: describeCreated(confirmationResultSchema),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      return c.json(await confirmSighting(context, c.var.viewer, id, c.req.valid("json")), 201);
    },
  );

  app.openapi(
    createRoute({
      operationId: "createFlag",
      method: "post",
      path: "/sightings/{id}/flags",
      summary: "Flag a sighting for moderation",
      request: { params: idParamsSchema, body: describeJsonBody(newFlagSchema) },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      const { reason } = c.req.valid("json");
      await flagSighting(context, c.var.viewer.user.id, c.req.valid("param").id, reason);
      return c.body(null, 204);
    },
  );
}
