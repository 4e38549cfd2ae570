import { differenceInHours } from "date-fns/differenceInHours";
import type { Context } from "../../src/context";
import { getBoundingBox, METERS_PER_MILE, type Position } from "../../src/database/geography";
import { markAlertsRead } from "../../src/services/alert.service";
import { createBottle } from "../../src/services/bottle-creation.service";
import { addHuntItem } from "../../src/services/hunt-item.service";
import { getShelfBottle } from "../sample-photos";
import type { TestLogin } from "../test-logins";
import { insertTestStore } from "../test-stores";
import {
  DEMO_CENTER,
  DEMO_HANDLES,
  DEMO_HUNT_ITEMS,
  DEMO_STORES,
  DUPLICATE_BOTTLE,
  MAIN_HANDLE,
} from "./demo-data";
import { getDemoLogin, getDemoViewer } from "./demo-users";
import { DEMO_VISITS } from "./demo-visits";
import { replayVisit, rewindClock } from "./replay-visit";

const PLACE_ID_PREFIX = `demo:${DEMO_CENTER.lat},${DEMO_CENTER.lng}:`;
const ACCOUNT_AGE_HOURS = 1200;
const READ_ALERT_AGE_HOURS = 24;
const MAX_DEMO_IDLE_HOURS = 48;

type DemoStore = Position & { id: string; name: string };

function listDemoStores({ database }: Context): Promise<DemoStore[]> {
  return database
    .selectFrom("stores")
    .select(["id", "name", "lat", "lng"])
    .where("placeId", "like", `${PLACE_ID_PREFIX}%`)
    .orderBy("placeId")
    .execute();
}

async function createDemoStores(context: Context): Promise<void> {
  for (const [index, { milesNorth, milesEast, ...store }] of Object.values(DEMO_STORES).entries()) {
    const lat = getBoundingBox(DEMO_CENTER, milesNorth * METERS_PER_MILE).north;
    const lng = getBoundingBox(DEMO_CENTER, milesEast * METERS_PER_MILE).east;
    await insertTestStore(context, { ...store, lat, lng, placeId: `${PLACE_ID_PREFIX}${index}` });
  }
}

async function createDemoUsers(context: Context): Promise<void> {
  for (const handle of DEMO_HANDLES) await getDemoViewer(context, handle);
  await createBottle(context, await getDemoViewer(context, "dusty_shelf"), DUPLICATE_BOTTLE);
  for (const [handle, bottleName, changes] of DEMO_HUNT_ITEMS) {
    const { id: bottleId } = await getShelfBottle(context, [bottleName, null]);
    await addHuntItem(context, await getDemoViewer(context, handle), { bottleId, ...changes });
  }
}

async function getIdleHours({ database, clock }: Context, stores: DemoStore[]): Promise<number> {
  const newest = await database
    .selectFrom("sightings")
    .select("createdAt")
    .where(
      "storeId",
      "in",
      stores.map((store) => store.id),
    )
    .orderBy("createdAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return newest ? differenceInHours(clock.now(), newest.createdAt) : Infinity;
}

/** Creates the demo, and adds its recent visits again when it has been idle for two days. */
export async function seedDemo(context: Context): Promise<void> {
  const mainUser = await context.database
    .selectFrom("users")
    .select("id")
    .where("handle", "=", MAIN_HANDLE)
    .executeTakeFirst();
  if (!mainUser) await createDemoUsers(rewindClock(context, ACCOUNT_AGE_HOURS));
  if ((await listDemoStores(context)).length === 0) await createDemoStores(context);

  const stores = await listDemoStores(context);
  const idleHours = await getIdleHours(context, stores);
  if (idleHours < MAX_DEMO_IDLE_HOURS) return;
  const { user } = await getDemoViewer(context, MAIN_HANDLE);
  for (const visit of DEMO_VISITS.filter(({ hoursAgo }) => hoursAgo < idleHours)) {
    const store = stores.find(({ name }) => name === DEMO_STORES[visit.store].name);
    if (store) await replayVisit(context, visit, store);
    if (visit.hoursAgo > READ_ALERT_AGE_HOURS) await markAlertsRead(context, user.id);
  }
}

export async function describeDemo(
  context: Context,
): Promise<{ users: TestLogin[]; stores: DemoStore[]; center: Position }> {
  return {
    users: DEMO_HANDLES.map(getDemoLogin),
    stores: await listDemoStores(context),
    center: DEMO_CENTER,
  };
}
