import type { Logger } from "pino";

export interface PushSender {
  register(token: string): Promise<void>;
  send(userId: string, title: string, body: string, sightingId: string): Promise<void>;
}

/** Delivers nothing: no push vendor is connected. The app polls for alerts instead. */
export function createLoggingPushSender(logger: Logger): PushSender {
  return {
    async register() {
      logger.debug("push token registered");
    },
    async send(userId, _title, _body, sightingId) {
      logger.info({ userId, sightingId }, "push not delivered: no vendor is configured");
    },
  };
}
