import { createSmtpMailer } from "./adapters/mailer";
import { createDirectoryPhotoStorage } from "./adapters/photo-storage";
import { createLoggingPushSender } from "./adapters/push-sender";
import type { Context } from "./context";
import type { Connection } from "./database/connect";
import type { Environment } from "./environment";
import { createLogger } from "./logger";

export function createContext(environment: Environment, connection: Connection): Context {
  const logger = createLogger(environment.LOG_LEVEL);
  return {
    ...connection,
    logger,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    photoStorage: createDirectoryPhotoStorage(environment.PHOTO_DIRECTORY),
    pushSender: createLoggingPushSender(logger),
    authSecret: environment.AUTH_SECRET,
    timeZone: environment.TIME_ZONE,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  };
}
