import { readdir } from "node:fs/promises";
import type { Position } from "../../src/database/geography";
import { createApiClient } from "./api-client";
import { createTestBottle, createTestUser, type TestUser } from "./factories";
import { CENTER } from "./positions";
import { server } from "./test-server";

interface Row {
  id: string;
}

export function repeatConcurrently<Result>(
  count: number,
  createResult: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => createResult(index)));
}

export async function requestCode(email: string) {
  await createApiClient().post("/auth/code", { email });
  return server.mails.at(-1)?.text.match(/\d{6}/)?.[0] ?? "";
}

export function verifyCode(email: string, code: string) {
  return createApiClient().post("/auth/verify", { email, code });
}

/** Verifies the e-mail and returns a client with the resulting session. */
export async function signInByEmail(email: string) {
  const { body } = await verifyCode(email, await requestCode(email));
  return createApiClient({ sessionToken: body.sessionToken });
}

export async function createHunterOf(
  bottles: Row[],
  options?: Parameters<typeof createTestUser>[0],
) {
  const hunter = await createTestUser(options);
  for (const bottle of bottles) await hunter.post("/hunt-items", { bottleId: bottle.id });
  return hunter;
}

export function createModerator() {
  return createTestUser({ role: "moderator" });
}

/** Report items for `count` new bottles. */
export function createReportItems(count: number) {
  return repeatConcurrently(count, async () => ({ bottleId: (await createTestBottle()).id }));
}

export async function sendConfirmation(
  sighting: Row,
  {
    user,
    kind = "still_there",
    position = CENTER,
  }: { user?: TestUser; kind?: string; position?: Position } = {},
) {
  user ??= await createTestUser();
  return user.post(`/sightings/${sighting.id}/confirmations`, { kind, ...position });
}

export function sendFlags(sighting: Row, flagCount: number, reason = "fake") {
  return repeatConcurrently(flagCount, async () =>
    (await createTestUser()).post(`/sightings/${sighting.id}/flags`, { reason }),
  );
}

export async function moderateSighting(sighting: Row, decision: "hide" | "dismiss") {
  return (await createModerator()).post(`/moderation/sightings/${sighting.id}/${decision}`);
}

export async function mergeTestBottles(source: Row, target: Row) {
  return (await createModerator()).post("/moderation/merges", {
    sourceId: source.id,
    targetId: target.id,
  });
}

export async function getSighting(user: TestUser, sighting: Row) {
  return (await user.get(`/sightings/${sighting.id}`)).body;
}

export async function getPoints(user: TestUser) {
  return (await user.get("/me")).body.points;
}

export async function listItems(user: TestUser, path: string) {
  return (await user.get(path)).body.items;
}

export async function listIds(user: TestUser, path: string) {
  const items: Row[] = await listItems(user, path);
  return items.map((item) => item.id);
}

export async function listPhotoFiles() {
  const paths = await readdir(server.photoDirectory, { recursive: true });
  return paths.filter((path) => path.endsWith(".jpg"));
}
