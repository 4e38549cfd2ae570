import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { createPageSchema, idParamsSchema, originPageQuerySchema } from "../schemas/common.schema";
import { newReportSchema, reportResultSchema } from "../schemas/report.schema";
import {
  priceCorrectionSchema,
  sightingDetailSchema,
  sightingSchema,
} from "../schemas/sighting.schema";
import { correctPrice, withdrawSighting } from "../services/correction.service";
import { submitReport } from "../services/report.service";
import { listOwnSightings } from "../services/sighting-list.service";
import { applyOrigin } from "../services/viewer";
import {
  describeCreated,
  describeJsonBody,
  describeOk,
  NO_CONTENT_RESPONSES,
  type App,
} from "./openapi";

export function registerReportRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "createReport",
      method: "post",
      path: "/reports",
      summary: "Report a photo's bottles; repeating it returns the first result",
      request: { body: describeJsonBody(newReportSchema) },
      responses: describeCreated(reportResultSchema),
    }),
    async (c) => {
      return c.json(await submitReport(context, c.var.viewer.user.id, c.req.valid("json")), 201);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listMySightings",
      method: "get",
      path: "/me/sightings",
      summary: "List the current user's sightings, newest first",
      request: { query: originPageQuerySchema },
      responses: describeOk(createPageSchema(sightingSchema)),
    }),
    async (c) => {
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await listOwnSightings(context, viewer, query), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "updateSighting",
      method: "patch",
      path: "/sightings/{id}",
      summary: "Correct the price of one's own sighting",
      request: { params: idParamsSchema, body: describeJsonBody(priceCorrectionSchema) },
      responses: describeOk(sightingDetailSchema),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const { priceCents } = c.req.valid("json");
      return c.json(await correctPrice(context, c.var.viewer, id, priceCents), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "withdrawSighting",
      method: "delete",
      path: "/sightings/{id}",
      summary: "Withdraw one's own sighting and its points",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await withdrawSighting(context, c.var.viewer.user.id, c.req.valid("param").id);
      return c.body(null, 204);
    },
  );
}
