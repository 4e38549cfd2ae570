import { differenceInHours } from "date-fns/differenceInHours";
import type { GetLeaderboardData, Leaderboard, LeaderboardEntry } from "./api/generated";
import { formatCount, formatInteger } from "./format";

type LeaderboardParameters = Required<NonNullable<GetLeaderboardData["query"]>>;
export type LeaderboardPeriod = LeaderboardParameters["period"];
export type LeaderboardScope = LeaderboardParameters["scope"];

const HOURS_PER_DAY = 24;
const MIN_COUNTDOWN_DAY_COUNT = 2;

/** Indexed by the last digit. Hermes has no Intl.PluralRules. */
const ORDINAL_SUFFIXES = ["th", "st", "nd", "rd"];

/** 1 -> "1st", 12 -> "12th", 1022 -> "1,022nd" */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? "th" : (ORDINAL_SUFFIXES[rank % 10] ?? "th");
  return `${formatInteger(rank)}${suffix}`;
}

/** "This week ends in 2 days". `periodEndsAt` is in the past for an old cached leaderboard. */
export function formatPeriodEnd(
  period: Exclude<LeaderboardPeriod, "all">,
  periodEndsAt: string,
  now: Date,
): string {
  if (new Date(periodEndsAt) <= now) return `This ${period} has ended`;
  const hourCount = differenceInHours(periodEndsAt, now);
  if (hourCount < 1) return `This ${period} ends within the hour`;
  const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
  const duration =
    dayCount < MIN_COUNTDOWN_DAY_COUNT
      ? formatCount(hourCount, "hour")
      : formatCount(dayCount, "day");
  return `This ${period} ends in ${duration}`;
}

/** "9 points to 11th". Ties share a rank, so matching the next total is enough. */
export function formatRankProgress({ currentUserEntry, items }: Leaderboard): string {
  const { points, nextRank } = currentUserEntry;
  if (points === 0) return "Report a find to get on the board";
  if (nextRank) {
    return `${formatCount(nextRank.points - points, "point")} to ${formatOrdinal(nextRank.rank)}`;
  }
  const isTied = items.some((entry) => entry.rank === 1 && !entry.isCurrentUser);
  return isTied ? "Tied for the lead" : "Leading the pack";
}

/** What a screen reader says for an entry: "4th, high_rye, 290 points". */
export function describeEntry({ rank, handle, points, isCurrentUser }: LeaderboardEntry): string {
  return [formatOrdinal(rank), isCurrentUser ? "You" : handle, formatCount(points, "point")].join(
    ", ",
  );
}
