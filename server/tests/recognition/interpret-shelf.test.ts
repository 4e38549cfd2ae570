import { expect, test } from "vitest";
import { interpretShelf } from "../../src/recognition/interpret-shelf";
import { createLabel, createLine, IMAGE_SIZE, TEST_INDEX } from "./factories";

function createTag(name: string, price: string, x = 500) {
  return [
    createLine(name, { x, y: 620, height: 14 }),
    createLine(price, { x, y: 650, height: 30 }),
  ];
}

function interpretLines(...lineGroups: ReturnType<typeof createLabel>[]) {
  return interpretShelf(TEST_INDEX, lineGroups.flat(), IMAGE_SIZE).map((detection) => ({
    ...detection,
    id: detection.candidateIds[0],
  }));
}

test("reports several facings as one detection, with the price of any of them", () => {
  const detections = interpretLines(
    createLabel(["BULLEIT", "BOURBON"], { x: 200 }),
    createLabel(["BULLEIT", "BOURBON"]),
    createTag("", "$29.99"),
  );

  expect(detections).toMatchObject([{ id: "Bulleit Bourbon", priceCents: 2999 }]);
});

test("gives a facing without a legible size the size of another", () => {
  const detections = interpretLines(
    createLabel(["Maker's Mark", "BOURBON", "90 PROOF"], { x: 200 }),
    createLabel(["Maker's Mark", "1.75 LITERS"]),
  );

  expect(detections).toMatchObject([{ id: "Maker's Mark 1.75 L" }]);
});

test("keeps two sizes apart when their prices differ", () => {
  const detections = interpretLines(
    createLabel(["Maker's Mark", "BOURBON", "90 PROOF"], { x: 200 }),
    createTag("", "$26.99", 200),
    createLabel(["Maker's Mark", "1.75 LITERS"]),
    createTag("", "$54.99"),
  );

  expect(detections).toMatchObject([
    { id: "Maker's Mark", priceCents: 2699 },
    { id: "Maker's Mark 1.75 L", priceCents: 5499 },
  ]);
});

test("keeps neighboring siblings apart", () => {
  const detections = interpretLines(
    createLabel(["WELLER", "ANTIQUE 107"], { x: 350 }),
    createLabel(["WELLER", "SPECIAL RESERVE"]),
  );

  expect(detections.map(({ id }) => id).sort()).toEqual([
    "Weller Antique 107",
    "Weller Special Reserve",
  ]);
});

test("takes a facing that shows only its brand for the sibling beside it", () => {
  const detections = interpretLines(
    createLabel(["WELLER", "ANTIQUE 107"], { x: 350 }),
    createLabel(["WELLER"]),
  );

  expect(detections).toMatchObject([{ id: "Weller Antique 107" }]);
});

test("lets the tag's text decide between siblings", () => {
  const detections = interpretLines(
    createLabel(["WELLER"]),
    createTag("WELLER FULL PROOF", "$59.99"),
  );

  expect(detections).toMatchObject([{ id: "Weller Full Proof", priceCents: 5999 }]);
});

test("reports a product that only its tag names", () => {
  expect(interpretLines(createTag("BULLEIT RYE", "$31.99"))).toMatchObject([
    { id: "Bulleit Rye", priceCents: 3199 },
  ]);
});

test("does not price a bottle from a tag that names another brand", () => {
  const detections = interpretLines(
    createLabel(["Maker's Mark"]),
    createTag("BULLEIT RYE", "$31.99"),
  );

  expect(detections.find(({ id }) => id === "Maker's Mark")?.priceCents).toBeNull();
});

test("reports a legible spirit that is not in the catalog, with its price", () => {
  const detections = interpretLines(createLabel(["COPPER HERON", "GIN"]), createTag("", "$24.99"));

  expect(detections).toMatchObject([
    { label: "Copper Heron Gin", candidateIds: [], confidence: 0, priceCents: 2499 },
  ]);
});

test("ignores signs and wine", () => {
  const detections = interpretLines(
    createLabel(["RESTROOMS"], { x: 200 }),
    createLabel(["HERON", "MERLOT"]),
  );

  expect(detections).toEqual([]);
});
