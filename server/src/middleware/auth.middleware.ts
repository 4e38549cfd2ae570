import type { HonoRequest, MiddlewareHandler } from "hono";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { findViewer } from "../services/session.service";
import { findSessionEmail } from "../services/sign-up.service";
import type { Viewer } from "../services/viewer";

export interface AuthEnv {
  Variables: {
    /** Set by `requireUser`. */
    viewer: Viewer;
    /** Set by `requireVerifiedEmail`. */
    verifiedEmail: string;
  };
}

export function getSessionToken(request: HonoRequest): string {
  const sessionToken = request.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
  if (!sessionToken)
    throw new ApiError("unauthorized", "the Authorization header has no bearer token");
  return sessionToken;
}

function createInvalidSessionError(): ApiError {
  return new ApiError("unauthorized", "the session token is unknown, expired or not valid here");
}

export function requireVerifiedEmail(context: Context): MiddlewareHandler<AuthEnv> {
  return async (c, next) => {
    const email = await findSessionEmail(context, getSessionToken(c.req));
    if (!email) throw createInvalidSessionError();
    c.set("verifiedEmail", email);
    await next();
  };
}

export function requireUser(context: Context): MiddlewareHandler<AuthEnv> {
  return async (c, next) => {
    const viewer = await findViewer(context, getSessionToken(c.req));
    if (!viewer) throw createInvalidSessionError();
    c.set("viewer", viewer);
    await next();
  };
}

export const rejectSuspendedUser: MiddlewareHandler<AuthEnv> = async (c, next) => {
  if (c.var.viewer.user.isSuspended) throw new ApiError("account_suspended");
  await next();
};

export const requireModerator: MiddlewareHandler<AuthEnv> = async (c, next) => {
  const { role } = c.var.viewer.user;
  if (role !== "moderator") throw new ApiError("forbidden", `role is ${role}, not moderator`);
  await next();
};
