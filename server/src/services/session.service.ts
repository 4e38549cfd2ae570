import { createHash, randomBytes } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { subHours } from "date-fns/subHours";
import type { Selectable } from "kysely";
import type { Context } from "../context";
import type { Users } from "../database/generated/schema";
import type { Position } from "../database/geography";
import type { User } from "../schemas/user.schema";
import { getHome, LAST_LOCATION_MAX_AGE_HOURS, type Viewer } from "./viewer";

const TOKEN_BYTE_COUNT = 32;
const SIGN_UP_SESSION_MINUTES = 15;

export function hashSessionToken(sessionToken: string): Buffer {
  return createHash("sha256").update(sessionToken).digest();
}

export function formatUser(row: Selectable<Users>): User {
  return {
    id: row.id,
    email: row.email,
    handle: row.handle,
    birthDate: row.birthDate,
    role: row.role,
    homeLat: row.homeLat,
    homeLng: row.homeLng,
    homeAreaName: row.homeAreaName,
    lastAreaName: row.lastAreaName,
    radiusMi: row.radiusMi,
    alertsOn: row.alertsOn,
    units: row.units,
    points: row.points,
    isSuspended: row.suspendedAt !== null,
    createdAt: row.createdAt,
  };
}

export async function findUserByEmail({ database }: Context, email: string): Promise<User | null> {
  const row = await database
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
  return row ? formatUser(row) : null;
}

/** Starts a full session for a user, or a short one that can only create the e-mail's account. */
export async function createSession(
  { database, clock }: Context,
  owner: { userId: string } | { signUpEmail: string },
): Promise<string> {
  const sessionToken = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  const createdAt = clock.now();
  const expiresAt = "userId" in owner ? null : addMinutes(createdAt, SIGN_UP_SESSION_MINUTES);
  await database
    .insertInto("sessions")
    .values({ ...owner, tokenHash: hashSessionToken(sessionToken), createdAt, expiresAt })
    .execute();
  return sessionToken;
}

function getRecentLocation(row: Selectable<Users>, now: Date): Position | null {
  const { lastLat, lastLng, lastLocatedAt } = row;
  if (lastLat === null || lastLng === null || lastLocatedAt === null) return null;
  const isRecent = lastLocatedAt >= subHours(now, LAST_LOCATION_MAX_AGE_HOURS);
  return isRecent ? { lat: lastLat, lng: lastLng } : null;
}

export async function findViewer(
  { database, clock }: Context,
  sessionToken: string,
): Promise<Viewer | null> {
  const row = await database
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .where("tokenHash", "=", hashSessionToken(sessionToken))
    .executeTakeFirst();
  if (!row) return null;
  return { user: formatUser(row), origin: getHome(row) ?? getRecentLocation(row, clock.now()) };
}

export async function deleteSession(
  { database }: Context,
  userId: string,
  sessionToken: string,
): Promise<void> {
  await database.updateTable("users").set({ pushToken: null }).where("id", "=", userId).execute();
  await database
    .deleteFrom("sessions")
    .where("tokenHash", "=", hashSessionToken(sessionToken))
    .execute();
}
