import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { signInTestUser, type TestLogin } from "../../dev/test-logins";
import { insertTestStore, type TestStore } from "../../dev/test-stores";
import { insertBottle, type NewBottleRow } from "../../src/catalog/insert-bottles";
import type { Position } from "../../src/database/geography";
import type { ReportItem } from "../../src/schemas/report.schema";
import { createApiClient } from "./api-client";
import { CENTER } from "./positions";
import { server } from "./test-server";

/** A signed-in user, with `get`, `post` and the other request methods. */
export async function createTestUser({
  home = CENTER,
  ...login
}: Partial<TestLogin> & { home?: Position | null } = {}) {
  const { sessionToken, user } = await signInTestUser(server.context, {
    email: `${randomUUID()}@example.com`,
    ...(home && { homeLat: home.lat, homeLng: home.lng }),
    ...login,
  });
  return { ...user, sessionToken, ...createApiClient({ sessionToken }) };
}
export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createTestBottle(bottle: Partial<NewBottleRow> = {}) {
  return insertBottle(server.database, {
    source: "bundled",
    name: `Bourbon ${randomUUID()}`,
    brand: "Test",
    category: "bourbon",
    sizeMl: 750,
    ...bottle,
  });
}

export function createTestStore(store: Partial<TestStore> = {}) {
  return insertTestStore(server.context, { name: "Oak Street Spirits", ...CENTER, ...store });
}

export function createBlankImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: "tan" } });
}

interface PhotoFields extends Partial<Position> {
  id?: string;
  mode?: string;
  takenAt?: string;
  image?: Buffer;
}

/** Sends POST /photos and returns the response. */
export async function uploadTestPhoto(user: TestUser, { image, ...fields }: PhotoFields = {}) {
  const { id = randomUUID(), mode = "shelf", lat = CENTER.lat, lng = CENTER.lng } = fields;
  const takenAt = fields.takenAt ?? server.clock.now().toISOString();
  const form = new FormData();
  for (const [name, value] of Object.entries({ id, mode, lat, lng, takenAt }))
    form.set(name, String(value));
  const bytes = image ?? (await createBlankImage().jpeg().toBuffer());
  form.set("file", new File([new Uint8Array(bytes)], "photo.jpg"));
  return user.post("/photos", form);
}

/** Uploads a shelf photo at the store, sends POST /reports and returns the response. */
export async function submitTestReport(
  user: TestUser,
  {
    store,
    items,
    takenAt,
  }: { store: Position & { id: string }; items: ReportItem[]; takenAt?: string },
) {
  const photo = await uploadTestPhoto(user, { lat: store.lat, lng: store.lng, takenAt });
  return user.post("/reports", { photoId: photo.body.id, storeId: store.id, items });
}

interface SightingOptions extends Omit<ReportItem, "bottleId"> {
  reporter?: TestUser;
  bottle?: { id: string };
  store?: Position & { id: string };
  takenAt?: string;
}

/** Reports one bottle, and creates the reporter, bottle and store that are not given. */
export async function createTestSighting({
  reporter,
  bottle,
  store,
  takenAt,
  ...item
}: SightingOptions = {}) {
  reporter ??= await createTestUser();
  bottle ??= await createTestBottle();
  store ??= await createTestStore();
  const { body } = await submitTestReport(reporter, {
    store,
    takenAt,
    items: [{ bottleId: bottle.id, ...item }],
  });
  if (body.error) throw new Error(`POST /reports failed: ${JSON.stringify(body.error)}`);
  const id: string = body.items[0].sightingId;
  return { id, reporter, bottle, store };
}
