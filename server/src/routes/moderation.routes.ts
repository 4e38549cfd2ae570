import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { bottleSchema } from "../schemas/bottle.schema";
import { createPageSchema, idParamsSchema, pageQuerySchema } from "../schemas/common.schema";
import {
  flaggedSightingSchema,
  mergeRequestSchema,
  mergeSummarySchema,
} from "../schemas/moderation.schema";
import { hunterSchema } from "../schemas/user.schema";
import { listUserBottles, mergeBottles, previewMerge } from "../services/merge.service";
import { listFlaggedSightings, resolveFlags } from "../services/moderation.service";
import { listSuspendedUsers, setUserSuspended } from "../services/suspension.service";
import { describeJsonBody, describeOk, NO_CONTENT_RESPONSES, type App } from "./openapi";

export function registerModerationRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "listFlaggedSightings",
      method: "get",
      path: "/moderation/flags",
      summary: "List sightings with unresolved flags",
      request: { query: pageQuerySchema },
      responses: describeOk(createPageSchema(flaggedSightingSchema)),
    }),
    async (c) => {
      return c.json(await listFlaggedSightings(context, c.var.viewer, c.req.valid("query")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "hideSighting",
      method: "post",
      path: "/moderation/sightings/{id}/hide",
      summary: "Hide a sighting and revoke its points",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await resolveFlags(context, c.req.valid("param").id, "hide");
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "dismissFlags",
      method: "post",
      path: "/moderation/sightings/{id}/dismiss",
      summary: "Dismiss a sighting's flags, and restore it if they hid it",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await resolveFlags(context, c.req.valid("param").id, "dismiss");
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listUserBottles",
      method: "get",
      path: "/moderation/bottles",
      summary: "List the bottles that users created, newest first",
      request: { query: pageQuerySchema },
      responses: describeOk(createPageSchema(bottleSchema)),
    }),
    async (c) => {
      return c.json(await listUserBottles(context, c.req.valid("query")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "previewMerge",
      method: "get",
      path: "/moderation/merge-preview",
      summary: "Count what a merge would move",
      request: { query: mergeRequestSchema },
      responses: describeOk(mergeSummarySchema),
    }),
    async (c) => {
      return c.json(await previewMerge(context, c.req.valid("query")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "mergeBottles",
      method: "post",
      path: "/moderation/merges",
      summary: "Merge a duplicate bottle into another",
      request: { body: describeJsonBody(mergeRequestSchema) },
      responses: describeOk(mergeSummarySchema),
    }),
    async (c) => {
      return c.json(await mergeBottles(context, c.req.valid("json")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "listSuspensions",
      method: "get",
      path: "/moderation/suspensions",
      summary: "List suspended users",
      request: { query: pageQuerySchema },
      responses: describeOk(createPageSchema(hunterSchema)),
    }),
    async (c) => {
      return c.json(await listSuspendedUsers(context, c.req.valid("query")), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "suspendUser",
      method: "put",
      path: "/moderation/suspensions/{id}",
      summary: "Suspend a user",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await setUserSuspended(context, c.var.viewer.user.id, c.req.valid("param").id, true);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "reinstateUser",
      method: "delete",
      path: "/moderation/suspensions/{id}",
      summary: "End a suspension",
      request: { params: idParamsSchema },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      await setUserSuspended(context, c.var.viewer.user.id, c.req.valid("param").id, false);
      return c.body(null, 204);
    },
  );
}
