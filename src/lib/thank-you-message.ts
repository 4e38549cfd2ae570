import type { PointAward } from "@/lib/api/generated";
import { formatCount } from "@/lib/format";

/** Several results arrive together when the queue sent reports in the background. */
export function getThankYouMessage(results: PointAward[]): string {
  const points = results.reduce((sum, { pointsEarned }) => sum + pointsEarned, 0);
  const thanks = points > 0 ? `Thanks! You earned ${formatCount(points, "point")}.` : "Thanks!";

  if (results.some(({ isDailyCapReached }) => isDailyCapReached)) {
    return `${thanks} You've reached today's points cap.`;
  }
  return points > 0 ? thanks : `${thanks} That was already reported, so no points this time.`;
}
