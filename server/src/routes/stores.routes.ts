import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { createPageSchema, idParamsSchema, originQuerySchema } from "../schemas/common.schema";
import { sightingSchema, storeSightingsQuerySchema } from "../schemas/sighting.schema";
import { storeQuerySchema, storeSchema } from "../schemas/store.schema";
import { listStoreSightings } from "../services/sighting-list.service";
import { getStore, listStores } from "../services/store.service";
import { applyOrigin } from "../services/viewer";
import { describeOk, type App } from "./openapi";

export function registerStoreRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "listStores",
      method: "get",
      path: "/stores",
      summary: "List stores within 50 miles, nearest first",
      request: { query: storeQuerySchema },
      responses: describeOk(createPageSchema(storeSchema)),
    }),
    async (c) => {
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await listStores(context, viewer.origin, query), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "getStore",
      method: "get",
      path: "/stores/{id}",
      summary: "Get a store",
      request: { params: idParamsSchema, query: originQuerySchema },
      responses: describeOk(storeSchema),
    }),
    async (c) => {
      const viewer = applyOrigin(c.var.viewer, c.req.valid("query"));
      return c.json(await getStore(context, c.req.valid("param").id, viewer.origin), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listStoreSightings",
      method: "get",
      path: "/stores/{id}/sightings",
      summary: "List a store's active sightings",
      request: { params: idParamsSchema, query: storeSightingsQuerySchema },
      responses: describeOk(createPageSchema(sightingSchema)),
    }),
    async (c) => {
      const { id } = c.req.valid("param");
      const query = c.req.valid("query");
      const viewer = applyOrigin(c.var.viewer, query);
      return c.json(await listStoreSightings(context, viewer, id, query), 200);
    },
  );
}
