import { formatBirthDate, isOfLegalAge, validateBirthDate } from "@/lib/auth/birth-date";

// A time without an offset is in the device's time zone.

describe("isOfLegalAge", () => {
  test.each([
    ["2027-01-09T20:00", false],
    ["2027-01-09T23:59", false],
    ["2027-01-10T00:00", true],
  ])("for a birth on 2006-01-10, at local time %s, is %s", (localTime, expected) => {
    const fields = { month: "01", day: "10", year: "2006" };

    expect(isOfLegalAge(fields, new Date(localTime))).toBe(expected);
  });

  test.each([
    ["2025-02-28T12:00", false],
    ["2025-03-01T12:00", true],
  ])("for a birth on 2004-02-29, at local time %s, is %s", (localTime, expected) => {
    const fields = { month: "2", day: "29", year: "2004" };

    expect(isOfLegalAge(fields, new Date(localTime))).toBe(expected);
  });
});

describe("validateBirthDate", () => {
  const now = new Date("2027-01-09T12:00");

  test.each([
    ["", "17", "1988", "month"],
    ["0", "17", "1988", "month"],
    ["13", "17", "1988", "month"],
    ["4", "", "1988", "day"],
    ["4", "31", "1988", "day"],
    ["2", "29", "1989", "day"],
    ["4", "17", "", "year"],
    ["4", "17", "88", "year"],
    ["1", "10", "2027", "year"],
  ])("rejects %s/%s/%s at the %s field", (month, day, year, expectedField) => {
    expect(validateBirthDate({ month, day, year }, now)?.field).toBe(expectedField);
  });

  test("accepts 29 February of a leap year", () => {
    expect(validateBirthDate({ month: "2", day: "29", year: "1988" }, now)).toBeUndefined();
  });
});

test("formatBirthDate pads the month and the day", () => {
  expect(formatBirthDate({ month: "4", day: "7", year: "1988" })).toBe("1988-04-07");
});
