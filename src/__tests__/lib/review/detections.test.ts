import type { Detection, PhotoMode } from "@/lib/api/generated";
import { formatConfidence, mergeDetections } from "@/lib/review/detections";
import type { ReviewItem } from "@/lib/review/draft";

import { createBottle } from "../../support/factories";
import {
  BUFFALO_TRACE,
  createAnalysis,
  createDetection,
  createReviewItem,
  EAGLE_RARE,
} from "../../support/review-factories";

function getMergedItems(
  detections: Detection[],
  items: ReviewItem[] = [],
  mode: PhotoMode = "shelf",
) {
  const draft = { items, hasDetections: false, storeChoice: null };
  return mergeDetections(draft, createAnalysis(detections, { mode })).items;
}

test.each([
  [0.6, EAGLE_RARE],
  [0.59, null],
])(
  "accepts the best candidate only from a confidence of 0.6 (%d)",
  (confidence, expectedBottle) => {
    expect(getMergedItems([createDetection({ confidence })])).toMatchObject([
      { bottle: expectedBottle },
    ]);
  },
);

test.each([
  [4500, "45.00"],
  [null, ""],
])("fills in a tag price of %s cents as %j", (priceCents, expectedText) => {
  expect(getMergedItems([createDetection({ priceCents })])).toMatchObject([
    { priceText: expectedText },
  ]);
});

test("turns Rare on for allocated bottles only", () => {
  const items = getMergedItems([
    createDetection(),
    createDetection({ candidates: [BUFFALO_TRACE] }),
  ]);

  expect(items.map(({ isRare }) => isRare)).toEqual([true, false]);
});

test("lists questions first, then the matches from left to right", () => {
  const items = getMergedItems([
    createDetection({ box: [0.4, 0, 0.2, 1] }),
    createDetection({ box: [0.1, 0, 0.2, 1] }),
    createDetection({ box: [0.7, 0, 0.2, 1], confidence: 0.3 }),
  ]);

  expect(items.map(({ detectionIndex }) => detectionIndex)).toEqual([2, 1, 0]);
});

test("does not bring back detections that the user removed", () => {
  const draft = { items: [], hasDetections: true, storeChoice: null };

  expect(mergeDetections(draft, createAnalysis([createDetection()])).items).toEqual([]);
});

describe("with a bottle that was added before the photo was read", () => {
  test("appends the other detected bottles", () => {
    const items = getMergedItems([createDetection()], [createReviewItem()]);

    expect(items.map(({ bottle }) => bottle?.name)).toEqual([
      "Buffalo Trace",
      "Eagle Rare 10 Year",
    ]);
  });

  test("links it to its detection instead of listing it twice", () => {
    const items = getMergedItems([createDetection()], [createReviewItem({ bottle: EAGLE_RARE })]);

    expect(items).toMatchObject([{ detectionIndex: 0, priceText: "44.99" }]);
  });

  test("keeps its typed price", () => {
    const addedItem = createReviewItem({ bottle: EAGLE_RARE, priceText: "39" });

    expect(getMergedItems([createDetection()], [addedItem])).toMatchObject([{ priceText: "39" }]);
  });

  test("keeps it as the only item of a single-bottle photo", () => {
    const items = getMergedItems([createDetection()], [createReviewItem()], "single");

    expect(items).toMatchObject([{ bottle: BUFFALO_TRACE }]);
  });

  test("keeps a shelf to 15 items", () => {
    const detections = Array.from({ length: 15 }, () =>
      createDetection({ candidates: [createBottle()] }),
    );

    expect(getMergedItems(detections, [createReviewItem()])).toHaveLength(15);
  });
});

test.each([
  [0.52, "52% sure"],
  [1, "99% sure"],
])("formats a confidence of %d as %s", (confidence, expectedText) => {
  expect(formatConfidence(confidence)).toBe(expectedText);
});
