import { OpenAPIHono } from "@hono/zod-openapi";
import { ApiError } from "./api-error";
import type { Context } from "./context";
import {
  rejectSuspendedUser,
  requireModerator,
  requireUser,
  type AuthEnv,
} from "./middleware/auth.middleware";
import { limitJsonBody, limitUploadBody, UPLOAD_PATHS } from "./middleware/body-limit.middleware";
import { createErrorHandler, respondWithError } from "./middleware/error.middleware";
import { logRequests } from "./middleware/request-log.middleware";
import { throwValidationError } from "./middleware/validation.middleware";
import { registerAccountRoutes } from "./routes/account.routes";
import { registerAlertRoutes } from "./routes/alerts.routes";
import { registerAuthRoutes } from "./routes/auth.routes";
import { registerBlockRoutes } from "./routes/blocks.routes";
import { registerBottleRoutes } from "./routes/bottles.routes";
import { registerHealthRoutes } from "./routes/health.routes";
import { registerHuntItemRoutes } from "./routes/hunt-items.routes";
import { registerLeaderboardRoutes } from "./routes/leaderboard.routes";
import { registerModerationRoutes } from "./routes/moderation.routes";
import type { App } from "./routes/openapi";
import { registerPhotoRoutes } from "./routes/photos.routes";
import { registerReportRoutes } from "./routes/reports.routes";
import { registerSettingsRoutes } from "./routes/settings.routes";
import { registerSightingRoutes } from "./routes/sightings.routes";
import { registerStoreRoutes } from "./routes/stores.routes";

export function createApp(context: Context): App {
  const app = new OpenAPIHono<AuthEnv>({ defaultHook: throwValidationError });
  app.onError(createErrorHandler(context.logger));
  app.notFound((c) =>
    respondWithError(
      c,
      new ApiError("not_found", `no route matches ${c.req.method} ${c.req.path}`),
    ),
  );
  app.use(logRequests(context.logger));
  // No other method has its body read, and looking for one would slow every GET.
  app.on(["POST", "PUT", "PATCH"], "*", limitJsonBody);

  // Each middleware guards every route that is registered after it.
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);

  app.use(requireUser(context));
  registerAccountRoutes(app, context);

  app.use(rejectSuspendedUser);
  app.on("POST", UPLOAD_PATHS, limitUploadBody);
  registerSettingsRoutes(app, context);
  registerBlockRoutes(app, context);
  registerBottleRoutes(app, context);
  registerHuntItemRoutes(app, context);
  registerStoreRoutes(app, context);
  registerPhotoRoutes(app, context);
  registerReportRoutes(app, context);
  registerSightingRoutes(app, context);
  registerAlertRoutes(app, context);
  registerLeaderboardRoutes(app, context);

  app.use("/moderation/*", requireModerator);
  registerModerationRoutes(app, context);
  return app;
}
