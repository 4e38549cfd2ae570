import { fireEvent, screen } from "@testing-library/react-native";
import { addHours } from "date-fns/addHours";
import { notificationAsync } from "expo-haptics";
import { fakeApi } from "../support/fake-api";
import { fillField, pressButton } from "../support/interactions";
import { createSightingDetail } from "../support/sighting-factories";
import { renderSighting } from "../support/sighting-steps";

jest.mock("expo-haptics");

const CONFIRMATIONS_ROUTE = "POST /sightings/s1/confirmations";

describe("Confirm and Mark gone", () => {
  beforeEach(() => {
    const sighting = createSightingDetail({
      nextConfirmationAt: addHours(new Date(), 12).toISOString(),
    });
    fakeApi.respond(CONFIRMATIONS_ROUTE, { pointsEarned: 3, isDailyCapReached: false, sighting });
  });

  test.each([
    ["Confirm", "still_there"],
    ["Mark gone", "gone"],
  ])("%s sends a new fix", async (buttonName, kind) => {
    const { adapters } = await renderSighting();
    await screen.findByText("Still there?");
    jest
      .spyOn(adapters.location, "getPosition")
      .mockResolvedValue({ lat: 38.3, lng: -85.7, accuracyMeters: 10 });

    await pressButton(buttonName);

    expect(fakeApi.getRequests(CONFIRMATIONS_ROUTE)).toMatchObject([
      { body: { kind, lat: 38.3, lng: -85.7 } },
    ]);
  });

  test("shows the points in a toast", async () => {
    const { device } = await renderSighting();

    await pressButton("Confirm");

    expect(device.getState().toasts).toEqual(["Thanks! You earned 3 points."]);
  });

  test("plays a haptic", async () => {
    jest.mocked(notificationAsync).mockClear();
    await renderSighting();

    await pressButton("Confirm");

    expect(notificationAsync).toHaveBeenCalledWith("success");
  });

  test("shows the next allowed time without waiting for a refetch", async () => {
    await renderSighting();
    await screen.findByText("Still there?");
    fakeApi.stall("GET /sightings/s1");

    await pressButton("Confirm");

    expect(await screen.findByText("You can check this one again in 12 h.")).toBeOnTheScreen();
  });

  test("ignores both buttons while a confirmation is pending", async () => {
    fakeApi.stall(CONFIRMATIONS_ROUTE);
    await renderSighting();

    for (const name of ["Confirm", "Confirm", "Mark gone"]) await pressButton(name);

    expect(fakeApi.getRequests(CONFIRMATIONS_ROUTE)).toHaveLength(1);
  });

  test("asks for an undetermined location permission first", async () => {
    await renderSighting({}, { device: { locationPermission: "undetermined" } });

    await pressButton("Confirm");

    expect(fakeApi.getRequests(CONFIRMATIONS_ROUTE)).toHaveLength(1);
  });

  test.each([
    [{ locationPermission: "blocked" }, /^Allow location/],
    [{ locationPermission: "approximate" }, /^Turn on precise location/],
    [{ position: null }, /^We can't tell where you are/],
    [
      { position: { lat: 38.25, lng: -85.75, accuracyMeters: 3000 } },
      /^We can't tell where you are/,
    ],
  ] as const)("sends nothing with %j", async (device, expectedMessage) => {
    await renderSighting({}, { device });

    await pressButton("Confirm");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(fakeApi.getRequests(CONFIRMATIONS_ROUTE)).toEqual([]);
  });

  test("links to Settings when location is blocked", async () => {
    const { device } = await renderSighting({}, { device: { locationPermission: "blocked" } });
    await pressButton("Confirm");

    await pressButton("Settings");

    expect(device.getState().settingsOpenCount).toBe(1);
  });
});

describe("the flag sheet", () => {
  test("keeps the reason after a failure", async () => {
    fakeApi.disconnect("POST /sightings/s1/flags");
    await renderSighting();
    await pressButton("Flag");
    fireEvent.press(screen.getByRole("radio", { name: "Resale" }));

    await pressButton("Send flag");

    await screen.findByText(/^Can't reach Bluetick/);
    expect(screen.getByRole("radio", { name: "Resale" })).toBeChecked();
  });

  test("offers no second flag", async () => {
    await renderSighting({ hasFlagged: true });

    await pressButton("Flag");

    expect(screen.getByText("You already flagged this sighting.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send flag" })).toBeNull();
  });

  test("offers no block of a former hunter", async () => {
    await renderSighting({ reporterId: null, reporterHandle: "former hunter", photo: null });

    await pressButton("Flag");

    expect(screen.queryByRole("button", { name: /^Block/ })).toBeNull();
  });
});

describe("the user's own sighting", () => {
  test("offers neither Confirm, Mark gone nor Flag", async () => {
    await renderSighting({ isOwn: true });

    await screen.findByText("Your report");
    expect(screen.queryByRole("button", { name: /^(Confirm|Mark gone|Flag)$/ })).toBeNull();
  });

  test.each([
    ["49,99", 4999],
    ["", null],
  ])("saves the price %j as %j", async (text, priceCents) => {
    fakeApi.respond("PATCH /sightings/s1", createSightingDetail({ priceCents }));
    await renderSighting({ isOwn: true });
    await pressButton("Change price");
    await fillField("Price in dollars", text);

    await pressButton("Save");

    expect(fakeApi.getRequests("PATCH /sightings/s1")).toMatchObject([{ body: { priceCents } }]);
  });

  test("rejects a price under $1", async () => {
    await renderSighting({ isOwn: true });
    await pressButton("Change price");
    await fillField("Price in dollars", "0.99");

    await pressButton("Save");

    expect(await screen.findByText("Enter a price from $1 to $100,000")).toBeOnTheScreen();
  });

  test("stays when the withdrawal is cancelled", async () => {
    await renderSighting({ isOwn: true });
    await pressButton("Withdraw");

    await pressButton("Keep it");

    expect(fakeApi.getRequests("DELETE /sightings/s1")).toEqual([]);
  });
});
