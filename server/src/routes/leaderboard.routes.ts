import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { leaderboardQuerySchema, leaderboardSchema } from "../schemas/leaderboard.schema";
import { getLeaderboard } from "../services/leaderboard.service";
import { describeOk, type App } from "./openapi";

export function registerLeaderboardRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "getLeaderboard",
      method: "get",
      path: "/leaderboard",
      summary: "Rank users by their points in a period",
      request: { query: leaderboardQuerySchema },
      responses: describeOk(leaderboardSchema),
    }),
    async (c) => {
      return c.json(await getLeaderboard(context, c.var.viewer, c.req.valid("query")), 200);
    },
  );
}
