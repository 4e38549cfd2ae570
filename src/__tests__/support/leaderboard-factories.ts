import { randomUUID } from "node:crypto";
import type { Leaderboard, LeaderboardEntry } from "@/lib/api/generated";

export function createEntry(rank: number, handle: string, points: number): LeaderboardEntry {
  return { rank, handle, points, userId: randomUUID(), isCurrentUser: false };
}

export function createOwnEntry(rank: number, points: number): LeaderboardEntry {
  return { ...createEntry(rank, "wheated_hunter", points), isCurrentUser: true };
}

export function createLeaderboard(
  items: LeaderboardEntry[],
  currentUserEntry: Partial<Leaderboard["currentUserEntry"]> = {},
): Leaderboard {
  return {
    items,
    nextCursor: null,
    periodEndsAt: null,
    currentUserEntry: {
      rank: 12,
      handle: "wheated_hunter",
      points: 126,
      nextRank: { rank: 11, points: 135 },
      ...currentUserEntry,
    },
  };
}
