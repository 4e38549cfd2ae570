import type { Context as RequestContext, ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";
import { ApiError } from "../api-error";

export function respondWithError(
  c: RequestContext,
  { code, message, detail, field, status }: ApiError,
): Response {
  return c.json({ error: { code, message, detail, field } }, status);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof ApiError) return respondWithError(c, error);
    // Hono throws these for a body that it cannot parse.
    if (error instanceof HTTPException && error.status < 500) {
      return respondWithError(c, new ApiError("invalid_input", error.message));
    }
    logger.error({ error }, "request failed");
    return respondWithError(c, new ApiError("internal_error"));
  };
}
