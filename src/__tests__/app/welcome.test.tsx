import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/render-app";
import { submitBirthDate } from "../support/sign-in-steps";

test("prefills no part of the birth date", async () => {
  await renderApp({ user: null });

  expect(await screen.findAllByDisplayValue("")).toHaveLength(3);
});

test.each(["/profile", "/sign-in", "/location-setup", "/no-such-route"])(
  "shows a visitor the age gate instead of %s",
  async (path) => {
    await renderApp({ user: null, path });

    expect(await screen.findByText("When were you born?")).toBeOnTheScreen();
  },
);

test.each([
  ["", "", "", "Enter the month you were born."],
  ["02", "30", "1988", "That date doesn't exist. Check the day."],
  ["01", "01", "2999", "That date is in the future."],
])("explains what is wrong with the date %s/%s/%s", async (month, day, year, expectedMessage) => {
  await renderApp({ user: null });

  await submitBirthDate(month, day, year);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

test("accepts a date that was corrected after an error", async () => {
  const { getPathname } = await renderApp({ user: null });
  await submitBirthDate("02", "30", "1988");

  await submitBirthDate("02", "29", "1988");

  expect(getPathname()).toBe("/sign-in");
});

describe("a visitor under 21", () => {
  const year = String(new Date().getFullYear() - 20);

  test("is blocked", async () => {
    await renderApp({ user: null });

    await submitBirthDate("01", "01", year);

    expect(await screen.findByText("You must be 21 or older")).toBeOnTheScreen();
  });

  test("leaves nothing in storage", async () => {
    await renderApp({ user: null });

    await submitBirthDate("01", "01", year);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
