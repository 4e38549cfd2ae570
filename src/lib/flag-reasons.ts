import type { FlagReason } from "./api/generated";

export const FLAG_REASON_LABELS: Record<FlagReason, string> = {
  wrong_bottle: "Wrong bottle",
  wrong_price: "Wrong price",
  fake: "Fake",
  resale: "Resale",
  offensive: "Offensive",
};
