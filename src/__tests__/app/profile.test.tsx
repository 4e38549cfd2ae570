import { fireEvent, screen } from "@testing-library/react-native";

import { createPage, createSighting, createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { fillField, pressButton } from "../support/interactions";
import { advanceTime, renderApp } from "../support/render-app";

async function renderProfile(user = createUser(), isOnline = true) {
  fakeApi.respond("PATCH /me", ({ body }) => {
    const updatedUser = Object.assign({}, user, body);
    fakeApi.respond("GET /me", updatedUser);
    return updatedUser;
  });
  return renderApp({ path: "/profile", user, device: { isOnline } });
}

async function switchAlertsOff() {
  fireEvent(await screen.findByRole("switch", { name: "Alerts" }), "valueChange", false);
  await advanceTime(0);
}

beforeEach(() => fakeApi.respond("GET /me/sightings", createPage([])));

test("shows the user's points", async () => {
  await renderProfile(createUser({ points: 1260 }));

  expect(await screen.findByText("1,260 points")).toBeOnTheScreen();
});

test.each([
  ["hunter", 0],
  ["moderator", 1],
] as const)("gives a %s %i link to Moderation", async (role, expectedLinkCount) => {
  await renderProfile(createUser({ role }));
  await screen.findByText("Upload queue");

  expect(screen.queryAllByText("Moderation")).toHaveLength(expectedLinkCount);
});

describe("own reports", () => {
  test("invite the first report when there are none", async () => {
    const { getPathname } = await renderProfile();

    await pressButton(/^No reports yet/);

    expect(getPathname()).toBe("/report");
  });

  test.each([
    ["gone", null, "Gone"],
    ["hidden", "moderator", "Hidden"],
    ["hidden", "withdrawn", "Withdrawn"],
  ] as const)(
    "label status %s with hiddenReason %s as %s",
    async (status, hiddenReason, expectedLabel) => {
      fakeApi.respond("GET /me/sightings", createPage([createSighting({ status, hiddenReason })]));

      await renderApp({ path: "/profile/reports" });

      expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test("open Sighting detail", async () => {
    fakeApi.respond("GET /me/sightings", createPage([createSighting({ id: "42" })]));
    const { getPathname } = await renderProfile();

    await pressButton(/^Eagle Rare 10 Year/);

    expect(getPathname()).toBe("/sightings/42");
  });
});

describe("settings", () => {
  test("switch alerts off", async () => {
    await renderProfile();

    await switchAlertsOff();

    expect(fakeApi.getRequests("PATCH /me")[0]?.body).toEqual({ alertsOn: false });
  });

  test("revert a change that is made offline, and say why", async () => {
    await renderProfile(createUser(), false);

    await switchAlertsOff();

    expect(await screen.findByText(/^You're offline\. Try again/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Alerts" })).toBeChecked();
  });

  test("show the radius in the chosen units", async () => {
    await renderProfile();

    fireEvent.press(await screen.findByText("Kilometers"));
    await advanceTime(0);

    expect(await screen.findByText("16 km")).toBeOnTheScreen();
  });

  test("keep the theme after a restart", async () => {
    const { restartApp } = await renderProfile();

    fireEvent.press(await screen.findByText("Dark"));
    await restartApp("/profile");

    expect(await screen.findByRole("tab", { name: "Dark", selected: true })).toBeOnTheScreen();
  });

  test("move home to a ZIP code", async () => {
    fakeApi.respond("GET /zip-codes/02134", {
      lat: 42.35,
      lng: -71.13,
      city: "Allston",
      state: "MA",
    });
    await renderProfile();

    await pressButton(/^Home location/);
    await fillField("Home ZIP code", "02134");
    await pressButton("Save home");

    expect(fakeApi.getRequests("PATCH /me")[0]?.body).toEqual({ homeLat: 42.35, homeLng: -71.13 });
  });
});

test("removes a hunter from the blocked list", async () => {
  fakeApi.respond("GET /me/blocks", createPage([{ id: "42", handle: "flipper" }]));
  fakeApi.respond("DELETE /me/blocks/42", () => fakeApi.respond("GET /me/blocks", createPage([])));
  await renderApp({ path: "/profile/blocked" });

  await pressButton("Unblock flipper");

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

describe("Delete account", () => {
  beforeEach(async () => {
    await renderProfile();
    await pressButton("Delete account");
  });

  test("does nothing without confirmation", async () => {
    await pressButton("Keep my account");

    expect(fakeApi.getRequests("DELETE /me")).toEqual([]);
  });

  test("returns to the age gate", async () => {
    fakeApi.respond("DELETE /me");

    await pressButton("Delete my account");

    expect(await screen.findByText("When were you born?")).toBeOnTheScreen();
  });

  test("shows a failure in the dialog", async () => {
    fakeApi.disconnect("DELETE /me");

    await pressButton("Delete my account");

    expect(await screen.findByText(/^Can't reach Bluetick/)).toBeOnTheScreen();
  });
});
