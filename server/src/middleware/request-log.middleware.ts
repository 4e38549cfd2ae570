import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import type { Logger } from "pino";

/** Logs the route pattern, never the URL: URLs hold coordinates and search text. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startedAtMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startedAtMs);
    logger.info(
      { method: c.req.method, route: routePath(c), status: c.res.status, durationMs },
      "request",
    );
  };
}
