import { z } from "@hono/zod-openapi";
import {
  allowNull,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common.schema";

export const PERIOD_NAMES = ["week", "month", "all"] as const;

export const leaderboardQuerySchema = pageQuerySchema.extend({
  period: z.enum(PERIOD_NAMES).default("week"),
  scope: z.enum(["nearby", "all"]).default("all"),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

const leaderboardEntrySchema = z
  .object({
    rank: z.int(),
    userId: idSchema.nullable().describe("Null for a blocked user."),
    handle: z.string(),
    points: z.int(),
    isCurrentUser: z.boolean(),
  })
  .openapi("LeaderboardEntry");
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

const currentUserEntrySchema = z
  .object({
    rank: z.int().describe("Without points, one more than the number of ranked users."),
    handle: z.string(),
    points: z.int(),
    nextRank: z
      .object({ rank: z.int(), points: z.int() })
      .nullable()
      .describe("The closest higher total. Null for the leader."),
  })
  .openapi("CurrentUserEntry");
export type CurrentUserEntry = z.infer<typeof currentUserEntrySchema>;

export const leaderboardSchema = createPageSchema(leaderboardEntrySchema)
  .extend({ currentUserEntry: currentUserEntrySchema, periodEndsAt: allowNull(timestampSchema) })
  .openapi("Leaderboard");
export type Leaderboard = z.infer<typeof leaderboardSchema>;
