import { fireEvent, screen } from "@testing-library/react-native";

import type { FakeDeviceState } from "../../../dev/adapters/fake-device";
import { createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { fillField, pressButton } from "../support/interactions";
import { renderApp } from "../support/render-app";

const ALLSTON = { lat: 42.35, lng: -71.13, city: "Allston", state: "MA" };

async function answerLocationPrompt(device: Partial<FakeDeviceState>) {
  const app = await renderApp({
    user: createUser({ homeLat: null, homeLng: null, homeAreaName: null }),
    device: { locationPermission: "undetermined", ...device },
  });
  await pressButton("Use my location");
  return app;
}

test("sets home from the position, with a radius of 10 miles", async () => {
  await answerLocationPrompt({ position: { lat: 36.16, lng: -86.78, accuracyMeters: 10 } });

  await pressButton("Start hunting");

  expect(fakeApi.getRequests("PATCH /me")[0]?.body).toEqual({
    homeLat: 36.16,
    homeLng: -86.78,
    radiusMi: 10,
  });
});

test.each([
  ["a drag", "slidingComplete"],
  ["a screen reader", "valueChange"],
])("saves the radius that %s sets", async (_source, eventName) => {
  await answerLocationPrompt({});

  fireEvent(await screen.findByLabelText("Alert radius"), eventName, 25);
  await pressButton("Start hunting");

  expect(fakeApi.getRequests("PATCH /me")).toMatchObject([{ body: { radiusMi: 25 } }]);
});

test("shows a failed save", async () => {
  fakeApi.disconnect("PATCH /me");
  await answerLocationPrompt({});

  await pressButton("Start hunting");

  expect(await screen.findByText(/^Can't reach Bluetick/)).toBeOnTheScreen();
});

test("asks for a manual home when there is no fix", async () => {
  await answerLocationPrompt({ position: null });

  expect(await screen.findByText(/^We couldn't find where you are/)).toBeOnTheScreen();
});

test("links to Settings when the permission is blocked", async () => {
  const { device } = await answerLocationPrompt({ permissionAnswer: "blocked" });

  await pressButton("Settings");

  expect(device.getState().settingsOpenCount).toBe(1);
});

describe("with the permission denied", () => {
  beforeEach(() => answerLocationPrompt({ permissionAnswer: "denied" }));

  test("cannot continue without a home", async () => {
    expect(await screen.findByRole("button", { name: "Start hunting" })).toBeDisabled();
  });

  test.each(["02134", "40202-1234"])("sets home from the ZIP code %s", async (zipCode) => {
    fakeApi.respond(`GET /zip-codes/${zipCode}`, ALLSTON);

    await fillField("Home ZIP code", zipCode);
    await pressButton("Start hunting");

    expect(fakeApi.getRequests("PATCH /me")).toMatchObject([
      { body: { homeLat: 42.35, homeLng: -71.13 } },
    ]);
  });

  test("says that a ZIP code is unknown", async () => {
    fakeApi.reject("GET /zip-codes/00000", 404, {
      code: "zip_code_not_found",
      message: "We don't know that ZIP code.",
    });

    await fillField("Home ZIP code", "00000");

    expect(await screen.findByText("We don't know that ZIP code.")).toBeOnTheScreen();
  });

  test("clears the home when its ZIP code is edited", async () => {
    fakeApi.respond("GET /zip-codes/02134", ALLSTON);
    await fillField("Home ZIP code", "02134");

    await fillField("Home ZIP code", "0213");

    expect(screen.getByRole("button", { name: "Start hunting" })).toBeDisabled();
  });
});
