import { createHmac } from "node:crypto";
import type { Context } from "../context";

export function computeHmac({ authSecret }: Context, text: string): Buffer {
  return createHmac("sha256", authSecret).update(text).digest();
}
