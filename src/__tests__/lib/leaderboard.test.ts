import { formatOrdinal, formatPeriodEnd, formatRankProgress } from "@/lib/leaderboard";
import { createEntry, createLeaderboard, createOwnEntry } from "../support/leaderboard-factories";

test.each([
  [1, "1st"],
  [2, "2nd"],
  [3, "3rd"],
  [4, "4th"],
  [10, "10th"],
  [11, "11th"],
  [13, "13th"],
  [21, "21st"],
  [112, "112th"],
  [1022, "1,022nd"],
])("formats rank %i as %s", (rank, expectedText) => {
  expect(formatOrdinal(rank)).toBe(expectedText);
});

test.each([
  ["2027-01-04T05:00:00Z", "This week ends in 7 days"],
  ["2027-01-09T05:00:00Z", "This week ends in 2 days"],
  ["2027-01-09T05:00:01Z", "This week ends in 47 hours"],
  ["2027-01-11T04:00:00Z", "This week ends in 1 hour"],
  ["2027-01-11T04:00:01Z", "This week ends within the hour"],
  ["2027-01-11T05:00:00Z", "This week has ended"],
])("describes the end of the period at %s as: %s", (now, expectedText) => {
  expect(formatPeriodEnd("week", "2027-01-11T05:00:00Z", new Date(now))).toBe(expectedText);
});

describe("formatRankProgress", () => {
  const LEADER = { rank: 1, points: 50, nextRank: null };

  test("counts the points to the next rank", () => {
    const leaderboard = createLeaderboard([], { points: 49, nextRank: { rank: 2, points: 50 } });

    expect(formatRankProgress(leaderboard)).toBe("1 point to 2nd");
  });

  test("names the sole leader", () => {
    const leaderboard = createLeaderboard(
      [createOwnEntry(1, 50), createEntry(2, "high_rye", 40)],
      LEADER,
    );

    expect(formatRankProgress(leaderboard)).toBe("Leading the pack");
  });

  test("reports a tie for the lead", () => {
    const leaderboard = createLeaderboard(
      [createOwnEntry(1, 50), createEntry(1, "high_rye", 50)],
      LEADER,
    );

    expect(formatRankProgress(leaderboard)).toBe("Tied for the lead");
  });

  test("does not treat a user without points as the leader of an empty leaderboard", () => {
    const leaderboard = createLeaderboard([], { ...LEADER, points: 0 });

    expect(formatRankProgress(leaderboard)).toBe("Report a find to get on the board");
  });
});
