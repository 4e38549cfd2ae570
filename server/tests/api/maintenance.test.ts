import { expect, test } from "vitest";
import { deleteExpiredData } from "../../src/services/maintenance.service";
import { requestCode, signInByEmail } from "../support/actions";
import { createTestUser } from "../support/factories";
import { CENTER } from "../support/positions";
import { server } from "../support/test-server";

test.each([
  [{ days: 7 }, 38.25],
  [{ days: 7, seconds: 1 }, null],
])("after %o, the stored last latitude is %s", async (age, lastLat) => {
  await (await createTestUser()).put("/me/location", CENTER);
  server.clock.advanceTime(age);

  await deleteExpiredData(server.context);

  expect(await server.database.selectFrom("users").select("lastLat").execute()).toEqual([
    { lastLat },
  ]);
});

test.each([
  [599, "signInCodes", 1, requestCode],
  [600, "signInCodes", 0, requestCode],
  [899, "sessions", 1, signInByEmail],
  [900, "sessions", 0, signInByEmail],
] as const)(
  "%i seconds into an unfinished sign-up, %s has %i rows",
  async (seconds, table, expectedCount, startSignUp) => {
    await startSignUp("hunter@example.com");
    server.clock.advanceTime({ seconds });

    await deleteExpiredData(server.context);

    expect(await server.database.selectFrom(table).selectAll().execute()).toHaveLength(
      expectedCount,
    );
  },
);
