import type { Context as RequestContext, ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import pg from "pg";
import type { Logger } from "pino";
import { ApiError } from "../api-error";

const USER_FOREIGN_KEY_PATTERN = /_(user_id|created_by)_fkey$/;

export function respondWithError(
  c: RequestContext,
  { code, message, detail, field, status }: ApiError,
): Response {
  return c.json({ error: { code, message, detail, field } }, status);
}

/** A request can pass authentication just before its account's deletion commits. */
function isDeletedUserError(error: Error): boolean {
  return error instanceof pg.DatabaseError && USER_FOREIGN_KEY_PATTERN.test(error.constraint ?? "");
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof ApiError) return respondWithError(c, error);
    // Hono throws these for a body that it cannot parse.
    if (error instanceof HTTPException && error.status < 500) {
      return respondWithError(c, new ApiError("invalid_input", error.message));
    }
    if (isDeletedUserError(error)) {
      return respondWithError(c, new ApiError("unauthorized", "the current user was deleted"));
    }
    logger.error({ error }, "request failed");
    return respondWithError(c, new ApiError("internal_error"));
  };
}
