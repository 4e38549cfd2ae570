import { getThankYouMessage } from "@/lib/thank-you-message";

function createResult(pointsEarned: number, isDailyCapReached = false) {
  return { pointsEarned, isDailyCapReached, storeId: "store", items: [] };
}

test.each([
  [45, false, "Thanks! You earned 45 points."],
  [1, true, "Thanks! You earned 1 point. You've reached today's points cap."],
  [0, true, "Thanks! You've reached today's points cap."],
  [0, false, "Thanks! That was already reported, so no points this time."],
])(
  "for %i points with isDailyCapReached %s says: %s",
  (points, isDailyCapReached, expectedMessage) => {
    expect(getThankYouMessage([createResult(points, isDailyCapReached)])).toBe(expectedMessage);
  },
);

test("adds up the points of several reports", () => {
  expect(getThankYouMessage([createResult(15), createResult(3)])).toBe(
    "Thanks! You earned 18 points.",
  );
});
