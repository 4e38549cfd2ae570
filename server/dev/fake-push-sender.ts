import type { PushSender } from "../src/adapters/push-sender";

interface Push {
  userId: string;
  title: string;
  body: string;
  sightingId: string;
}

/** Records calls in memory. */
export class FakePushSender implements PushSender {
  readonly tokens: string[] = [];
  readonly pushes: Push[] = [];

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(userId: string, title: string, body: string, sightingId: string): Promise<void> {
    this.pushes.push({ userId, title, body, sightingId });
  }
}
