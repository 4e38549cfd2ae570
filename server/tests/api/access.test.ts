import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import {
  createHunterOf,
  createReportItems,
  listIds,
  listItems,
  sendConfirmation,
} from "../support/actions";
import { createApiClient } from "../support/api-client";
import {
  createTestBottle,
  createTestSighting,
  createTestUser,
  uploadTestPhoto,
  type TestUser,
} from "../support/factories";
import { server } from "../support/test-server";

const PUBLIC_ROUTES = ["GET /health", "POST /auth/code", "POST /auth/verify"];

/** Every route that the app serves, whether or not it is in the OpenAPI file. */
function listRoutes() {
  const routes = server.app.routes.filter((route) => route.method !== "ALL");
  return [...new Set(routes.map((route) => `${route.method} ${route.path}`))];
}

async function listRoutesWithoutStatus(
  client: ReturnType<typeof createApiClient>,
  routes: string[],
  status: number,
) {
  const otherRoutes = [];
  for (const route of routes) {
    const [method = "", path = ""] = route.split(" ");
    const response = await client.sendRequest(method, path.replace(/:\w+/g, randomUUID()));
    if (response.status !== status) otherRoutes.push(route);
  }
  return otherRoutes;
}

test.each([
  ["no", undefined],
  ["an unknown", "unknown-token"],
])(
  "with %s token, every route but the public ones requires sign-in",
  async (_description, sessionToken) => {
    const client = createApiClient({ sessionToken });

    expect(await listRoutesWithoutStatus(client, listRoutes(), 401)).toEqual(PUBLIC_ROUTES);
  },
);

test("every moderation route rejects a hunter", async () => {
  const routes = listRoutes().filter((route) => route.includes("/moderation"));

  expect(routes).not.toEqual([]);
  expect(await listRoutesWithoutStatus(await createTestUser(), routes, 403)).toEqual([]);
});

describe("another user's data", () => {
  let owner: TestUser;
  let otherUser: TestUser;
  let ids: Record<string, string | undefined>;

  beforeEach(async () => {
    const bottle = await createTestBottle();
    owner = await createHunterOf([bottle], {
      email: "owner@example.com",
      home: { lat: 38.254321, lng: -85.75 },
    });
    otherUser = await createTestUser();
    const sighting = await createTestSighting({ bottle });
    await server.runJobs();
    await sendConfirmation(sighting, { user: owner, position: { lat: 38.251234, lng: -85.75 } });
    ids = {
      huntItem: (await listIds(owner, "/hunt-items"))[0],
      alert: (await listIds(owner, "/alerts"))[0],
      photo: (await uploadTestPhoto(owner)).body.id,
      sighting: (await createTestSighting({ reporter: owner })).id,
      confirmed: sighting.id,
    };
  });

  function interpolatePath(path: string) {
    return path.replace(/:(\w+)/, (_match, name) => ids[name] ?? "");
  }

  test.each([
    ["PATCH", "/hunt-items/:huntItem", 404, { status: "bagged" }],
    ["DELETE", "/hunt-items/:huntItem", 404, undefined],
    ["PATCH", "/alerts/:alert", 404, { isRead: true }],
    ["GET", "/photos/:photo", 404, undefined],
    ["GET", "/photos/:photo/image", 404, undefined],
    ["DELETE", "/photos/:photo", 404, undefined],
    ["PATCH", "/sightings/:sighting", 403, { priceCents: 100 }],
    ["DELETE", "/sightings/:sighting", 403, undefined],
  ])("%s %s gets status %i", async (method, path, expectedStatus, payload) => {
    expect((await otherUser.sendRequest(method, interpolatePath(path), payload)).status).toBe(
      expectedStatus,
    );
  });

  test("their photo cannot be reported", async () => {
    const report = {
      photoId: ids.photo,
      storeName: "Corner Cask",
      items: await createReportItems(1),
    };

    expect((await otherUser.post("/reports", report)).body.error.code).toBe("photo_not_found");
  });

  test.each(["/hunt-items", "/alerts", "/notifications?after=0", "/me/sightings"])(
    "%s lists none of it",
    async (path) => {
      expect(await listItems(otherUser, path)).toEqual([]);
    },
  );

  test.each([
    "/sightings",
    "/sightings/:sighting",
    "/sightings/:confirmed",
    "/leaderboard?scope=nearby",
  ])("%s names them without their e-mail, birth date or coordinates", async (path) => {
    const responseText = JSON.stringify((await otherUser.get(interpolatePath(path))).body);

    expect(responseText).toContain(owner.handle);
    expect(responseText).not.toMatch(/owner@|1988-04-17|38\.254321|38\.251234/);
  });
});
