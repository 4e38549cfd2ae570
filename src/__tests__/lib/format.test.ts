import {
  formatCount,
  formatDistance,
  formatPrice,
  formatRadius,
  formatRelativeTime,
  formatRoundedPrice,
  formatShortPrice,
  joinDetails,
} from "@/lib/format";

test("formats a price with cents and a thousands separator", () => {
  expect(formatPrice(129900)).toBe("$1,299.00");
});

test.each([
  [4500, "$45"],
  [4499, "$44.99"],
])("formats %i cents as the short price %s", (priceCents, expectedText) => {
  expect(formatShortPrice(priceCents)).toBe(expectedText);
});

test("rounds a price to the nearest dollar", () => {
  expect(formatRoundedPrice(4499)).toBe("$45");
});

test.each([
  [0, "mi", "10 ft"],
  [18, "mi", "60 ft"],
  [159, "mi", "520 ft"],
  [160, "mi", "0.1 mi"],
  [1931, "mi", "1.2 mi"],
  [16_050, "mi", "10 mi"],
  [18, "km", "20 m"],
  [949, "km", "950 m"],
  [950, "km", "1.0 km"],
  [1_234_000, "km", "1,234 km"],
] as const)("formats %i meters in %s as %s", (distanceMeters, units, expectedText) => {
  expect(formatDistance(distanceMeters, units)).toBe(expectedText);
});

test.each([
  ["mi", "10 mi"],
  ["km", "16 km"],
] as const)("formats a 10-mile radius in %s as %s", (units, expectedText) => {
  expect(formatRadius(10, units)).toBe(expectedText);
});

test.each([
  ["2027-03-01T12:05:00", "just now"],
  ["2027-03-01T11:59:01", "just now"],
  ["2027-03-01T11:59:00", "1 min ago"],
  ["2027-03-01T11:00:01", "59 min ago"],
  ["2027-03-01T11:00:00", "1 h ago"],
  ["2027-02-28T12:00:00", "1 day ago"],
  ["2027-01-30T12:00:00", "30 days ago"],
  ["2027-01-29T12:00:00", "Jan 29"],
])("formats %s as %s at noon on 1 March 2027", (time, expectedText) => {
  expect(formatRelativeTime(time, new Date("2027-03-01T12:00:00"))).toBe(expectedText);
});

test.each([
  [0, "0 bottles"],
  [1, "1 bottle"],
  [1200, "1,200 bottles"],
])("formats a count of %i as %s", (count, expectedText) => {
  expect(formatCount(count, "bottle")).toBe(expectedText);
});

test("omits absent parts when joining details", () => {
  expect(joinDetails(["Rye", null, false, "750 mL"])).toBe("Rye · 750 mL");
});
