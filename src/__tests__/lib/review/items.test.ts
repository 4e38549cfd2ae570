import {
  addBottle,
  countSightings,
  restoreItem,
  setItemBottle,
  setItemPrice,
} from "@/lib/review/items";

import {
  BUFFALO_TRACE,
  createReviewItem,
  EAGLE_RARE,
  WELLER_ANTIQUE,
} from "../../support/review-factories";

describe("setItemBottle", () => {
  test("turns Rare on for an allocated bottle", () => {
    expect(setItemBottle(createReviewItem({ bottle: null }), EAGLE_RARE).isRare).toBe(true);
  });

  test("turns Rare off when an allocated match was wrong", () => {
    const item = createReviewItem({ bottle: EAGLE_RARE, isRare: true });

    expect(setItemBottle(item, BUFFALO_TRACE).isRare).toBe(false);
  });

  test("keeps a Rare toggle that the user set", () => {
    expect(setItemBottle(createReviewItem({ isRare: true }), WELLER_ANTIQUE).isRare).toBe(true);
  });
});

test("a new price needs a new confirmation", () => {
  expect(setItemPrice(createReviewItem({ isPriceConfirmed: true }), "900").isPriceConfirmed).toBe(
    false,
  );
});

describe("addBottle", () => {
  test("puts a missed bottle first", () => {
    expect(addBottle([createReviewItem()], EAGLE_RARE, "shelf")).toMatchObject([
      { bottle: EAGLE_RARE, detectionIndex: null, isRare: true },
      { bottle: BUFFALO_TRACE },
    ]);
  });

  test("moves a listed bottle first instead of repeating it", () => {
    const items = [createReviewItem(), createReviewItem({ bottle: EAGLE_RARE, priceText: "45" })];

    expect(addBottle(items, EAGLE_RARE, "shelf")).toEqual([items[1], items[0]]);
  });

  test("replaces the bottle of a single-bottle photo", () => {
    const items = addBottle([createReviewItem({ priceText: "45" })], EAGLE_RARE, "single");

    expect(items).toMatchObject([{ bottle: EAGLE_RARE, priceText: "45" }]);
  });
});

test("restores a removed item at its index", () => {
  const items = [createReviewItem({ id: "a" }), createReviewItem({ id: "c" })];

  const restoredItems = restoreItem(items, { item: createReviewItem({ id: "b" }), index: 1 });

  expect(restoredItems.map(({ id }) => id)).toEqual(["a", "b", "c"]);
});

describe("countSightings", () => {
  test("counts two items of one bottle once", () => {
    expect(countSightings([createReviewItem(), createReviewItem()])).toBe(1);
  });

  test("counts each unanswered item", () => {
    expect(
      countSightings([createReviewItem({ bottle: null }), createReviewItem({ bottle: null })]),
    ).toBe(2);
  });
});
