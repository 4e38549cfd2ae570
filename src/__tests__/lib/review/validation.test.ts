import { getReportErrors, validateItem, validateReview } from "@/lib/review/validation";
import { createQueueError } from "@/lib/upload-queue/retry-policy";

import { createBottle, createStore } from "../../support/factories";
import { BUFFALO_TRACE, createReviewItem } from "../../support/review-factories";

const TYPED_STORE = { kind: "typed", name: "Corner Package" } as const;

describe("validateItem", () => {
  const bottle = createBottle({ medianPriceCents: 4000 });

  test.each([
    ["", "valid"],
    ["20", "valid"],
    ["80", "valid"],
    ["19.99", "unusualPrice"],
    ["80.01", "unusualPrice"],
    ["0.99", "invalidPrice"],
  ])("a price of %j against a median of $40 is %s", (priceText, expectedStatus) => {
    expect(validateItem(createReviewItem({ bottle, priceText })).status).toBe(expectedStatus);
  });

  test("accepts an unusual price once it is confirmed", () => {
    const item = createReviewItem({ bottle, priceText: "400", isPriceConfirmed: true });

    expect(validateItem(item).status).toBe("valid");
  });

  test("accepts any price for a bottle without a median", () => {
    expect(validateItem(createReviewItem({ priceText: "4000" })).status).toBe("valid");
  });
});

describe("validateReview", () => {
  test("builds the report", () => {
    const item = createReviewItem({ detectionIndex: 2, priceText: "27,99", isNewArrival: true });

    expect(validateReview([item], TYPED_STORE).report).toEqual({
      storeName: "Corner Package",
      items: [
        {
          bottleId: BUFFALO_TRACE.id,
          priceCents: 2799,
          isNewArrival: true,
          isRare: false,
          detectionIndex: 2,
        },
      ],
    });
  });

  test("counts the items to check and points at the first", () => {
    const items = [
      createReviewItem(),
      createReviewItem({ id: "second", priceText: "0.50" }),
      createReviewItem({ bottle: null }),
    ];

    expect(validateReview(items, TYPED_STORE)).toEqual({
      blocker: { message: "Check 2 bottles before you submit", itemId: "second" },
    });
  });

  test("needs a store", () => {
    expect(validateReview([createReviewItem()], null).blocker?.message).toBe(
      "Pick the store before you submit",
    );
  });

  test("rejects a store that is too far away", () => {
    const choice = { kind: "listed", store: createStore({ distanceMeters: 2000 }) } as const;

    expect(validateReview([createReviewItem()], choice).blocker?.message).toBe(
      "Change the store before you submit",
    );
  });

  test("rejects 16 items", () => {
    const items = Array.from({ length: 16 }, () => createReviewItem());

    expect(validateReview(items, TYPED_STORE).blocker?.message).toBe(
      "Only 15 bottles per shelf photo",
    );
  });
});

test.each([
  ["storeId", { storeError: "Rejected" }],
  ["storeName", { storeError: "Rejected" }],
  ["items.1.priceCents", {}],
  [null, { generalError: "Rejected" }],
])("a rejection of the field %s gives the errors %j", (field, expectedErrors) => {
  const rejection = createQueueError("invalid_input", "Rejected", field);

  expect(getReportErrors(TYPED_STORE, rejection)).toEqual(expectedErrors);
});
