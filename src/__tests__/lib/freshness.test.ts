import { getFreshness } from "@/lib/freshness";

test.each([
  ["just under 24 hours", "2027-01-09T12:00:00.001Z", "fresh"],
  ["24 hours", "2027-01-09T12:00:00.000Z", "aging"],
  ["7 days", "2027-01-03T12:00:00.000Z", "aging"],
  ["just over 7 days", "2027-01-03T11:59:59.999Z", "stale"],
])("rates a confirmation from %s ago (%s) as %s", (_age, lastConfirmedAt, expectedFreshness) => {
  expect(getFreshness(lastConfirmedAt, new Date("2027-01-10T12:00:00Z"))).toBe(expectedFreshness);
});
