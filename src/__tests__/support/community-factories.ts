import { randomUUID } from "node:crypto";
import type { FlaggedSighting, Leaderboard, LeaderboardEntry } from "@/lib/api/generated";
import { createSighting } from "./factories";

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

export function createFlaggedSighting(overrides: Partial<FlaggedSighting> = {}): FlaggedSighting {
  return {
    sighting: createSighting(),
    photo: { id: randomUUID(), mode: "shelf", width: 1600, height: 900, box: null },
    reasons: ["fake"],
    firstFlaggedAt: new Date().toISOString(),
    isReporterSuspended: false,
    ...overrides,
  };
}
