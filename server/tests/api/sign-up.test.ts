import { expect, test } from "vitest";
import { signInByEmail } from "../support/actions";
import { createTestUser } from "../support/factories";
import { server } from "../support/test-server";

const EMAIL = "hunter@example.com";
const NEW_USER = { handle: "neat_pour", birthDate: "1988-04-17", timeZone: "America/Los_Angeles" };

test("turns the sign-up session into a full one", async () => {
  const client = await signInByEmail(EMAIL);

  await client.post("/me", NEW_USER);

  server.clock.advanceTime({ days: 30 });
  expect((await client.get("/me")).body).toMatchObject({
    email: EMAIL,
    handle: "neat_pour",
    birthDate: "1988-04-17",
    role: "hunter",
    radiusMi: 10,
    points: 0,
  });
});

test("lets a sign-up session call nothing else", async () => {
  const client = await signInByEmail(EMAIL);

  expect((await client.get("/bottles")).status).toBe(401);
});

test.each([
  [899, 201],
  [900, 401],
])("after %i seconds, a sign-up session gets status %i", async (seconds, expectedStatus) => {
  const client = await signInByEmail(EMAIL);
  server.clock.advanceTime({ seconds });

  expect((await client.post("/me", NEW_USER)).status).toBe(expectedStatus);
});

test("returns the same account when sign-up is repeated", async () => {
  const client = await signInByEmail(EMAIL);
  const first = await client.post("/me", NEW_USER);

  expect((await client.post("/me", NEW_USER)).body.id).toBe(first.body.id);
});

test.each([
  ["2006-01-10", "2027-01-09T23:59:59-08:00", "under_age"],
  ["2006-01-10", "2027-01-10T00:00:00-08:00", undefined],
  ["2008-02-29", "2029-02-28T12:00:00-08:00", "under_age"],
  ["2008-02-29", "2029-03-01T00:00:00-08:00", undefined],
  ["9999-01-01", "2027-01-10T00:00:00-08:00", "under_age"],
  ["1990-02-30", "2027-01-10T00:00:00-08:00", "invalid_input"],
])("born %s, at %s, gives the error %s", async (birthDate, time, expectedCode) => {
  server.clock.setTime(time);
  const client = await signInByEmail(EMAIL);

  const response = await client.post("/me", { ...NEW_USER, birthDate });

  expect(response.body.error?.code).toBe(expectedCode);
});

test.each(["users", "sessions", "signInCodes"] as const)(
  "keeps no %s row for someone under 21",
  async (table) => {
    const client = await signInByEmail(EMAIL);

    await client.post("/me", { ...NEW_USER, birthDate: "2007-01-01" });

    expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);

test.each([
  ["ab", "invalid_input"],
  ["abc", undefined],
  ["a".repeat(20), undefined],
  ["a".repeat(21), "invalid_input"],
  ["neat pour", "invalid_input"],
  ["HIGH_RYE", "handle_taken"],
  ["Former_Hunter", "handle_taken"],
  ["blocked_hunter", "handle_taken"],
])("the handle %s gives the error %s", async (handle, expectedCode) => {
  await createTestUser({ handle: "high_rye" });
  const client = await signInByEmail(EMAIL);

  expect((await client.post("/me", { ...NEW_USER, handle })).body.error?.code).toBe(expectedCode);
});

test("accepts another handle after a taken one", async () => {
  await createTestUser({ handle: "high_rye" });
  const client = await signInByEmail(EMAIL);
  await client.post("/me", { ...NEW_USER, handle: "high_rye" });

  expect((await client.post("/me", NEW_USER)).status).toBe(201);
});
