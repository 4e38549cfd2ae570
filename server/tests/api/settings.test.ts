import { beforeEach, describe, expect, test } from "vitest";
import { seedZipCodes } from "../../src/seeds/seed-zip-codes";
import { createTestUser, type TestUser } from "../support/factories";
import { server } from "../support/test-server";

function getUserRow(user: TestUser) {
  return server.database
    .selectFrom("users")
    .selectAll()
    .where("id", "=", user.id)
    .executeTakeFirstOrThrow();
}

test.each([
  [0, 400],
  [1, 200],
  [50, 200],
  [51, 400],
])("a radius of %i miles gets status %i", async (radiusMi, expectedStatus) => {
  const user = await createTestUser();

  expect((await user.patch("/me", { radiusMi })).status).toBe(expectedStatus);
});

test("changes only the settings that are sent", async () => {
  const user = await createTestUser({ radiusMi: 25 });

  const response = await user.patch("/me", { units: "km" });

  expect(response.body).toMatchObject({ units: "km", radiusMi: 25, homeLat: 38.25 });
});

test("ignores a role or points among the settings", async () => {
  const user = await createTestUser();

  await user.patch("/me", { role: "moderator", points: 500, units: "km" });

  expect((await user.get("/me")).body).toMatchObject({ role: "hunter", points: 0 });
});

test("rejects a home latitude without a longitude", async () => {
  const user = await createTestUser();

  expect((await user.patch("/me", { homeLat: 40 })).status).toBe(400);
});

test("rounds the last location to about 1 km", async () => {
  const user = await createTestUser();

  await user.put("/me/location", { lat: 38.25274, lng: -85.75851 });

  expect(await getUserRow(user)).toMatchObject({ lastLat: 38.25, lastLng: -85.76 });
});

describe("push tokens", () => {
  test("registers a token with the push sender", async () => {
    await (await createTestUser()).put("/me/push-token", { token: "ios:abc" });

    expect(server.pushSender.tokens).toEqual(["ios:abc"]);
  });

  test("takes a token from its previous account", async () => {
    const previousUser = await createTestUser();
    await previousUser.put("/me/push-token", { token: "ios:abc" });

    await (await createTestUser()).put("/me/push-token", { token: "ios:abc" });

    expect((await getUserRow(previousUser)).pushToken).toBeNull();
  });

  test("removes the token at sign-out", async () => {
    const user = await createTestUser();
    await user.put("/me/push-token", { token: "ios:abc" });

    await user.delete("/auth/session");

    expect((await getUserRow(user)).pushToken).toBeNull();
  });
});

describe("ZIP codes", () => {
  beforeEach(async () => {
    await seedZipCodes(server.database);
  });

  test.each([
    ["02134", { city: "Allston", state: "MA" }],
    ["40202-1234", { city: "Louisville", state: "KY" }],
    ["00901", { state: "PR" }],
    ["00000", { error: { code: "zip_code_not_found" } }],
  ])("looks up %s", async (zipCode, expectedBody) => {
    const user = await createTestUser();

    expect((await user.get(`/zip-codes/${zipCode}`)).body).toMatchObject(expectedBody);
  });

  test("names the town nearest the home", async () => {
    expect((await createTestUser()).homeAreaName).toBe("Louisville, KY");
  });
});
