import { parseDraft } from "@/lib/review/draft";

import { createReviewItem } from "../../support/review-factories";

test("reads a stored draft back", () => {
  const draft = {
    items: [createReviewItem({ priceText: "27." })],
    hasDetections: true,
    storeChoice: { kind: "typed", name: "Corner Package" },
  };

  expect(parseDraft(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
});

test.each([
  ["a missing draft", null],
  [
    "a draft of another shape",
    { items: [{ bottleId: "1" }], hasDetections: true, storeChoice: null },
  ],
])("restarts the review for %s", (_description, storedDraft) => {
  expect(parseDraft(storedDraft)).toEqual({ items: [], hasDetections: false, storeChoice: null });
});
