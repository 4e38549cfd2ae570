import { getCropBounds, getReadingOrder } from "@/lib/review/boxes";

describe("getReadingOrder", () => {
  test("reads the upper shelf before the lower one", () => {
    const detections = [
      { box: [0.1, 0.6, 0.2, 0.3] },
      { box: [0.6, 0.1, 0.2, 0.3] },
      { box: [0.2, 0.1, 0.2, 0.3] },
    ];

    expect(getReadingOrder(detections)).toEqual([2, 1, 0]);
  });

  test("reads a tilted shelf as one row", () => {
    const detections = [
      { box: [0.7, 0.1, 0.2, 0.3] },
      { box: [0.4, 0.2, 0.2, 0.3] },
      { box: [0.1, 0.3, 0.2, 0.3] },
    ];

    expect(getReadingOrder(detections)).toEqual([2, 1, 0]);
  });
});

describe("getCropBounds", () => {
  const SQUARE_PHOTO = { width: 1000, height: 1000 };

  test.each([
    ["centers and enlarges a box", [0.4, 0.4, 0.2, 0.2], [-1.5, -1.5, 4, 4]],
    ["stops at the photo's edge", [0, 0, 0.2, 0.2], [0, 0, 4, 4]],
    ["never shrinks the photo below the frame", [0, 0, 1, 1], [0, 0, 1, 1]],
  ])("%s", (_description, box, expectedBounds) => {
    expect(getCropBounds(SQUARE_PHOTO, box, { aspectRatio: 1, boxWidthRatio: 0.8 })).toEqual(
      expectedBounds.map((value) => expect.closeTo(value)),
    );
  });
});
