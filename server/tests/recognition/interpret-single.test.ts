import { expect, test } from "vitest";
import { interpretSingle } from "../../src/recognition/interpret-single";
import { createBarcodeLine, createLabel, createLine, IMAGE_SIZE, TEST_INDEX } from "./factories";

function interpretLines(lines: ReturnType<typeof createLabel>) {
  return interpretSingle(TEST_INDEX, lines, IMAGE_SIZE);
}

test.each([
  ["1.75 LITERS", "Maker's Mark 1.75 L"],
  ["375ML", "Maker's Mark"],
  ["HANDLE WITH CARE", "Maker's Mark"],
  ["BOURBON", "Maker's Mark"],
])("offers one size of each product for a label with %j", (text, expectedId) => {
  const [detection] = interpretLines(createLabel(["Maker's Mark", text]));

  expect(detection?.candidateIds).toEqual([expectedId, "Maker's Mark 46"]);
});

test("prefers the label in the middle to one at the edge", () => {
  const lines = [...createLabel(["Maker's Mark"], { x: 60 }), ...createLabel(["BULLEIT"])];

  expect(interpretLines(lines)).toMatchObject([{ brand: "Bulleit" }]);
});

test("prefers the label in the middle to a neighbor's barcode at the edge", () => {
  const lines = [
    ...createLabel(["BULLEIT", "BOURBON"]),
    createBarcodeLine("0012345678905", { x: 40 }),
  ];

  expect(interpretLines(lines)).toMatchObject([{ brand: "Bulleit" }]);
});

test("takes the price below the bottle, not its neighbor's", () => {
  const lines = [
    ...createLabel(["BULLEIT", "BOURBON"]),
    createLine("$19.99", { x: 150, y: 700 }),
    createLine("$29.99", { y: 700 }),
  ];

  expect(interpretLines(lines)).toMatchObject([{ priceCents: 2999 }]);
});

test("returns the text and proof of a label that is not in the catalog", () => {
  const lines = createLabel(["COPPER HERON", "GIN", "94 PROOF"]);

  expect(interpretLines(lines)).toMatchObject([
    { label: "Copper Heron Gin", proof: 94, brand: null, candidateIds: [] },
  ]);
});

test("returns an unknown brand that resembles a boilerplate word", () => {
  expect(interpretLines(createLabel(["TEQUILERO", "MEZCAL"]))).toMatchObject([
    { label: "Tequilero Mezcal" },
  ]);
});

test("keeps the box inside the image", () => {
  const [detection] = interpretLines([createLine("BULLEIT", { length: 1000 })]);

  expect(detection?.box).toEqual([0, 0, 1, 1]);
});
