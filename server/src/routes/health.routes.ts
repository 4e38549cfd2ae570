import { createRoute, z } from "@hono/zod-openapi";
import { sql } from "kysely";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { describeOk, type App } from "./openapi";

export function registerHealthRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "getHealth",
      method: "get",
      path: "/health",
      summary: "Check that the database answers",
      security: [],
      responses: describeOk(z.object({ status: z.literal("ok") })),
    }),
    async (c) => {
      await sql`select 1`.execute(context.database).catch((cause: unknown) => {
        throw new ApiError("service_unavailable", "the database does not answer", { cause });
      });
      return c.json({ status: "ok" as const }, 200);
    },
  );
}
