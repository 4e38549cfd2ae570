import { screen } from "@testing-library/react-native";
import type { FlaggedSighting, Hunter } from "@/lib/api/generated";
import { createPage, createSighting, createUser } from "../support/factories";
import { fakeApi } from "../support/fake-api";
import { pressButton, pressControl } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { createFlaggedSighting } from "../support/sighting-factories";

const FLAG = createFlaggedSighting({
  sighting: createSighting({ id: "sighting-1", reporterId: "user-1" }),
});
const HIDE_ROUTE = "POST /moderation/sightings/sighting-1/hide";
const DISMISS_ROUTE = "POST /moderation/sightings/sighting-1/dismiss";
const SUSPEND_ROUTE = "PUT /moderation/suspensions/user-1";
const REINSTATE_ROUTE = "DELETE /moderation/suspensions/user-1";
const SERVER_ERROR = { code: "internal_error", message: "Something went wrong." } as const;

function renderFlags(flags: FlaggedSighting[]) {
  fakeApi.respond("GET /moderation/flags", createPage(flags));
  return renderApp({ path: "/moderation", user: createUser({ role: "moderator" }) });
}

async function renderSuspensions(hunters: Hunter[]) {
  fakeApi.respond("GET /moderation/suspensions", createPage(hunters));
  await renderFlags([]);
  await pressControl("tab", "Suspended");
}

test.each(["/moderation", "/moderation/merge"])("redirects a hunter from %s", async (path) => {
  const { getPathname } = await renderApp({ path, user: createUser({ role: "hunter" }) });

  await screen.findByText("@wheated_hunter");

  expect(getPathname()).toBe("/profile");
});

describe("a flagged sighting", () => {
  test("shows its photo", async () => {
    await renderFlags([FLAG]);

    expect(await screen.findByLabelText("Photo of Eagle Rare 10 Year")).toBeOnTheScreen();
  });

  test("counts the flags of each reason", async () => {
    await renderFlags([createFlaggedSighting({ reasons: ["fake", "resale", "fake"] })]);

    expect(await screen.findByText("Fake ×2")).toBeOnTheScreen();
    expect(screen.getByText("Resale")).toBeOnTheScreen();
  });

  test("says when its flags have hidden it", async () => {
    const sighting = createSighting({ status: "hidden", hiddenReason: "flags" });
    await renderFlags([createFlaggedSighting({ sighting })]);

    expect(await screen.findByText("Hidden until reviewed")).toBeOnTheScreen();
  });

  test("opens its detail screen", async () => {
    const { getPathname } = await renderFlags([FLAG]);

    await pressButton(/\$44\.99 at Oak Street Spirits/);

    expect(getPathname()).toBe("/sightings/sighting-1");
  });
});

describe("Hide", () => {
  test("removes the sighting from the list once confirmed", async () => {
    fakeApi.respond(HIDE_ROUTE, () => fakeApi.respond("GET /moderation/flags", createPage([])));
    await renderFlags([FLAG]);

    await pressButton("Hide Eagle Rare 10 Year");
    await pressButton("Hide sighting");

    expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
  });

  test("sends nothing when cancelled", async () => {
    await renderFlags([FLAG]);

    await pressButton("Hide Eagle Rare 10 Year");
    await pressButton("Cancel");

    expect(fakeApi.getRequests(HIDE_ROUTE)).toHaveLength(0);
  });

  test("is sent once when confirmed twice", async () => {
    fakeApi.stall(HIDE_ROUTE);
    await renderFlags([FLAG]);
    await pressButton("Hide Eagle Rare 10 Year");

    await pressButton("Hide sighting");
    await pressButton("Hide sighting");

    expect(fakeApi.getRequests(HIDE_ROUTE)).toHaveLength(1);
  });

  test("shows a failure in the dialog", async () => {
    fakeApi.reject(HIDE_ROUTE, 500, SERVER_ERROR);
    await renderFlags([FLAG]);

    await pressButton("Hide Eagle Rare 10 Year");
    await pressButton("Hide sighting");

    expect(await screen.findByText("Something went wrong.")).toBeOnTheScreen();
  });
});

describe("Dismiss", () => {
  test("removes the sighting from the list", async () => {
    fakeApi.respond(DISMISS_ROUTE, () => fakeApi.respond("GET /moderation/flags", createPage([])));
    await renderFlags([FLAG]);

    await pressButton("Dismiss flags on Eagle Rare 10 Year");

    expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
  });

  test("shows a failure on the card", async () => {
    fakeApi.reject(DISMISS_ROUTE, 500, SERVER_ERROR);
    await renderFlags([FLAG]);

    await pressButton("Dismiss flags on Eagle Rare 10 Year");

    expect(await screen.findByText("Something went wrong.")).toBeOnTheScreen();
  });
});

describe("Suspend", () => {
  test("suspends the reporter once confirmed", async () => {
    fakeApi.respond(SUSPEND_ROUTE);
    const { device } = await renderFlags([FLAG]);

    await pressButton("Suspend rickhouse_7");
    await pressButton("Suspend hunter");

    expect(device.getState().toasts).toEqual(["@rickhouse_7 is suspended"]);
  });

  test.each([
    ["a suspended reporter", { isReporterSuspended: true }],
    ["a deleted reporter", { sighting: createSighting({ reporterId: null }) }],
    ["the moderator's own sighting", { sighting: createSighting({ isOwn: true }) }],
  ])("is not offered for %s", async (_, overrides) => {
    await renderFlags([createFlaggedSighting(overrides)]);
    await screen.findByText("Eagle Rare 10 Year");

    expect(screen.queryByRole("button", { name: /^Suspend/ })).toBeNull();
  });
});

describe("Reinstate", () => {
  const HUNTER = { id: "user-1", handle: "rickhouse_7" };

  test("removes the hunter from the suspended list", async () => {
    fakeApi.respond(REINSTATE_ROUTE, () =>
      fakeApi.respond("GET /moderation/suspensions", createPage([])),
    );
    await renderSuspensions([HUNTER]);

    await pressButton("Reinstate rickhouse_7");

    expect(await screen.findByText("Nobody is suspended")).toBeOnTheScreen();
  });

  test("shows a failure under the hunter", async () => {
    fakeApi.reject(REINSTATE_ROUTE, 500, SERVER_ERROR);
    await renderSuspensions([HUNTER]);

    await pressButton("Reinstate rickhouse_7");

    expect(await screen.findByText("Something went wrong.")).toBeOnTheScreen();
  });
});
