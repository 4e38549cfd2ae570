import { ApiError } from "../api-error";
import { runTransaction, type Context } from "../context";
import type { Position } from "../database/geography";
import { acquireKeyLocks } from "../database/locks";
import type { User, UserSettings } from "../schemas/user.schema";
import { deletePhotosOfUser } from "./photo-deletion.service";
import { deletePointTotals, movePointTotals } from "./point-total.service";
import { formatUser } from "./session.service";
import { getHome } from "./viewer";
import { findAreaName } from "./zip-code.service";

/** Two decimal places of a degree are about 1 km. */
const LAST_LOCATION_DECIMAL_COUNT = 2;

export function updateSettings(
  context: Context,
  user: User,
  settings: UserSettings,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    if (Object.keys(settings).length === 0) return user;
    const newHome = getHome({ homeLat: null, homeLng: null, ...settings });
    const homeAreaName = newHome ? await findAreaName(transaction, newHome) : undefined;
    const row = await transaction.database
      .updateTable("users")
      .set({ ...settings, homeAreaName })
      .where("id", "=", user.id)
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError("unauthorized", `user ${user.id} was deleted`));
    if (newHome) await movePointTotals(transaction, user.id, newHome);
    return formatUser(row);
  });
}

export async function updateLastLocation(
  context: Context,
  userId: string,
  position: Position,
): Promise<void> {
  const lat = Number(position.lat.toFixed(LAST_LOCATION_DECIMAL_COUNT));
  const lng = Number(position.lng.toFixed(LAST_LOCATION_DECIMAL_COUNT));
  const lastAreaName = await findAreaName(context, { lat, lng });
  await context.database
    .updateTable("users")
    .set({ lastLat: lat, lastLng: lng, lastAreaName, lastLocatedAt: context.clock.now() })
    .where("id", "=", userId)
    .execute();
}

/** A token belongs to one account at a time, so this takes it from its previous one. */
export async function registerPushToken(
  context: Context,
  userId: string,
  pushToken: string,
): Promise<void> {
  await runTransaction(context, async ({ database }) => {
    await acquireKeyLocks(database, [`push-token:${pushToken}`]);
    // Both users in id order, and FOR UPDATE, which changing a unique column requires.
    await database
      .selectFrom("users")
      .select("id")
      .where((eb) => eb("id", "=", userId).or("pushToken", "=", pushToken))
      .orderBy("id")
      .forUpdate()
      .execute();
    await database
      .updateTable("users")
      .set({ pushToken: null })
      .where("pushToken", "=", pushToken)
      .execute();
    await database.updateTable("users").set({ pushToken }).where("id", "=", userId).execute();
  });
  await context.pushSender.register(pushToken);
}

/** Foreign keys delete the user's private rows and detach their sightings and confirmations. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  async function deleteRows(transaction: Context): Promise<void> {
    const { database } = transaction;
    await deletePhotosOfUser(transaction, userId);
    await deletePointTotals(transaction, userId);
    await database
      .updateTable("confirmations")
      .set({ lat: null, lng: null })
      .where("userId", "=", userId)
      .execute();
    await database.deleteFrom("users").where("id", "=", userId).execute();
  }
  await runTransaction(context, deleteRows, "exclusive");
}
