import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import {
  barcodeSchema,
  bottleDetailSchema,
  bottleResultSchema,
  bottleSchema,
  bottleSearchQuerySchema,
  bottleSizeSchema,
  newBottleSchema,
  similarBottlesQuerySchema,
} from "../schemas/bottle.schema";
import { createPageSchema, idParamsSchema, originPageQuerySchema } from "../schemas/common.schema";
import { imageUploadSchema } from "../schemas/photo.schema";
import { sightingSchema } from "../schemas/sighting.schema";
import { attachBarcode, scanBarcode } from "../services/barcode.service";
import { createBottle, resolveBottleSize } from "../services/bottle-creation.service";
import { listSimilarBottles, searchBottles } from "../services/bottle-search.service";
import { getBottleDetail } from "../services/bottle.service";
import { listBottleSightings } from "../services/sighting-list.service";
import { applyOrigin } from "../services/viewer";
import {
  describeCreated,
  describeJsonBody,
  describeMultipartBody,
  describeOk,
  NO_CONTENT_RESPONSES,
  type App,
} from "./openapi";

export function registerBottleRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "searchBottles",
      method: "get",
      path: "/bottles",
      summary: "Search the catalog by text, category or barcode",
      request: { query: bottleSearchQuerySchema },
      responses: describeOk(createPageSchema(bottleResultSchema)),
    }),
    async (c) => {
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await searchBottles(context, viewer, query), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listSimilarBottles",
      method: "get",
      path: "/similar-bottles",
      summary: "List likely duplicates of a bottle that is about to be created",
      request: { query: similarBottlesQuerySchema },
      responses: describeOk(createPageSchema(bottleSchema)),
    }),
    async (c) => {
      return c.json(await listSimilarBottles(context, c.req.valid("query")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "createBottle",
      method: "post",
      path: "/bottles",
      summary: "Create a bottle; the same name and size is a bottle_exists error",
      request: { body: describeJsonBody(newBottleSchema) },
      responses: describeCreated(bottleDetailSchema),
    }),
    async (c) => {
      return c.json(await createBottle(context, c.var.viewer, c.req.valid("json")), 201);
    },
  );

  app.openapi(
    createRoute({
      operationId: "getBottle",
      method: "get",
      path: "/bottles/{id}",
      summary: "Get a bottle with its 90-day price range",
      request: { params: idParamsSchema },
      responses: describeOk(bottleDetailSchema),
    }),
    async (c) => {
      return c.json(await getBottleDetail(context, c.var.viewer, c.req.valid("param").id), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listBottleSightings",
      method: "get",
      path: "/bottles/{id}/sightings",
      summary: "List a bottle's active sightings, nearest first",
      request: { params: idParamsSchema, query: originPageQuerySchema },
      responses: describeOk(createPageSchema(sightingSchema)),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await listBottleSightings(context, viewer, id, query), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "resolveBottleSize",
      method: "post",
      path: "/bottles/{id}/sizes",
      summary: "Get or create the same product in another size",
      request: { params: idParamsSchema, body: describeJsonBody(bottleSizeSchema) },
      responses: describeOk(bottleDetailSchema),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const { sizeMl } = c.req.valid("json");
      return c.json(await resolveBottleSize(context, c.var.viewer, id, sizeMl), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "attachBarcode",
      method: "post",
      path: "/bottles/{id}/barcodes",
      summary: "Attach an unknown barcode to a bottle",
      request: { params: idParamsSchema, body: describeJsonBody(barcodeSchema) },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      const { upc } = c.req.valid("json");
      await attachBarcode(context, c.var.viewer.user.id, c.req.valid("param").id, upc);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "scanBarcode",
      method: "post",
      path: "/barcode-scans",
      summary: "Read the barcode in a photo",
      request: { body: describeMultipartBody(imageUploadSchema) },
      responses: describeOk(barcodeSchema),
    }),
    async (c) => {
      return c.json(
        await scanBarcode(context, c.var.viewer.user.id, c.req.valid("form").file),
        200,
      );
    },
  );
}
