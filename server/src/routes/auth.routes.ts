import { createRoute } from "@hono/zod-openapi";
import type { Context } from "../context";
import { getSessionToken, requireVerifiedEmail } from "../middleware/auth.middleware";
import { getClientAddress } from "../middleware/client-address";
import {
  codeRequestSchema,
  codeVerificationSchema,
  newUserSchema,
  signInSchema,
  userSchema,
} from "../schemas/user.schema";
import { sendSignInCode, verifySignInCode } from "../services/sign-in.service";
import { createAccount } from "../services/sign-up.service";
import {
  describeCreated,
  describeJsonBody,
  describeOk,
  NO_CONTENT_RESPONSES,
  type App,
} from "./openapi";

export function registerAuthRoutes(app: App, context: Context): void {
  app.openapi(
    createRoute({
      operationId: "requestSignInCode",
      method: "post",
      path: "/auth/code",
      summary: "E-mail a sign-in code",
      security: [],
      request: { body: describeJsonBody(codeRequestSchema) },
      responses: NO_CONTENT_RESPONSES,
    }),
    async (c) => {
      const ipAddress = getClientAddress(c, context.trustedProxyCount);
      await sendSignInCode(context, c.req.valid("json").email, ipAddress);
      return c.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      operationId: "verifySignInCode",
      method: "post",
      path: "/auth/verify",
      summary: "Exchange a code for a session; user is null for a new e-mail",
      security: [],
      request: { body: describeJsonBody(codeVerificationSchema) },
      responses: describeOk(signInSchema),
    }),
    async (c) => {
      const { email, code } = c.req.valid("json");
      return c.json(await verifySignInCode(context, email, code), 200);
    },
  );

  app.openapi(
    createRoute({
      operationId: "createMe",
      method: "post",
      path: "/me",
      summary: "Create the account of a new e-mail",
      middleware: requireVerifiedEmail(context),
      request: { body: describeJsonBody(newUserSchema) },
      responses: describeCreated(userSchema),
    }),
    async (c) => {
      const session = { sessionToken: getSessionToken(c.req), email: c.var.verifiedEmail };
      return c.json(await createAccount(context, session, c.req.valid("json")), 201);
    },
  );
}
